import type {BookingPeriod, EventSummary, Page} from '@feltside/contract';
import {and, eq, not} from 'drizzle-orm';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, PAGE_QUERY_LIMIT} from '../database/paging';
import {createTimeKeyset} from '../database/timeKeyset';
import {IS_CURRENT_EVENT, IS_SCHEDULED_EVENT} from '../events/eventQueries';
import {eventSummaryColumns, toEventSummary} from '../events/eventSummary';
import {events} from '../events/schema';

export async function listClubEvents(
  {database}: Context,
  {clubId, period, cursor}: {clubId: string; period: BookingPeriod; cursor?: string},
): Promise<Page<EventSummary>> {
  const isUpcoming = period === 'upcoming';
  const inPeriod = isUpcoming ? IS_CURRENT_EVENT : not(IS_CURRENT_EVENT);
  const direction = isUpcoming ? 'ascending' : 'descending';
  const keyset = createTimeKeyset([events.startAt, events.id], direction, cursor);
  const rows = await database
    .select(eventSummaryColumns)
    .from(events)
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .where(and(eq(events.clubId, clubId), IS_SCHEDULED_EVENT, inPeriod, keyset.afterCursor))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map(toEventSummary), event => [event.startAt, event.id]);
}
