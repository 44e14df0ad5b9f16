import {getLongitudeSpan, type Coordinates, type MapBounds} from '@feltside/contract';

const EARTH_RADIUS_METERS = 6_371_000;
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;
const MIN_GRID_STEP_DEGREES = 1 / 128;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The equivalent of `longitude` that is at most 180° from `reference`. */
export function wrapLongitude(longitude: number, reference = 0): number {
  return longitude + 360 * Math.round((reference - longitude) / 360);
}

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function sortByDistance<Item extends {coordinates: Coordinates}>(
  items: Item[],
  origin: Coordinates,
): Item[] {
  const getDistance = (item: Item) => getDistanceMeters(origin, item.coordinates);
  return [...items].sort((first, second) => getDistance(first) - getDistance(second));
}

/** Converts edges that may run past ±180°, with `west <= east`, to valid bounds. */
export function normalizeBounds({west, south, east, north}: MapBounds): MapBounds {
  const coversAllLongitudes = east - west >= 360;
  return {
    west: coversAllLongitudes ? -180 : wrapLongitude(west),
    south: Math.max(south, -MAX_LATITUDE),
    east: coversAllLongitudes ? 180 : wrapLongitude(east),
    north: Math.min(north, MAX_LATITUDE),
  };
}

export function getCenter(bounds: MapBounds): Coordinates {
  return {
    latitude: (bounds.south + bounds.north) / 2,
    longitude: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

export function containsPoint(bounds: MapBounds, {latitude, longitude}: Coordinates): boolean {
  return (
    latitude >= bounds.south &&
    latitude <= bounds.north &&
    (longitude - bounds.west + 360) % 360 <= getLongitudeSpan(bounds)
  );
}

/** The bounds of `points`, with a margin on each side of at least `minMarginDegrees`. */
export function framePoints(points: Coordinates[], minMarginDegrees: number): MapBounds {
  const latitudes = points.map(point => point.latitude);
  const longitudes = points.map(point => wrapLongitude(point.longitude, points[0]?.longitude));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const latitudeMargin = Math.max((north - south) / 8, minMarginDegrees);
  const longitudeMargin = Math.max((east - west) / 8, minMarginDegrees);
  return normalizeBounds({
    west: west - longitudeMargin,
    south: south - latitudeMargin,
    east: east + longitudeMargin,
    north: north + latitudeMargin,
  });
}

/**
 * Widens `bounds` by at least a quarter on each side, out to a grid. Small pans then stay inside
 * the same result, and its centre does not reveal the user's position.
 */
export function expandToGrid(bounds: MapBounds): MapBounds {
  const width = getLongitudeSpan(bounds);
  const height = bounds.north - bounds.south;
  const step = 2 ** Math.floor(Math.log2(Math.max(width, MIN_GRID_STEP_DEGREES)));
  const roundDown = (degrees: number) => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number) => Math.ceil(degrees / step) * step;
  return normalizeBounds({
    west: roundDown(bounds.west - width / 4),
    south: roundDown(bounds.south - height / 4),
    east: roundUp(bounds.west + width + width / 4),
    north: roundUp(bounds.north + height / 4),
  });
}
