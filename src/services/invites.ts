import {inviteRoutes, type InviteTarget} from '@feltside/contract';
import {callRoute} from './apiClient';
import {hasErrorCode} from './apiError';

const INVITE_FAILURES = ['invite_unknown', 'invite_revoked', 'invite_club_closed'] as const;
export type InviteFailure = (typeof INVITE_FAILURES)[number];

/** Why a link can never open. Undefined for any other error, which a retry may fix. */
export function getInviteFailure(error: unknown): InviteFailure | undefined {
  return INVITE_FAILURES.find(code => hasErrorCode(error, code));
}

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
