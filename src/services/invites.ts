import {inviteRoutes, type InviteTarget} from '@feltside/contract';
import {callRoute} from './apiClient';

export function fetchInviteLink(target: InviteTarget) {
  return callRoute(inviteRoutes.create, {body: target});
}

export function fetchInvitation(code: string) {
  return callRoute(inviteRoutes.get, {params: {code}});
}

export function fetchClubInviteLinks(clubId: string, cursor: string | undefined) {
  return callRoute(inviteRoutes.listByClub, {params: {clubId}, query: {cursor}});
}

export function revokeInviteLink(code: string) {
  return callRoute(inviteRoutes.revoke, {params: {code}});
}
