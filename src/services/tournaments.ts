import {tournamentRoutes, type BookingPeriod, type EventSummary} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchTournament(eventId: string) {
  return callRoute(tournamentRoutes.get, {params: {eventId}});
}

export function fetchEntrants(eventId: string, cursor?: string) {
  return callRoute(tournamentRoutes.listEntrants, {params: {eventId}, query: {cursor}});
}

export function fetchRegistrations(period: BookingPeriod, cursor?: string) {
  return callRoute(tournamentRoutes.listRegistrations, {query: {period, cursor}});
}

export function createRegistration({id, buyIn}: EventSummary) {
  return callRoute(tournamentRoutes.register, {params: {eventId: id}, body: {buyIn}});
}

export function deleteRegistration(eventId: string) {
  return callRoute(tournamentRoutes.unregister, {params: {eventId}});
}
