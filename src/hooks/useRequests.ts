import type {Decision, Inbox, JoinDecision} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {resolveJoinRequest} from '../services/joining';
import {invalidateResources} from '../services/queryClient';
import {fetchInbox, resolveChipRequest} from '../services/requests';

export function useInbox(clubId: string) {
  return useQuery({queryKey: ['requests', 'inbox', clubId], queryFn: () => fetchInbox(clubId)});
}

export function countRequests(inbox: Inbox): number {
  return Object.values(inbox.sections).flat().length;
}

function invalidateInbox(): Promise<void> {
  return invalidateResources('requests', 'console');
}

export function useResolveJoinRequest(clubId: string, userId: string) {
  return useMutation({
    mutationFn: (decision: JoinDecision) => resolveJoinRequest({clubId, userId}, decision),
    onSuccess: invalidateInbox,
  });
}

export function useResolveChipRequest(clubId: string, chipRequestId: string) {
  return useMutation({
    mutationFn: (decision: Decision) => resolveChipRequest({clubId, chipRequestId}, decision),
    onSuccess: invalidateInbox,
  });
}
