import type {MapClub} from '@feltside/contract';
import {and, desc, eq, gt, min, sql} from 'drizzle-orm';
import {DAY_MS, getDate} from '../clock';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {LIVE_DAY_DURATION_MS} from '../events/advanceLiveEvents';
import {IS_CURRENT_EVENT, matchEventAccess} from '../events/eventQueries';
import {eventDays, events} from '../events/schema';
import {getWallClockDate} from './clubFilters';
import {clubListingColumns, toClubListing} from './clubListing';

function getDayNumber(timeZone: string, date: Date): number {
  return Math.floor(getWallClockDate(timeZone, date).getTime() / DAY_MS);
}

function getActivity(
  event: {isInPlay: boolean | null; startAt: Date | null},
  timeZone: string,
  now: Date,
): MapClub['activity'] {
  if (event.startAt === null) {
    return null;
  }
  if (event.isInPlay) {
    return 'now';
  }
  return getDayNumber(timeZone, event.startAt) <= getDayNumber(timeZone, now) ? 'today' : null;
}

/** A lateral subquery over clubs. Between its days, a running event counts from its next day. */
function selectFirstEvent({database, clock}: Context) {
  const currentDayStart = database
    .select({startAt: min(eventDays.startAt)})
    .from(eventDays)
    .where(
      and(
        eq(eventDays.eventId, events.id),
        gt(eventDays.startAt, getDate(clock, -LIVE_DAY_DURATION_MS)),
      ),
    );
  const isRunning = eq(events.status, 'running');
  const startAt = sql`coalesce(CASE WHEN ${isRunning} THEN ${currentDayStart} END, ${events.startAt})`;
  const isInPlay = sql<boolean>`${isRunning} AND ${startAt} <= ${getDate(clock)}`;
  return database
    .select({
      isInPlay: isInPlay.as('is_in_play'),
      startAt: startAt.mapWith(events.startAt).as('day_start_at'),
    })
    .from(events)
    .where(and(eq(events.clubId, clubs.id), IS_CURRENT_EVENT))
    .orderBy(event => [desc(event.isInPlay), event.startAt])
    .limit(1)
    .as('first_event');
}

/** Loads clubs that have a pin, in the order of `clubIds`. */
export async function loadMapClubs(
  context: Context,
  userId: string,
  clubIds: string[],
): Promise<MapClub[]> {
  const {database, clock} = context;
  const idArray = sql`${sql.param(clubIds)}::uuid[]`;
  const firstEvent = selectFirstEvent(context);
  const rows = await database
    .select({
      club: clubListingColumns,
      coordinates: {
        latitude: sql<number>`${clubs.latitude}`,
        longitude: sql<number>`${clubs.longitude}`,
      },
      event: {isInPlay: firstEvent.isInPlay, startAt: firstEvent.startAt},
    })
    .from(clubs)
    .leftJoinLateral(firstEvent, matchEventAccess(context, userId))
    .where(sql`${clubs.id} = ANY(${idArray})`)
    .orderBy(sql`array_position(${idArray}, ${clubs.id})`);

  const now = getDate(clock);
  return rows.map(({club, coordinates, event}) => ({
    ...toClubListing(club, now),
    coordinates,
    activity: getActivity(event, club.timeZone, now),
  }));
}
