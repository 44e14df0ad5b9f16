import type {EventDetail, EventFilters, EventSummary, Page} from '@feltside/contract';
import {and, eq, exists, isNull, ne, not, or, sql, type SQL} from 'drizzle-orm';
import {findMembership, matchActiveMember} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, PAGE_QUERY_LIMIT} from '../database/paging';
import {createTimeKeyset} from '../database/timeKeyset';
import {listEventDayRows} from './eventRows';
import {eventSummaryColumns, toEventDay, toEventSummary} from './eventSummary';
import {requireVisibleEvent} from './requireVisibleEvent';
import {events} from './schema';

/** Written as a literal, so that PostgreSQL can use the partial indexes on events. */
export const IS_CURRENT_EVENT = sql`${events.status} NOT IN ('finished', 'cancelled')`;

/** Every event but an online cash table, which is opened and closed instead. */
export const IS_SCHEDULED_EVENT = or(ne(events.type, 'cash'), eq(events.mode, 'live'));

interface EventPageRequest {
  userId: string;
  cursor?: string;
}

/** A condition over clubs: the club is public, or `userId` is an active member. */
export function matchEventAccess({database}: Context, userId: string): SQL | undefined {
  const membership = database.select().from(memberships).where(matchActiveMember(clubs.id, userId));
  return or(not(clubs.isPrivate), exists(membership));
}

async function listEventPage(
  context: Context,
  {userId, cursor}: EventPageRequest,
  condition: SQL | undefined,
): Promise<Page<EventSummary>> {
  const keyset = createTimeKeyset([events.startAt, events.id], 'ascending', cursor);
  const rows = await context.database
    .select(eventSummaryColumns)
    .from(events)
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .where(
      and(
        IS_CURRENT_EVENT,
        isNull(clubs.closedAt),
        matchEventAccess(context, userId),
        keyset.afterCursor,
        condition,
      ),
    )
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map(toEventSummary), event => [event.startAt, event.id]);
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
  return listEventPage(context, request, and(eq(events.clubId, clubId), IS_SCHEDULED_EVENT));
}

export async function getEventDetail(
  context: Context,
  eventId: string,
  userId: string,
): Promise<EventDetail> {
  const {event, club} = await requireVisibleEvent(context, eventId, userId);
  const days = await listEventDayRows(context, eventId);
  return {
    ...toEventSummary({event, club}),
    days: days.map(day => toEventDay(day, club.timeZone)),
    clubAddress: club.address,
    membership: await findMembership(context, club.id, userId),
  };
}
