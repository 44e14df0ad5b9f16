import type {ClubFilters, Coordinates, MapClub, Page} from '@feltside/contract';
import {and, sql} from 'drizzle-orm';
import * as z from 'zod';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, decodeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {matchClubFilters} from './clubFilters';
import {CLUB_LOCATION, getCircleBounds, getDistanceSql, matchBounds} from './clubLocation';
import {loadMapClubs} from './mapClubs';

/** Covers the rounding of distances and of the origin. */
const RADIUS_MARGIN_METERS = 1;

const cursorKeySchema = z.tuple([z.int32(), z.uuid()]);

export async function listNearestClubs(
  context: Context,
  userId: string,
  query: ClubFilters & Coordinates & {cursor?: string},
): Promise<Page<MapClub>> {
  const distance = getDistanceSql(query);
  const key = query.cursor === undefined ? undefined : decodeCursor(query.cursor, cursorKeySchema);
  const isListed = and(
    await matchClubFilters(context, query),
    key && sql`(${distance}, ${clubs.id}) > (${key[0]}, ${key[1]})`,
  );
  const selectClubs = () => context.database.select({id: clubs.id, distance}).from(clubs);

  // The index orders by degrees, not meters. Any full page bounds the radius of the true one.
  const approximateRows = await selectClubs()
    .where(isListed)
    .orderBy(sql`${CLUB_LOCATION} <-> point(${query.longitude}, ${query.latitude})`)
    .limit(PAGE_QUERY_LIMIT);
  const radiusMeters = Math.max(0, ...approximateRows.map(row => row.distance));
  const rows = await selectClubs()
    .where(and(isListed, matchBounds(getCircleBounds(query, radiusMeters + RADIUS_MARGIN_METERS))))
    .orderBy(distance, clubs.id)
    .limit(PAGE_QUERY_LIMIT);

  const {items, nextCursor} = createPage(rows, row => [row.distance, row.id]);
  const clubIds = items.map(row => row.id);
  return {items: await loadMapClubs(context, userId, clubIds), nextCursor};
}
