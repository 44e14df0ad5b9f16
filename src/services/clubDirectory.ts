import {
  clubDirectoryRoutes,
  type ClubFilters,
  type Coordinates,
  type MapBounds,
} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchClub(clubId: string) {
  return callRoute(clubDirectoryRoutes.get, {params: {clubId}});
}

export function fetchMapArea(bounds: MapBounds, filters: ClubFilters) {
  return callRoute(clubDirectoryRoutes.getArea, {query: {...bounds, ...filters}});
}

/** `origin` can be the user's position, so it is rounded to about 100 m. */
export function fetchNearestClubs(origin: Coordinates, filters: ClubFilters, cursor?: string) {
  const latitude = Number(origin.latitude.toFixed(3));
  const longitude = Number(origin.longitude.toFixed(3));
  return callRoute(clubDirectoryRoutes.listNearest, {
    query: {latitude, longitude, ...filters, cursor},
  });
}
