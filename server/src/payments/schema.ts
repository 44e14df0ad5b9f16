import {PAYMENT_METHODS, PAYMENT_STATUSES} from '@feltside/contract';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {bookings} from '../bookings/schema';
import {clubs} from '../clubs/schema';
import {amount, timestamptz, uuidPrimaryKey} from '../database/columns';

/** A booking has at most one payment. A retry after a rejection reopens it. */
export const payments = pgTable(
  'payments',
  {
    id: uuidPrimaryKey(),
    bookingId: uuid()
      .notNull()
      .unique()
      .references(() => bookings.id),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    status: text({enum: PAYMENT_STATUSES}).notNull(),
    method: text({enum: PAYMENT_METHODS}).notNull(),
    providerRef: text().notNull(),
    qrData: text().notNull(),
    amount: amount().notNull(),
    currency: text().notNull(),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.clubId, table.status)],
);
