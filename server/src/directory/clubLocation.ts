import type {Coordinates, MapBounds} from '@feltside/contract';
import {or, sql, type SQL} from 'drizzle-orm';
import {clubs} from '../clubs/schema';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Matches the clubs_location index. */
export const CLUB_LOCATION = sql`point(${clubs.longitude}, ${clubs.latitude})`;

export function matchBounds({west, south, east, north}: MapBounds): SQL | undefined {
  if (west > east) {
    return or(
      matchBounds({west, south, east: 180, north}),
      matchBounds({west: -180, south, east, north}),
    );
  }
  return sql`${CLUB_LOCATION} <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

/** The haversine distance to a club, in whole meters so that a cursor holds it exactly. */
export function getDistanceSql({latitude, longitude}: Coordinates): SQL<number> {
  return sql`(${2 * EARTH_RADIUS_METERS} * asin(least(1, sqrt(
    sind((${clubs.latitude} - ${latitude}) / 2) ^ 2
    + cosd(${clubs.latitude}) * cosd(${latitude}) * sind((${clubs.longitude} - ${longitude}) / 2) ^ 2
  ))))::integer`;
}

function wrapLongitude(longitude: number): number {
  return ((longitude + 540) % 360) - 180;
}

/** The bounds of every point within `radiusMeters` of `center`. */
export function getCircleBounds(center: Coordinates, radiusMeters: number): MapBounds {
  const radiusRadians = radiusMeters / EARTH_RADIUS_METERS;
  const south = center.latitude - radiusRadians / RADIANS_PER_DEGREE;
  const north = center.latitude + radiusRadians / RADIANS_PER_DEGREE;
  const containsPole = south <= -90 || north >= 90;
  if (containsPole) {
    return {west: -180, south, east: 180, north};
  }
  const latitudeCosine = Math.cos(center.latitude * RADIANS_PER_DEGREE);
  const halfSpan = Math.asin(Math.sin(radiusRadians) / latitudeCosine) / RADIANS_PER_DEGREE;
  const west = wrapLongitude(center.longitude - halfSpan);
  const east = wrapLongitude(center.longitude + halfSpan);
  return {west, south, east, north};
}
