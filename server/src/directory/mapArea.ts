import {getLongitudeSpan, type ClubFilters, type MapArea, type MapBounds} from '@feltside/contract';
import {and, count, sql, type SQL} from 'drizzle-orm';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {matchClubFilters} from './clubFilters';
import {matchBounds} from './clubLocation';
import {loadMapClubs} from './mapClubs';

/** An area with more clubs than this is summarised on a grid. */
export const MAX_LISTED_CLUBS = 250;
const MAX_CELLS_PER_SIDE = 40;

/** A power of two in degrees, so that a cell keeps its clubs while the map pans. */
function getCellSize(bounds: MapBounds): number {
  const span = Math.max(getLongitudeSpan(bounds), Math.abs(bounds.north - bounds.south), 1e-4);
  return 2 ** Math.ceil(Math.log2(span / MAX_CELLS_PER_SIDE));
}

function listGridCells({database}: Context, condition: SQL | undefined, cellSize: number) {
  const {latitude, longitude} = clubs;
  return database
    .select({
      firstClubId: sql<string>`min(${clubs.id}::text)`,
      clubCount: count(),
      coordinates: {
        latitude: sql<number>`avg(${latitude})`,
        longitude: sql<number>`avg(${longitude})`,
      },
      bounds: {
        west: sql<number>`min(${longitude})`,
        south: sql<number>`min(${latitude})`,
        east: sql<number>`max(${longitude})`,
        north: sql<number>`max(${latitude})`,
      },
    })
    .from(clubs)
    .where(condition)
    .groupBy(sql`floor(${latitude} / ${cellSize})`, sql`floor(${longitude} / ${cellSize})`)
    .orderBy(cell => cell.firstClubId);
}

/** Results are ordered by id, as the app's clustering depends on the order of its input. */
export async function getMapArea(
  context: Context,
  userId: string,
  query: ClubFilters & MapBounds,
): Promise<MapArea> {
  const condition = and(matchBounds(query), await matchClubFilters(context, query));
  const matches = await context.database
    .select({id: clubs.id})
    .from(clubs)
    .where(condition)
    .limit(MAX_LISTED_CLUBS + 1);
  if (matches.length <= MAX_LISTED_CLUBS) {
    const clubIds = matches.map(club => club.id).sort();
    return {clubs: await loadMapClubs(context, userId, clubIds), groups: []};
  }

  const cells = await listGridCells(context, condition, getCellSize(query));
  const soleClubIds = cells.filter(cell => cell.clubCount === 1).map(cell => cell.firstClubId);
  return {
    clubs: await loadMapClubs(context, userId, soleClubIds),
    groups: cells.filter(cell => cell.clubCount > 1),
  };
}
