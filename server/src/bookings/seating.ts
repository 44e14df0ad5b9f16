import {CONFIRMED_BOOKING_STATUSES, type SeatDraw, type SeatInput} from '@feltside/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {requireManager} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {listEventDayRows, lockEvent, requireUnfinished} from '../events/eventRows';
import type {EventRow} from '../events/eventSummary';
import {createNotifications} from '../notifications/notify';
import {createFieldError, RequestError} from '../requestError';
import {
  draftBookingNotification,
  lockBooking,
  publishBookingChanges,
  setBookingStatus,
  type BookingRow,
} from './bookingStore';
import {drawSeatPositions} from './drawSeatPositions';
import {bookings, seatAssignments} from './schema';

interface DayRequest {
  dayIndex: number;
  managerId: string;
}

interface SeatingDay {
  event: EventRow;
  dayIndex: number;
  dayCount: number;
  seats: (typeof seatAssignments.$inferSelect)[];
}

async function loadSeatingDay(
  transaction: TransactionContext,
  event: EventRow,
  {dayIndex, managerId}: DayRequest,
): Promise<SeatingDay> {
  await requireManager(transaction, event.clubId, managerId);
  requireUnfinished(event);
  // A single-day event has no day rows.
  const dayCount = Math.max(1, (await listEventDayRows(transaction, event.id)).length);
  if (dayIndex >= dayCount) {
    throw new RequestError('not_found', `Event ${event.id} has no dayIndex ${dayIndex}`);
  }
  const seats = await transaction.database
    .select()
    .from(seatAssignments)
    .where(and(eq(seatAssignments.eventId, event.id), eq(seatAssignments.dayIndex, dayIndex)));
  return {event, dayIndex, dayCount, seats};
}

async function deleteSeat({database}: TransactionContext, bookingId: string, dayIndex: number) {
  await database
    .delete(seatAssignments)
    .where(and(eq(seatAssignments.bookingId, bookingId), eq(seatAssignments.dayIndex, dayIndex)));
}

async function saveSeats(
  transaction: TransactionContext,
  {event, dayIndex, dayCount}: SeatingDay,
  placements: {booking: BookingRow; seat: SeatInput}[],
): Promise<void> {
  const seatedBookings = placements.map(({booking}) => booking);
  const bookingIds = seatedBookings.map(booking => booking.id);
  const rows = placements.map(({booking, seat}) => ({
    ...seat,
    bookingId: booking.id,
    eventId: event.id,
    dayIndex,
  }));
  const drafts = placements.map(({booking, seat}) =>
    draftBookingNotification({event, booking}, 'live_seat_assigned', {
      ...seat,

      dayIndex,
      dayCount,
    }),
  );
  await transaction.database.insert(seatAssignments).values(rows);
  await setBookingStatus(transaction, bookingIds, 'seated');
  await createNotifications(transaction, drafts);
  await publishBookingChanges(transaction, event, seatedBookings);
}

export async function assignSeat(
  transaction: TransactionContext,
  request: DayRequest & {bookingId: string},
  seat: SeatInput,
): Promise<void> {
  const {event, booking} = await lockBooking(transaction, request.bookingId);
  const day = await loadSeatingDay(transaction, event, request);
  if (!CONFIRMED_BOOKING_STATUSES.includes(booking.status)) {
    throw new RequestError('booking_unpaid', `Booking ${booking.id} is ${booking.status}`);
  }
  const occupant = day.seats.find(
    other => other.tableNumber === seat.tableNumber && other.seatNumber === seat.seatNumber,
  );
  if (occupant && occupant.bookingId !== booking.id) {
    throw createFieldError('seatNumber', 'seat_occupied');
  }
  const isRepeat = occupant?.stack === seat.stack;
  if (!isRepeat) {
    await deleteSeat(transaction, booking.id, day.dayIndex);
    await saveSeats(transaction, day, [{booking, seat}]);
  }
}

export async function clearSeat(
  transaction: TransactionContext,
  request: DayRequest & {bookingId: string},
): Promise<void> {
  const {event, booking} = await lockBooking(transaction, request.bookingId);
  const day = await loadSeatingDay(transaction, event, request);
  await deleteSeat(transaction, booking.id, day.dayIndex);
  const seatCount = await transaction.database.$count(
    seatAssignments,
    eq(seatAssignments.bookingId, booking.id),
  );
  if (booking.status === 'seated' && seatCount === 0) {
    await setBookingStatus(transaction, [booking.id], 'paid');
  }
  await publishBookingChanges(transaction, event, [booking]);
}

/** Seats given earlier stay as they are. Returns the number of players that the draw seated. */
export async function drawSeats(
  transaction: TransactionContext,
  request: DayRequest & {eventId: string},
  {seatsPerTable, stack}: SeatDraw,
): Promise<number> {
  const event = await lockEvent(transaction, request.eventId);
  const day = await loadSeatingDay(transaction, event, request);
  const confirmedBookings = await transaction.database
    .select()
    .from(bookings)
    .where(
      and(eq(bookings.eventId, event.id), inArray(bookings.status, CONFIRMED_BOOKING_STATUSES)),
    );
  const seatedIds = new Set(day.seats.map(seat => seat.bookingId));
  const unseatedBookings = confirmedBookings.filter(booking => !seatedIds.has(booking.id));
  const placements = drawSeatPositions(unseatedBookings, day.seats, seatsPerTable).map(
    ({player, ...position}) => ({booking: player, seat: {...position, stack}}),
  );
  if (placements.length > 0) {
    await saveSeats(transaction, day, placements);
  }
  return placements.length;
}
