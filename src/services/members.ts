import {
  clubLedgerRoutes,
  memberRoutes,
  type MemberRole,
  type WalletAdjustment,
} from '@feltside/contract';
import {callRoute} from './apiClient';

export interface MemberKey {
  clubId: string;
  userId: string;
}

export function fetchMembers(clubId: string, search: string, cursor?: string) {
  return callRoute(memberRoutes.list, {params: {clubId}, query: {search, cursor}});
}

export function fetchMember(params: MemberKey) {
  return callRoute(memberRoutes.get, {params});
}

export function setMemberRole({role, ...params}: MemberKey & {role: MemberRole}) {
  return callRoute(memberRoutes.setRole, {params, body: {role}});
}

export function removeMember(params: MemberKey) {
  return callRoute(memberRoutes.remove, {params});
}

export function leaveClub(clubId: string) {
  return callRoute(memberRoutes.leave, {params: {clubId}});
}

export function adjustWallet(params: MemberKey, body: WalletAdjustment) {
  return callRoute(memberRoutes.adjustWallet, {params, body});
}

export function fetchChipTotals(clubId: string) {
  return callRoute(clubLedgerRoutes.getTotals, {params: {clubId}});
}

export function fetchClubLedger(clubId: string, cursor?: string) {
  return callRoute(clubLedgerRoutes.listEntries, {params: {clubId}, query: {cursor}});
}
