import {eventRoutes, type EventFilters} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchEvents(filters: EventFilters, cursor?: string) {
  return callRoute(eventRoutes.list, {query: {...filters, cursor}});
}

export function fetchClubSchedule(clubId: string, cursor?: string) {
  return callRoute(eventRoutes.listByClub, {params: {clubId}, query: {cursor}});
}

export function fetchEvent(eventId: string) {
  return callRoute(eventRoutes.get, {params: {eventId}});
}
