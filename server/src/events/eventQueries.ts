import type {EventDetail, EventFilters, EventSummary, Page} from '@feltside/contract';
import {and, eq, exists, isNull, ne, not, or, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {findMembership, matchActiveMember} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, decodeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {eventSummaryColumns, toEventDay, toEventSummary} from './eventSummary';
import {requireVisibleEvent} from './requireVisibleEvent';
import {eventDays, events} from './schema';

/** Written as a literal, so that PostgreSQL can use the partial indexes on events. */
export const IS_CURRENT_EVENT = sql`${events.status} NOT IN ('finished', 'cancelled')`;

const MAX_CURSOR_TIME = Date.UTC(9999, 11, 31);
const cursorKeySchema = z.tuple([z.int().min(0).max(MAX_CURSOR_TIME), z.uuid()]);

interface EventPageRequest {
  userId: string;
  cursor?: string;
}

/** A condition over clubs: the club is public, or `userId` is an active member. */
export function matchEventAccess({database}: Context, userId: string): SQL | undefined {
  const membership = database.select().from(memberships).where(matchActiveMember(clubs.id, userId));
  return or(not(clubs.isPrivate), exists(membership));
}

function filterAfterCursor(cursor: string): SQL {
  const [startTime, id] = decodeCursor(cursor, cursorKeySchema);
  return sql`(${events.startAt}, ${events.id}) > (${new Date(startTime).toISOString()}, ${id})`;
}

async function listEventPage(
  context: Context,
  {userId, cursor}: EventPageRequest,
  condition: SQL | undefined,
): Promise<Page<EventSummary>> {
  const rows = await context.database
    .select(eventSummaryColumns)
    .from(events)
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .where(
      and(
        IS_CURRENT_EVENT,
        isNull(clubs.closedAt),
        matchEventAccess(context, userId),
        cursor === undefined ? undefined : filterAfterCursor(cursor),
        condition,
      ),
    )
    .orderBy(events.startAt, events.id)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map(toEventSummary), event => [Date.parse(event.startAt), event.id]);
}

export function listEvents(
  context: Context,
  {country, type, game, mode, ...request}: EventFilters & EventPageRequest,
): Promise<Page<EventSummary>> {
  const condition = and(
    country === undefined ? undefined : eq(clubs.country, country),
    type && eq(events.type, type),
    game && eq(events.game, game),
    mode && eq(events.mode, mode),
  );
  return listEventPage(context, request, condition);
}

export function listClubSchedule(
  context: Context,
  {clubId, ...request}: {clubId: string} & EventPageRequest,
): Promise<Page<EventSummary>> {
  const isScheduled = or(ne(events.type, 'cash'), eq(events.mode, 'live'));
  return listEventPage(context, request, and(eq(events.clubId, clubId), isScheduled));
}

export async function getEventDetail(
  context: Context,
  eventId: string,
  userId: string,
): Promise<EventDetail> {
  const {event, club} = await requireVisibleEvent(context, eventId, userId);
  const days = await context.database
    .select()
    .from(eventDays)
    .where(eq(eventDays.eventId, eventId))
    .orderBy(eventDays.dayIndex);
  return {
    ...toEventSummary({event, club}),
    days: days.map(day => toEventDay(day, club.timeZone)),
    clubAddress: club.address,
    membership: await findMembership(context, club.id, userId),
  };
}
