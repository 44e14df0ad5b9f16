import {BOOKING_STATUSES} from '@feltside/contract';
import {sql} from 'drizzle-orm';
import {index, integer, pgTable, primaryKey, text, uniqueIndex, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {amount, timestamptz, uuidPrimaryKey} from '../database/columns';
import {createEventStartKey, events} from '../events/schema';

/** Bookings, their payments and their seats are written only under the lock of their event. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuidPrimaryKey(),
    eventId: uuid().notNull(),
    eventStartAt: timestamptz().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({enum: BOOKING_STATUSES}).notNull(),
    /** Applies while the booking is pending. */
    expiresAt: timestamptz().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [
    uniqueIndex('bookings_one_active')
      .on(table.eventId, table.userId)
      .where(sql`${table.status} IN ('pending', 'paid', 'seated')`),
    index('bookings_pending')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'pending'`),
    index().on(table.eventId, table.createdAt, table.id),
    index().on(table.userId, table.eventStartAt, table.id),
    createEventStartKey('bookings_event', table),
  ],
);

export const seatAssignments = pgTable(
  'seat_assignments',
  {
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    dayIndex: integer().notNull(),
    tableNumber: integer().notNull(),
    seatNumber: integer().notNull(),
    stack: amount().notNull(),
  },
  table => [
    primaryKey({columns: [table.bookingId, table.dayIndex]}),
    uniqueIndex('seat_assignments_one_player').on(
      table.eventId,
      table.dayIndex,
      table.tableNumber,
      table.seatNumber,
    ),
  ],
);
