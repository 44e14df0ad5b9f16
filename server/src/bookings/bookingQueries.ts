import {
  CONFIRMED_BOOKING_STATUSES,
  type Booking,
  type BookingPeriod,
  type BookingSummary,
  type EventBooking,
  type Page,
} from '@feltside/contract';
import {and, eq, inArray, isNotNull, not, or, sql, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {userReferenceColumns, toUserReference} from '../accounts/userReference';
import {requireManager} from '../clubs/memberships';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, PAGE_QUERY_LIMIT} from '../database/paging';
import {getOnlyRow, requireRow} from '../database/rows';
import {createTimeKeyset} from '../database/timeKeyset';
import {IS_CURRENT_EVENT, matchEventAccess} from '../events/eventQueries';
import {listEventDayRows, requireEvent} from '../events/eventRows';
import {eventSummaryColumns, toEventDay, toEventSummary} from '../events/eventSummary';
import {events} from '../events/schema';
import {payments} from '../payments/schema';
import {IS_ACTIVE_BOOKING, type BookingRow} from './bookingStore';
import {bookings, seatAssignments} from './schema';

const IS_UPCOMING = sql`(${IS_ACTIVE_BOOKING} AND ${IS_CURRENT_EVENT})`;

/** Outside a private club, a user sees only the bookings that hold a seat or have a payment. */
function selectBookings(context: Context, userId: string, condition: SQL | undefined) {
  const isVisible = or(
    IS_ACTIVE_BOOKING,
    isNotNull(payments.id),
    matchEventAccess(context, userId),
  );
  return context.database
    .select({booking: bookings, payment: payments, ...eventSummaryColumns})
    .from(bookings)
    .innerJoin(events, eq(events.id, bookings.eventId))
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .leftJoin(payments, eq(payments.bookingId, bookings.id))
    .where(and(eq(bookings.userId, userId), isVisible, condition));
}

async function attachSeats<Row extends {booking: BookingRow}>({database}: Context, rows: Row[]) {
  const bookingIds = rows.map(row => row.booking.id);
  const seats = await database
    .select()
    .from(seatAssignments)
    .where(inArray(seatAssignments.bookingId, bookingIds))
    .orderBy(seatAssignments.dayIndex);
  return rows.map(row => ({
    ...row,
    seats: seats.filter(seat => seat.bookingId === row.booking.id),
  }));
}

async function loadSummaries(
  context: Context,
  rows: Awaited<ReturnType<typeof selectBookings>>,
): Promise<BookingSummary[]> {
  return (await attachSeats(context, rows)).map(({booking, payment, seats, ...eventRow}) => ({
    id: booking.id,
    status: booking.status,
    event: toEventSummary(eventRow),
    payment,
    seats,
  }));
}

export async function getBooking(
  context: Context,
  bookingId: string,
  userId: string,
): Promise<Booking> {
  const rows = await selectBookings(context, userId, eq(bookings.id, bookingId));
  const {booking, club} = requireRow(rows, `Booking ${bookingId}`);
  const days = await listEventDayRows(context, booking.eventId);
  return {
    ...getOnlyRow(await loadSummaries(context, rows)),
    days: days.map(day => toEventDay(day, club.timeZone)),
    expiresAt: booking.expiresAt.toISOString(),
  };
}

export async function findEventBooking(
  context: Context,
  eventId: string,
  userId: string,
): Promise<BookingSummary | null> {
  const holdsSeat = and(eq(bookings.eventId, eventId), IS_ACTIVE_BOOKING);
  const rows = await selectBookings(context, userId, holdsSeat);
  const [booking] = await loadSummaries(context, rows);
  return booking ?? null;
}

export async function listUserBookings(
  context: Context,
  {userId, period, cursor}: {userId: string; period: BookingPeriod; cursor?: string},
): Promise<Page<BookingSummary>> {
  const isUpcoming = period === 'upcoming';
  const inPeriod = isUpcoming ? IS_UPCOMING : not(IS_UPCOMING);
  const {afterCursor, order} = createTimeKeyset(
    [bookings.eventStartAt, bookings.id],
    isUpcoming ? 'ascending' : 'descending',
    cursor,
  );
  const rows = await selectBookings(context, userId, and(inPeriod, afterCursor))
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(await loadSummaries(context, rows), ({event, id}) => [event.startAt, id]);
}

interface EventBookingsRequest {
  eventId: string;
  managerId: string;
  filter: 'all' | 'confirmed';
  cursor?: string;
}

export async function listEventBookings(
  context: Context,
  {eventId, managerId, filter, cursor}: EventBookingsRequest,
): Promise<Page<EventBooking>> {
  const event = await requireEvent(context, eventId);
  await requireManager(context, event.clubId, managerId);
  const hasStatus =
    filter === 'confirmed' ? inArray(bookings.status, CONFIRMED_BOOKING_STATUSES) : undefined;
  const keyset = createTimeKeyset([bookings.createdAt, bookings.id], 'ascending', cursor);
  const rows = await context.database
    .select({booking: bookings, payment: payments, user: userReferenceColumns})
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(payments, eq(payments.bookingId, bookings.id))
    .where(and(eq(bookings.eventId, eventId), hasStatus, keyset.afterCursor))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const items = (await attachSeats(context, rows)).map(({booking, payment, seats, user}) => ({
    id: booking.id,
    status: booking.status,
    player: toUserReference(user),
    payment,
    seats,
    createdAt: booking.createdAt.toISOString(),
  }));
  return createPage(items, ({createdAt, id}) => [createdAt, id]);
}
