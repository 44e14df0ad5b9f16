import {useMutation} from '@tanstack/react-query';
import {joinClub} from '../services/joining';
import {invalidateResources} from '../services/queryClient';

/** The mutation resolves to the membership: `active`, or `requested` where a manager must approve. */
export function useJoinClub(clubId: string, inviteCode?: string) {
  return useMutation({
    mutationFn: () => joinClub(clubId, inviteCode),
    onSuccess: () => invalidateResources('clubs', 'events', 'invites', 'tables', 'wallets'),
  });
}
