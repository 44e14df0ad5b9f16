import {eq} from 'drizzle-orm';
import {notifyBookingOwners} from '../bookings/bookingStore';
import {releaseBookings} from '../bookings/cancellations';
import {listActiveMemberIds} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {requireUnfinished} from '../events/eventRows';
import type {EventRow} from '../events/eventSummary';
import {events} from '../events/schema';
import {publishChange} from '../realtime/publishChange';
import {cancelTournament} from '../tournaments/cancelTournament';

/** `event` must be locked. Chips are refunded at once, and money is listed as refunds due. */
export async function cancelEvent(
  transaction: TransactionContext,
  event: EventRow,
  managerId: string,
): Promise<void> {
  if (event.status === 'cancelled') {
    return;
  }
  requireUnfinished(event);
  if (event.mode === 'online') {
    return cancelTournament(transaction, {eventId: event.id, actorId: managerId});
  }
  await transaction.database
    .update(events)
    .set({status: 'cancelled'})
    .where(eq(events.id, event.id));
  const released = await releaseBookings(transaction, event, 'cancelled');
  await notifyBookingOwners(transaction, event, released, 'event_cancelled');
  publishChange(transaction, await listActiveMemberIds(transaction, event.clubId), 'events');
}
