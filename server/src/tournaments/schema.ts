import {index, integer, pgTable, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {amount, sequentialPrimaryKey, timestamptz} from '../database/columns';
import {createEventStartKey} from '../events/schema';
import {tables} from '../tables/schema';

/** Written only under the lock of the event's row. Unregistering deletes the entry. */
export const tournamentEntries = pgTable(
  'tournament_entries',
  {
    id: sequentialPrimaryKey(),
    eventId: uuid().notNull(),
    eventStartAt: timestamptz().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The wallet chips that were paid, which a later edit of the event does not change. */
    buyIn: amount().notNull(),
    /** One table session lasts through every move, which keeps the player's hands together. */
    sessionId: uuid().notNull().defaultRandom(),
    /** Null before the start and after the player's finish. */
    tableId: uuid().references(() => tables.id),
    tableNumber: integer().notNull().default(0),
    /** A copy of the seat's stack between hands, for the standings. */
    stack: amount().notNull().default(0),
    place: integer(),
    prize: amount().notNull().default(0),
  },
  table => [
    uniqueIndex('tournament_entries_one_per_user').on(table.eventId, table.userId),
    index().on(table.userId, table.eventStartAt, table.eventId),
    index('tournament_entries_standings').on(
      table.eventId,
      table.stack.desc().nullsFirst(),
      table.place,
      table.id,
    ),
    createEventStartKey('tournament_entries_event', table),
  ],
);
