import {clubProfileRoutes, type ClubProfile} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchManagedClub(clubId: string) {
  return callRoute(clubProfileRoutes.get, {params: {clubId}});
}

export function saveClubProfile(clubId: string, body: ClubProfile) {
  return callRoute(clubProfileRoutes.save, {params: {clubId}, body});
}

export function closeClub(clubId: string) {
  return callRoute(clubProfileRoutes.close, {params: {clubId}});
}

export function fetchTimeZones() {
  return callRoute(clubProfileRoutes.listTimeZones);
}
