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

export function fetchNearestClubs(origin: Coordinates, filters: ClubFilters, cursor?: string) {
  return callRoute(clubDirectoryRoutes.listNearest, {query: {...origin, ...filters, cursor}});
}
