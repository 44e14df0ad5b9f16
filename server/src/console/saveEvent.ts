import {isDeepStrictEqual} from 'node:util';
import {APP_PATHS, buildPath, type EventInput} from '@feltside/contract';
import {and, eq, gte} from 'drizzle-orm';
import {listActiveBookings} from '../bookings/bookingStore';
import {seatAssignments} from '../bookings/schema';
import {getDate} from '../clock';
import type {ClubRow} from '../clubs/clubs';
import {listActiveMemberIds} from '../clubs/memberships';
import type {Context, TransactionContext} from '../context';
import {listEventDayRows, lockClubEvent, requireUnfinished} from '../events/eventRows';
import type {EventRow} from '../events/eventSummary';
import {eventDays, events} from '../events/schema';
import {notifyUsers} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {createFieldError, createInputError, RequestError} from '../requestError';
import {tournamentEntries} from '../tournaments/schema';
import {resolveSchedule, type ScheduledDay} from './eventSchedule';

/** A single-day event keeps only its own `startAt`. */
function listStoredDays(schedule: ScheduledDay[]): ScheduledDay[] {
  return schedule.length > 1 ? schedule.map(({label, startAt}) => ({label, startAt})) : [];
}

async function replaceDays(
  {database}: TransactionContext,
  eventId: string,
  schedule: ScheduledDay[],
): Promise<void> {
  await database.delete(eventDays).where(eq(eventDays.eventId, eventId));
  const rows = listStoredDays(schedule).map((day, dayIndex) => ({...day, eventId, dayIndex}));
  if (rows.length > 0) {
    await database.insert(eventDays).values(rows);
  }
}

async function createEvent(
  transaction: TransactionContext,
  club: ClubRow,
  {eventId, days, ...fields}: EventInput & {eventId: string},
): Promise<void> {
  const {database, clock} = transaction;
  const schedule = resolveSchedule(days, {
    timeZone: club.timeZone,
    now: clock.now(),
    savedStarts: [],
  });
  await database.insert(events).values({
    ...fields,
    id: eventId,
    clubId: club.id,
    status: 'registering',
    currency: fields.mode === 'live' ? club.currency : null,
    startAt: schedule[0]?.startAt ?? getDate(clock),
    createdAt: getDate(clock),
  });
  await replaceDays(transaction, eventId, schedule);
}

/** Refuses an edit that would break a booking, a registration or a tournament in play. */
async function checkEdit({database}: Context, event: EventRow, input: EventInput): Promise<void> {
  requireUnfinished(event);
  if (event.mode === 'online' && event.status === 'running') {
    throw new RequestError('event_started', `Online event ${event.id} is running`);
  }
  if (input.type !== event.type || input.mode !== event.mode) {
    const message = `Expected the saved type ${event.type} and mode ${event.mode}`;
    throw createInputError([{path: 'type', message}]);
  }
  if (input.seatsTotal < event.seatsTaken) {
    throw createFieldError('seatsTotal', 'seats_below_taken');
  }
  if (input.buyIn !== event.buyIn && event.seatsTaken > 0) {
    throw createFieldError('buyIn', 'buy_in_locked');
  }
  const removedSeatCount = await database.$count(
    seatAssignments,
    and(eq(seatAssignments.eventId, event.id), gte(seatAssignments.dayIndex, input.days.length)),
  );
  if (removedSeatCount > 0) {
    throw new RequestError('day_has_seats', `The removed days have ${removedSeatCount} seats`);
  }
}

async function listParticipantIds(context: Context, event: EventRow): Promise<string[]> {
  const participants =
    event.mode === 'live'
      ? await listActiveBookings(context, event.id)
      : await context.database
          .select({userId: tournamentEntries.userId})
          .from(tournamentEntries)
          .where(eq(tournamentEntries.eventId, event.id));
  return participants.map(participant => participant.userId);
}

async function updateEvent(
  transaction: TransactionContext,
  club: ClubRow,
  {eventId, days, ...fields}: EventInput & {eventId: string},
): Promise<void> {
  const {database, clock} = transaction;
  const event = await lockClubEvent(transaction, club.id, eventId);
  await checkEdit(transaction, event, {...fields, days});
  const savedDays = await listEventDayRows(transaction, eventId);
  const savedStarts = [event.startAt, ...savedDays.slice(1).map(day => day.startAt)];
  const schedule = resolveSchedule(days, {timeZone: club.timeZone, now: clock.now(), savedStarts});
  const changes = {...fields, startAt: schedule[0]?.startAt ?? event.startAt};
  const isUnchanged =
    isDeepStrictEqual({...event, ...changes}, event) &&
    isDeepStrictEqual(listStoredDays(schedule), listStoredDays(savedDays));
  if (isUnchanged) {
    return;
  }

  const isPostponed = event.status === 'running' && changes.startAt > getDate(clock);
  await database
    .update(events)
    .set({...changes, status: isPostponed ? 'registering' : event.status})
    .where(eq(events.id, eventId));
  await replaceDays(transaction, eventId, schedule);

  const participantIds = await listParticipantIds(transaction, event);
  await notifyUsers(transaction, participantIds, {
    type: 'event_changed',
    link: buildPath(APP_PATHS.event, {eventId}),
    values: {eventName: changes.name},
  });
  for (const resource of ['bookings', 'events', 'tournaments'] as const) {
    publishChange(transaction, participantIds, resource);
  }
}

/** The client chooses a new event's id, so a retried request does not publish it twice. */
export async function saveEvent(
  transaction: TransactionContext,
  club: ClubRow,
  input: EventInput & {eventId: string},
): Promise<void> {
  const isNew = (await transaction.database.$count(events, eq(events.id, input.eventId))) === 0;
  if (isNew) {
    await createEvent(transaction, club, input);
  } else {
    await updateEvent(transaction, club, input);
  }
  publishChange(transaction, await listActiveMemberIds(transaction, club.id), 'events');
}
