import {hasEventEnded} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import type {Context, TransactionContext} from '../context';
import {requireRow} from '../database/rows';
import {RequestError} from '../requestError';
import type {EventRow} from './eventSummary';
import {eventDays, events} from './schema';

function selectEvent({database}: Context, eventId: string) {
  return database.select().from(events).where(eq(events.id, eventId));
}

export async function requireEvent(context: Context, eventId: string): Promise<EventRow> {
  return requireRow(await selectEvent(context, eventId), `Event ${eventId}`);
}

export async function lockEvent(
  transaction: TransactionContext,
  eventId: string,
): Promise<EventRow> {
  const rows = await selectEvent(transaction, eventId).for('no key update');
  return requireRow(rows, `Event ${eventId}`);
}

/** A single-day event has no day rows. */
export function listEventDayRows({database}: Context, eventId: string) {
  return database
    .select()
    .from(eventDays)
    .where(eq(eventDays.eventId, eventId))
    .orderBy(eventDays.dayIndex);
}

export function requireUnfinished(event: EventRow): void {
  if (hasEventEnded(event)) {
    throw new RequestError('event_ended', `Event ${event.id} is ${event.status}`);
  }
}

/** Another club's event is reported as not found. */
export async function lockClubEvent(
  transaction: TransactionContext,
  clubId: string,
  eventId: string,
): Promise<EventRow> {
  const event = await lockEvent(transaction, eventId);
  if (event.clubId !== clubId) {
    throw new RequestError('not_found', `Event ${eventId} does not belong to club ${clubId}`);
  }
  return event;
}
