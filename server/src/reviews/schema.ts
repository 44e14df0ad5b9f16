import {
  bigint,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {memberKeyColumns} from '../clubs/schema';
import {sequentialPrimaryKey, timestamptz} from '../database/columns';

export const reviews = pgTable(
  'reviews',
  {
    id: sequentialPrimaryKey(),
    ...memberKeyColumns,
    stars: integer().notNull(),
    text: text().notNull(),
    createdAt: timestamptz().notNull(),
    updatedAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex('reviews_one_per_club').on(table.userId, table.clubId),
    index().on(table.clubId, table.id),
  ],
);

export const reviewReports = pgTable(
  'review_reports',
  {
    reviewId: bigint({mode: 'number'})
      .notNull()
      .references(() => reviews.id, {onDelete: 'cascade'}),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: timestamptz().notNull(),
  },
  table => [primaryKey({columns: [table.reviewId, table.reporterId]})],
);
