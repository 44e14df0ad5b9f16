import type {WalletAdjustment} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {
  adjustWallet,
  fetchChipTotals,
  fetchClubLedger,
  fetchMembers,
  leaveClub,
  removeMember,
  setMemberRole,
  type MemberKey,
} from '../services/members';
import {invalidateResources} from '../services/queryClient';
import {usePagedQuery} from './usePagedQuery';

export function useMembers(clubId: string, search: string) {
  return usePagedQuery(['console', 'members', clubId, search], cursor =>
    fetchMembers(clubId, search, cursor),
  );
}

export function useSetMemberRole() {
  return useMutation({mutationFn: setMemberRole, onSuccess: () => invalidateResources('console')});
}

export function useRemoveMember() {
  return useMutation({mutationFn: removeMember, onSuccess: () => invalidateResources('console')});
}

/** Fails with `last_manager` until another member is promoted, on the Members screen. */
export function useLeaveClub() {
  return useMutation({
    mutationFn: leaveClub,
    onSuccess: () => invalidateResources('bookings', 'clubs', 'events', 'tables', 'wallets'),
  });
}

export function useAdjustWallet(member: MemberKey) {
  return useMutation({
    mutationFn: (adjustment: WalletAdjustment) => adjustWallet(member, adjustment),
    onSuccess: () => invalidateResources('console'),
  });
}

export function useChipTotals(clubId: string) {
  return useQuery({
    queryKey: ['console', 'totals', clubId],
    queryFn: () => fetchChipTotals(clubId),
  });
}

export function useClubLedger(clubId: string) {
  return usePagedQuery(['console', 'ledger', clubId], cursor => fetchClubLedger(clubId, cursor));
}
