import {acceptsBookings, BOOKING_HOLD_MINUTES} from '@feltside/contract';
import {getDate, MINUTE_MS} from '../clock';
import type {TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {lockEvent} from '../events/eventRows';
import {requireVisibleEvent} from '../events/requireVisibleEvent';
import {RequestError} from '../requestError';
import {changeSeatsTaken, findActiveBooking, publishBookingChanges} from './bookingStore';
import {bookings} from './schema';

/** Returns the booking's id. A repeated request returns the id of the booking that it made. */
export async function reserveSeat(
  transaction: TransactionContext,
  eventId: string,
  userId: string,
): Promise<string> {
  const {database, clock} = transaction;
  const event = await lockEvent(transaction, eventId);
  await requireVisibleEvent(transaction, eventId, userId);
  const activeBooking = await findActiveBooking(transaction, eventId, userId);
  if (activeBooking) {
    return activeBooking.id;
  }
  if (!acceptsBookings(event)) {
    throw new RequestError('booking_closed', `Event ${eventId} is ${event.mode}, ${event.status}`);
  }
  if (event.seatsTaken >= event.seatsTotal) {
    throw new RequestError('sold_out', `All ${event.seatsTotal} seats of the event are taken`);
  }

  const rows = await database
    .insert(bookings)
    .values({
      eventId,
      eventStartAt: event.startAt,
      userId,
      status: event.buyIn === 0 ? 'paid' : 'pending',
      expiresAt: getDate(clock, BOOKING_HOLD_MINUTES * MINUTE_MS),
      createdAt: getDate(clock),
    })
    .returning();
  await changeSeatsTaken(transaction, eventId, 1);
  await publishBookingChanges(transaction, event, rows);
  return getOnlyRow(rows).id;
}
