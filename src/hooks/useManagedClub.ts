import type {ClubProfile} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {
  closeClub,
  fetchManagedClub,
  fetchTimeZones,
  saveClubProfile,
} from '../services/clubProfile';
import {invalidateResources} from '../services/queryClient';

export function useManagedClub(clubId: string) {
  return useQuery({queryKey: ['console', 'club', clubId], queryFn: () => fetchManagedClub(clubId)});
}

export function useTimeZones() {
  return useQuery({queryKey: ['timeZones'], queryFn: fetchTimeZones, meta: {persist: false}});
}

export function useSaveClubProfile(clubId: string) {
  return useMutation({
    mutationFn: (profile: ClubProfile) => saveClubProfile(clubId, profile),
    onSuccess: () => invalidateResources('console', 'clubs', 'wallets'),
  });
}

export function useCloseClub() {
  return useMutation({
    mutationFn: closeClub,
    onSuccess: () => invalidateResources('clubs', 'events', 'tables', 'wallets'),
  });
}
