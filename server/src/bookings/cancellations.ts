import {ACTIVE_BOOKING_STATUSES, canPlayerCancel} from '@feltside/contract';
import {and, eq, inArray, lte, notExists, type SQL} from 'drizzle-orm';
import {getDate} from '../clock';
import {requireManager} from '../clubs/memberships';
import type {Context, TransactionContext} from '../context';
import {IS_CURRENT_EVENT} from '../events/eventQueries';
import {lockEvent} from '../events/eventRows';
import type {EventRow} from '../events/eventSummary';
import {events} from '../events/schema';
import {payments} from '../payments/schema';
import {RequestError} from '../requestError';
import {processDueEvents} from '../sweeper';
import {
  changeSeatsTaken,
  IS_ACTIVE_BOOKING,
  lockBooking,
  notifyBookingOwners,
  publishBookingChanges,
  type BookingRow,
} from './bookingStore';
import {bookings, seatAssignments} from './schema';

/**
 * Ends the active bookings of a locked event that match `condition`, and returns them. Their
 * seats are freed, and their approved payments become refunds due.
 */
export async function releaseBookings(
  transaction: TransactionContext,
  event: EventRow,
  status: 'cancelled' | 'expired',
  condition?: SQL,
): Promise<BookingRow[]> {
  const {database} = transaction;
  const released = await database
    .update(bookings)
    .set({status})
    .where(and(eq(bookings.eventId, event.id), IS_ACTIVE_BOOKING, condition))
    .returning();
  if (released.length === 0) {
    return [];
  }
  const bookingIds = released.map(booking => booking.id);
  await database.delete(seatAssignments).where(inArray(seatAssignments.bookingId, bookingIds));
  await database
    .update(payments)
    .set({status: 'refund_due'})
    .where(and(inArray(payments.bookingId, bookingIds), eq(payments.status, 'approved')));
  await changeSeatsTaken(transaction, event.id, -released.length);
  await publishBookingChanges(transaction, event, released);
  return released;
}

export async function cancelOwnBooking(
  transaction: TransactionContext,
  bookingId: string,
  userId: string,
): Promise<void> {
  const {event, booking, payment} = await lockBooking(transaction, bookingId, userId);
  if (!ACTIVE_BOOKING_STATUSES.includes(booking.status)) {
    return;
  }
  if (!canPlayerCancel({status: booking.status, payment, event})) {
    throw new RequestError('booking_paid', `Booking ${bookingId} has an approved payment`);
  }
  await releaseBookings(transaction, event, 'cancelled', eq(bookings.id, bookingId));
}

export async function revokeBooking(
  transaction: TransactionContext,
  bookingId: string,
  managerId: string,
): Promise<void> {
  const {event} = await lockBooking(transaction, bookingId);
  await requireManager(transaction, event.clubId, managerId);
  const hasId = eq(bookings.id, bookingId);
  const released = await releaseBookings(transaction, event, 'cancelled', hasId);
  await notifyBookingOwners(transaction, event, released, 'booking_cancelled');
}

/** Sorted by id, which is the order in which events are locked. */
function listBookedEvents({database}: Context, condition?: SQL): Promise<{id: string}[]> {
  return database
    .selectDistinct({id: events.id})
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .where(condition)
    .orderBy(events.id);
}

/** Cancels the user's pending and free bookings at one club or, without `clubId`, at every club. */
export async function cancelUnpaidBookings(
  transaction: TransactionContext,
  {userId, clubId}: {userId: string; clubId?: string},
): Promise<void> {
  const approvedPayment = transaction.database
    .select()
    .from(payments)
    .where(and(eq(payments.bookingId, bookings.id), eq(payments.status, 'approved')));
  const isUnpaid = and(eq(bookings.userId, userId), IS_ACTIVE_BOOKING, notExists(approvedPayment));
  const inClub = clubId === undefined ? undefined : eq(events.clubId, clubId);
  for (const {id} of await listBookedEvents(transaction, and(isUnpaid, IS_CURRENT_EVENT, inClub))) {
    await releaseBookings(transaction, await lockEvent(transaction, id), 'cancelled', isUnpaid);
  }
}

export async function expireBookings(context: Context): Promise<void> {
  const now = getDate(context.clock);
  const isDue = and(eq(bookings.status, 'pending'), lte(bookings.expiresAt, now));
  const dueEvents = await listBookedEvents(context, isDue);
  await processDueEvents(context, dueEvents, async (transaction, eventId) => {
    const event = await lockEvent(transaction, eventId);
    const released = await releaseBookings(transaction, event, 'expired', isDue);
    await notifyBookingOwners(transaction, event, released, 'booking_expired');
  });
}
