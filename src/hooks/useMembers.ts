import type {WalletAdjustment} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {hasErrorCode} from '../services/apiError';
import {
  adjustWallet,
  fetchChipTotals,
  fetchClubLedger,
  fetchMember,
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

export function useMember({clubId, userId}: MemberKey) {
  return useQuery({
    queryKey: ['console', 'member', clubId, userId],
    queryFn: () => fetchMember({clubId, userId}),
  });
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
  // The id is kept until the ledger is known to hold it, so a retry after a lost reply is safe.
  const [requestId, setRequestId] = useState(() => createUuid());
  return useMutation({
    mutationFn: (adjustment: Omit<WalletAdjustment, 'requestId'>) =>
      adjustWallet(member, {...adjustment, requestId}),
    onSettled: (entry, error) => {
      if (entry || hasErrorCode(error, 'request_id_reused')) {
        setRequestId(createUuid());
      }
      void invalidateResources('console');
    },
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
