import type {ClubFilters, MapClub, Page} from '@feltside/contract';
import {and, sql, type SQL} from 'drizzle-orm';
import * as z from 'zod';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, decodeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {matchClubFilters} from './clubFilters';
import {loadMapClubs} from './mapClubs';

const EARTH_DIAMETER_METERS = 12_742_000;

const cursorKeySchema = z.tuple([z.int32(), z.uuid()]);

interface NearestClubsQuery extends ClubFilters {
  latitude: number;
  longitude: number;
  cursor?: string;
}

/** The haversine distance to a club, in whole meters so that a cursor holds it exactly. */
function getDistanceSql(query: NearestClubsQuery): SQL<number> {
  // PostgreSQL raises an underflow error for the square of a value such as 1e-200.
  const latitude = query.latitude.toFixed(6);
  const longitude = query.longitude.toFixed(6);
  return sql`(${EARTH_DIAMETER_METERS} * asin(least(1, sqrt(
    sind((${clubs.latitude} - ${latitude}) / 2) ^ 2
    + cosd(${clubs.latitude}) * cosd(${latitude}) * sind((${clubs.longitude} - ${longitude}) / 2) ^ 2
  ))))::integer`;
}

export async function listNearestClubs(
  context: Context,
  userId: string,
  query: NearestClubsQuery,
): Promise<Page<MapClub>> {
  const distance = getDistanceSql(query);
  const key = query.cursor === undefined ? undefined : decodeCursor(query.cursor, cursorKeySchema);
  const rows = await context.database
    .select({id: clubs.id, distance: distance.as('distance')})
    .from(clubs)
    .where(
      and(
        await matchClubFilters(context, query),
        key && sql`(${distance}, ${clubs.id}) > (${key[0]}, ${key[1]})`,
      ),
    )
    .orderBy(row => [row.distance, row.id])
    .limit(PAGE_QUERY_LIMIT);
  const {items, nextCursor} = createPage(rows, row => [row.distance, row.id]);
  const clubIds = items.map(row => row.id);
  return {items: await loadMapClubs(context, userId, clubIds), nextCursor};
}
