import {LANGUAGES} from '@feltside/contract';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {sequentialPrimaryKey, timestamptz, uuidPrimaryKey} from '../database/columns';
import {images} from '../images/schema';

/**
 * Profile columns are null until the first-run form is saved. Deleting an account keeps the row,
 * for the ledger and stored hands, and sets every personal column to null.
 */
export const users = pgTable(
  'users',
  {
    id: uuidPrimaryKey(),
    email: text().unique(),
    displayName: text(),
    photoId: uuid().references(() => images.id),
    phone: text(),
    country: text(),
    language: text({enum: LANGUAGES}).notNull().default('en'),
    currency: text(),
    createdAt: timestamptz().notNull(),
    deletedAt: timestamptz(),
  },
  table => [index().on(table.photoId)],
);

export const authSessions = pgTable(
  'auth_sessions',
  {
    id: uuidPrimaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique(),
    lastUsedAt: timestamptz().notNull(),
  },
  table => [index().on(table.userId)],
);

/** Rows outlive their code by a day, as they also count an address's sends and failures. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: sequentialPrimaryKey(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    failureCount: integer().notNull().default(0),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.emailHash)],
);
