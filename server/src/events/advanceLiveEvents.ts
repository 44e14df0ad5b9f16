import {and, eq, gt, lte, ne, notExists, type SQL} from 'drizzle-orm';
import {
  listActiveBookings,
  notifyBookingOwners,
  publishBookingChanges,
} from '../bookings/bookingStore';
import {getDate, HOUR_MS} from '../clock';
import type {Context} from '../context';
import {processDueEvents} from '../sweeper';
import {IS_CURRENT_EVENT} from './eventQueries';
import {eventDays, events} from './schema';

/** A day of a live event has no end time, so it counts as over this long after its start. */
export const LIVE_DAY_DURATION_MS = 12 * HOUR_MS;

async function setStatusWhere(
  context: Context,
  status: 'running' | 'finished',
  condition: SQL | undefined,
): Promise<void> {
  const isDue = and(eq(events.mode, 'live'), IS_CURRENT_EVENT, condition);
  const dueEvents = await context.database.select({id: events.id}).from(events).where(isDue);
  await processDueEvents(context, dueEvents, async (transaction, eventId) => {
    const [event] = await transaction.database
      .update(events)
      .set({status})
      .where(and(eq(events.id, eventId), isDue))
      .returning();
    // Another node, or an edit, can get there first.
    if (!event) {
      return;
    }
    const activeBookings = await listActiveBookings(transaction, eventId);
    if (status === 'running') {
      await notifyBookingOwners(transaction, event, activeBookings, 'live_event_started');
    }
    await publishBookingChanges(transaction, event, activeBookings);
  });
}

/** Moves the status of each live event on with its dates. */
export async function advanceLiveEvents(context: Context): Promise<void> {
  const now = getDate(context.clock);
  const cutoff = getDate(context.clock, -LIVE_DAY_DURATION_MS);
  const remainingDays = context.database
    .select()
    .from(eventDays)
    .where(and(eq(eventDays.eventId, events.id), gt(eventDays.startAt, cutoff)));
  const isOver = and(lte(events.startAt, cutoff), notExists(remainingDays));
  const isStarting = and(lte(events.startAt, now), ne(events.status, 'running'));
  await setStatusWhere(context, 'finished', isOver);
  await setStatusWhere(context, 'running', isStarting);
}
