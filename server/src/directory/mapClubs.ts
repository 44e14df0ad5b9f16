import type {EventStatus, MapClub} from '@feltside/contract';
import {and, desc, eq, sql} from 'drizzle-orm';
import {DAY_MS, getDate} from '../clock';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {IS_CURRENT_EVENT, matchEventAccess} from '../events/eventQueries';
import {events} from '../events/schema';
import {getWallClockDate} from './clubFilters';
import {clubListingColumns, toClubListing} from './clubListing';

function getDayNumber(timeZone: string, date: Date): number {
  return Math.floor(getWallClockDate(timeZone, date).getTime() / DAY_MS);
}

function getActivity(
  event: {status: EventStatus; startAt: Date},
  timeZone: string,
  now: Date,
): MapClub['activity'] {
  if (event.status === 'running') {
    return 'now';
  }
  return getDayNumber(timeZone, event.startAt) <= getDayNumber(timeZone, now) ? 'today' : null;
}

/** Loads clubs that have a pin, in the order of `clubIds`. */
export async function loadMapClubs(
  context: Context,
  userId: string,
  clubIds: string[],
): Promise<MapClub[]> {
  const {database, clock} = context;
  const idArray = sql`${sql.param(clubIds)}::uuid[]`;
  const firstEvent = database
    .select({status: events.status, startAt: events.startAt})
    .from(events)
    .where(and(eq(events.clubId, clubs.id), IS_CURRENT_EVENT))
    .orderBy(desc(eq(events.status, 'running')), events.startAt)
    .limit(1)
    .as('first_event');
  const rows = await database
    .select({
      club: clubListingColumns,
      coordinates: {
        latitude: sql<number>`${clubs.latitude}`,
        longitude: sql<number>`${clubs.longitude}`,
      },
      event: {status: firstEvent.status, startAt: firstEvent.startAt},
    })
    .from(clubs)
    .leftJoinLateral(firstEvent, matchEventAccess(context, userId))
    .where(sql`${clubs.id} = ANY(${idArray})`)
    .orderBy(sql`array_position(${idArray}, ${clubs.id})`);

  const now = getDate(clock);
  return rows.map(({club, coordinates, event}) => ({
    ...toClubListing(club, now),
    coordinates,
    activity: event && getActivity(event, club.timeZone, now),
  }));
}
