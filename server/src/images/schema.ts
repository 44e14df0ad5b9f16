import {index, pgTable, uuid} from 'drizzle-orm/pg-core';
import {bytea, timestamptz, uuidPrimaryKey} from '../database/columns';

/** Photos and logos, as resized WebP. They are in the database so that nodes stay stateless. */
export const images = pgTable(
  'images',
  {
    id: uuidPrimaryKey(),
    uploaderId: uuid().notNull(),
    data: bytea().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.uploaderId)],
);
