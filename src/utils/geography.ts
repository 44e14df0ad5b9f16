import {getLongitudeSpan, type Coordinates, type MapBounds} from '@feltside/contract';

const EARTH_RADIUS_METERS = 6_371_000;
/** The limit of the Web Mercator projection. */
const MAX_LATITUDE = 85;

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
