import type {InviteTarget} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {
  fetchClubInviteLinks,
  fetchInvitation,
  fetchInviteLink,
  revokeInviteLink,
} from '../services/invites';
import {invalidateResources} from '../services/queryClient';
import {useUser} from './useAccount';
import {usePagedQuery} from './usePagedQuery';

const FREE_SEAT_POLL_MS = 10_000;

/** A cached copy could share a revoked link, or open a table that has since closed. */
const UNCACHED = {gcTime: 0, meta: {persist: false}};

/** The user's link to `target`. The server creates it on first use. */
export function useInviteLink(target: InviteTarget) {
  return useQuery({
    ...UNCACHED,
    queryKey: ['invites', 'link', target],
    queryFn: () => fetchInviteLink(target),
  });
}

export function useInvitation(code: string) {
  const userId = useUser()?.id;
  return useQuery({
    ...UNCACHED,
    queryKey: ['invites', 'invitation', code, userId],
    queryFn: () => fetchInvitation(code),
    // No event tells a user who is not at a table that a seat has become free.
    refetchInterval: ({state}) =>
      state.data?.destination?.availability === 'table_full' && FREE_SEAT_POLL_MS,
  });
}

export function useClubInviteLinks(clubId: string) {
  return usePagedQuery(['invites', 'club', clubId], cursor => fetchClubInviteLinks(clubId, cursor));
}

export function useRevokeInviteLink() {
  return useMutation({
    mutationFn: revokeInviteLink,
    onSuccess: () => invalidateResources('invites'),
  });
}
