import {
  APP_PATHS,
  buildPath,
  type BookingStatus,
  type NotificationPayload,
  type NotificationType,
} from '@feltside/contract';
import {and, eq, inArray, sql} from 'drizzle-orm';
import {listManagerIds} from '../clubs/memberships';
import type {Context, TransactionContext} from '../context';
import {getOnlyRow, requireRow} from '../database/rows';
import type {EventRow} from '../events/eventSummary';
import {events} from '../events/schema';
import {createNotifications, type NotificationDraft} from '../notifications/notify';
import {payments} from '../payments/schema';
import {publishChange} from '../realtime/publishChange';
import {bookings} from './schema';

export type BookingRow = typeof bookings.$inferSelect;

export const IS_ACTIVE_BOOKING = sql`${bookings.status} IN ('pending', 'paid', 'seated')`;

export interface LockedBooking {
  event: EventRow;
  booking: BookingRow;
  payment: typeof payments.$inferSelect | null;
}

/** Locks the booking's event. With `ownerId`, another user's booking is reported as not found. */
export async function lockBooking(
  {database}: TransactionContext,
  bookingId: string,
  ownerId?: string,
): Promise<LockedBooking> {
  const hasOwner = ownerId === undefined ? undefined : eq(bookings.userId, ownerId);
  const eventRows = await database
    .select({event: events})
    .from(events)
    .innerJoin(bookings, eq(bookings.eventId, events.id))
    .where(and(eq(bookings.id, bookingId), hasOwner))
    .for('no key update', {of: events});
  const {event} = requireRow(eventRows, `Booking ${bookingId}`);
  // A second statement sees whatever was committed while the first waited for the lock.
  const rows = await database
    .select({booking: bookings, payment: payments})
    .from(bookings)
    .leftJoin(payments, eq(payments.bookingId, bookings.id))
    .where(eq(bookings.id, bookingId));
  return {event, ...getOnlyRow(rows)};
}

export async function findActiveBooking(
  {database}: Context,
  eventId: string,
  userId: string,
): Promise<BookingRow | undefined> {
  const [booking] = await database
    .select()
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), eq(bookings.userId, userId), IS_ACTIVE_BOOKING));
  return booking;
}

export function listActiveBookings({database}: Context, eventId: string): Promise<BookingRow[]> {
  return database
    .select()
    .from(bookings)
    .where(and(eq(bookings.eventId, eventId), IS_ACTIVE_BOOKING));
}

export async function setBookingStatus(
  {database}: TransactionContext,
  bookingIds: string[],
  status: BookingStatus,
): Promise<void> {
  await database.update(bookings).set({status}).where(inArray(bookings.id, bookingIds));
}

export async function changeSeatsTaken(
  {database}: TransactionContext,
  eventId: string,
  difference: number,
): Promise<void> {
  await database
    .update(events)
    .set({seatsTaken: sql`${events.seatsTaken} + ${difference}`})
    .where(eq(events.id, eventId));
}

/** Invalidates the cached copies that the bookings' players and the club's managers hold. */
export async function publishBookingChanges(
  context: Context,
  event: EventRow,
  changedBookings: BookingRow[],
): Promise<void> {
  const managerIds = await listManagerIds(context, event.clubId);
  const userIds = [...changedBookings.map(booking => booking.userId), ...managerIds];
  publishChange(context, userIds, 'bookings');
  publishChange(context, userIds, 'events');
  publishChange(context, managerIds, 'requests');
}

export function draftBookingNotification(
  {event, booking}: Pick<LockedBooking, 'event' | 'booking'>,
  type: NotificationType,
  values: NotificationPayload['values'] = {},
): NotificationDraft {
  const link = buildPath(APP_PATHS.booking, {bookingId: booking.id});
  return {
    userId: booking.userId,
    payload: {type, link, values: {eventName: event.name, ...values}},
  };
}

export async function notifyBookingOwners(
  context: Context,
  event: EventRow,
  changedBookings: BookingRow[],
  type: NotificationType,
): Promise<void> {
  const drafts = changedBookings.map(booking => draftBookingNotification({event, booking}, type));
  await createNotifications(context, drafts);
}
