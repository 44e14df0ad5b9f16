import {joinRoutes, type JoinDecision} from '@feltside/contract';
import {callRoute} from './apiClient';

export function joinClub(clubId: string, inviteCode?: string) {
  return callRoute(joinRoutes.join, {params: {clubId}, body: {inviteCode}});
}

export function resolveJoinRequest(params: {clubId: string; userId: string}, body: JoinDecision) {
  return callRoute(joinRoutes.resolveRequest, {params, body});
}
