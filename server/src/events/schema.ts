import {EVENT_GAMES, EVENT_MODES, EVENT_STATUSES, EVENT_TYPES} from '@feltside/contract';
import {sql} from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {clubs} from '../clubs/schema';
import {amount, timestamptz, uuidPrimaryKey} from '../database/columns';

export const events = pgTable(
  'events',
  {
    id: uuidPrimaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    name: text().notNull(),
    type: text({enum: EVENT_TYPES}).notNull(),
    mode: text({enum: EVENT_MODES}).notNull(),
    game: text({enum: EVENT_GAMES}).notNull(),
    status: text({enum: EVENT_STATUSES}).notNull(),
    /** Minor units of `currency` for a live event; chips for an online one. */
    buyIn: amount().notNull(),
    currency: text(),
    startAt: timestamptz().notNull(),
    seatsTotal: integer().notNull(),
    seatsTaken: integer().notNull().default(0),
    startingStack: amount(),
    blindMinutes: integer(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    unique('events_start_key').on(table.id, table.startAt),
    index().on(table.clubId, table.startAt),
    index('events_current_by_start')
      .on(table.startAt, table.id)
      .where(sql`${table.status} NOT IN ('finished', 'cancelled')`),
    index('events_current_by_club')
      .on(table.clubId, table.startAt, table.status)
      .where(sql`${table.status} NOT IN ('finished', 'cancelled')`),
    index('events_online_tournaments')
      .on(table.status)
      .where(sql`${table.mode} = 'online' AND ${table.type} <> 'cash'`),
    check('events_seats_in_range', sql`${table.seatsTaken} BETWEEN 0 AND ${table.seatsTotal}`),
  ],
);

/** For a row that copies its event's start as a sort key. The cascade keeps the copy current. */
export function createEventStartKey(
  name: string,
  {eventId, eventStartAt}: {eventId: AnyPgColumn; eventStartAt: AnyPgColumn},
) {
  return foreignKey({
    name,
    columns: [eventId, eventStartAt],
    foreignColumns: [events.id, events.startAt],
  }).onUpdate('cascade');
}

export const eventDays = pgTable(
  'event_days',
  {
    id: uuidPrimaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    label: text().notNull(),
    dayIndex: integer().notNull(),
    startAt: timestamptz().notNull(),
  },
  table => [index().on(table.eventId, table.dayIndex)],
);
