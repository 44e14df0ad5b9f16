import {
  ACTIVE_BOOKING_STATUSES,
  INBOX_SECTION_LIMIT,
  type ClubPayment,
  type PaymentStatus,
} from '@feltside/contract';
import {and, desc, eq, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {userReferenceColumns, toUserReference} from '../accounts/userReference';
import {bookings} from '../bookings/schema';
import {requireManager} from '../clubs/memberships';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {requireRow} from '../database/rows';
import {eventSummaryColumns, toEventSummary} from '../events/eventSummary';
import {events} from '../events/schema';
import {payments} from './schema';

async function loadPayments({database}: Context, condition?: SQL): Promise<ClubPayment[]> {
  const rows = await database
    .select({
      payment: payments,
      bookingStatus: bookings.status,
      user: userReferenceColumns,
      ...eventSummaryColumns,
    })
    .from(payments)
    .innerJoin(bookings, eq(bookings.id, payments.bookingId))
    .innerJoin(users, eq(users.id, bookings.userId))
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .where(condition)
    // Bookings that are about to expire come before abandoned checkouts.
    .orderBy(desc(eq(bookings.status, 'pending')), payments.createdAt, payments.id)
    .limit(INBOX_SECTION_LIMIT);
  return rows.map(row => ({
    ...row.payment,
    player: toUserReference(row.user),
    event: toEventSummary(row),
    holdsSeat: ACTIVE_BOOKING_STATUSES.includes(row.bookingStatus),
  }));
}

export function listClubPayments(
  context: Context,
  clubId: string,
  status: PaymentStatus,
): Promise<ClubPayment[]> {
  return loadPayments(context, and(eq(payments.clubId, clubId), eq(payments.status, status)));
}

export async function requireManagedPayment(
  context: Context,
  paymentId: string,
  managerId: string,
): Promise<ClubPayment> {
  const matches = await loadPayments(context, eq(payments.id, paymentId));
  const payment = requireRow(matches, `Payment ${paymentId}`);
  await requireManager(context, payment.event.club.id, managerId);
  return payment;
}
