import type {HandRecord, TableSettings, TableState, TableStatus} from '@feltside/poker';
import {sql} from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {clubs} from '../clubs/schema';
import {amount, sequentialPrimaryKey, timestamptz, uuidPrimaryKey} from '../database/columns';
import {events} from '../events/schema';

/**
 * Rewritten on every action. To keep those updates heap-only, `deadline` has no index and a
 * migration sets the fillfactor to 50.
 */
export const tables = pgTable(
  'tables',
  {
    id: uuidPrimaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    /** The table's online cash event, or its tournament. */
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    name: text().notNull(),
    mode: text().$type<TableSettings['mode']>().notNull(),
    status: text().$type<TableStatus>().notNull(),
    /** Holds hidden cards. Send only what `getView` and `getUpdate` return. */
    state: json().$type<TableState>().notNull(),
    /** Counts every write, including private changes, which a view's version leaves out. */
    version: integer().notNull().default(0),
    deadline: timestamptz(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    index('tables_open_cash')
      .on(table.clubId)
      .where(sql`${table.status} = 'open' AND ${table.mode} = 'cash'`),
    index().on(table.clubId, table.status),
    index().on(table.eventId),
  ],
);

/** From sitting down to leaving. The rows without `endedAt` are the occupied seats. */
export const tableSessions = pgTable(
  'table_sessions',
  {
    id: uuid().primaryKey(),
    tableId: uuid()
      .notNull()
      .references(() => tables.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    seatIndex: integer().notNull(),
    handCount: integer().notNull().default(0),
    net: amount().notNull().default(0),
    startedAt: timestamptz().notNull(),
    endedAt: timestamptz(),
  },
  table => [
    uniqueIndex('table_sessions_one_open')
      .on(table.userId, table.tableId)
      .where(sql`${table.endedAt} IS NULL`),
    index('table_sessions_open_by_start')
      .on(table.startedAt)
      .where(sql`${table.endedAt} IS NULL`),
  ],
);

export const hands = pgTable(
  'hands',
  {
    id: sequentialPrimaryKey(),
    tableId: uuid()
      .notNull()
      .references(() => tables.id),
    number: integer().notNull(),
    /** Holds every player's cards, and no names. */
    record: json().$type<HandRecord>().notNull(),
  },
  table => [uniqueIndex('hands_table_number').on(table.tableId, table.number)],
);

export const sessionHands = pgTable(
  'session_hands',
  {
    sessionId: uuid()
      .notNull()
      .references(() => tableSessions.id),
    handId: bigint({mode: 'number'})
      .notNull()
      .references(() => hands.id),
  },
  table => [primaryKey({columns: [table.sessionId, table.handId]})],
);
