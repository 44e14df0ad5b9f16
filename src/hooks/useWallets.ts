import {queryOptions, useMutation, useQuery} from '@tanstack/react-query';
import {invalidateResources} from '../services/queryClient';
import {fetchWalletEntries, fetchWallets, requestChips} from '../services/wallets';
import {usePagedQuery} from './usePagedQuery';

export const walletsQuery = queryOptions({queryKey: ['wallets', 'list'], queryFn: fetchWallets});

export function useWallets() {
  return useQuery(walletsQuery);
}

/** `data` is null when the user is not an active member of the club. */
export function useWallet(clubId: string) {
  return useQuery({
    ...walletsQuery,
    select: wallets => wallets.find(wallet => wallet.club.id === clubId) ?? null,
  });
}

export function useWalletEntries(clubId: string) {
  return usePagedQuery(['wallets', 'entries', clubId], cursor =>
    fetchWalletEntries(clubId, cursor),
  );
}

export function useRequestChips(clubId: string) {
  return useMutation({
    mutationFn: (amount: number) => requestChips(clubId, amount),
    onSuccess: () => invalidateResources('wallets'),
  });
}
