import type {BookingPeriod, Tournament} from '@feltside/contract';
import {useFocusEffect} from '@react-navigation/native';
import {focusManager, useMutation, useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {invalidateResources, queryClient} from '../services/queryClient';
import {
  createRegistration,
  deleteRegistration,
  fetchEntrants,
  fetchRegistrations,
  fetchTournament,
} from '../services/tournaments';
import {usePagedQuery} from './usePagedQuery';

const POLL_INTERVAL_MS = 5000;

function getTournamentKey(eventId: string) {
  return ['tournaments', 'detail', eventId];
}

function cacheTournament(tournament: Tournament): void {
  queryClient.setQueryData(getTournamentKey(tournament.event.id), tournament);
}

/** A refusal, such as a changed buy-in, also shows that the cache is stale. */
function refreshRegistrations(): void {
  void invalidateResources('tournaments', 'events', 'wallets');
}

export function useTournament(eventId: string) {
  return useQuery({queryKey: getTournamentKey(eventId), queryFn: () => fetchTournament(eventId)});
}

export function useEntrants(eventId: string) {
  return usePagedQuery(['tournaments', 'entrants', eventId], cursor =>
    fetchEntrants(eventId, cursor),
  );
}

export function useRegistrations(period: BookingPeriod) {
  return usePagedQuery(['tournaments', 'registrations', period], cursor =>
    fetchRegistrations(period, cursor),
  );
}

/** Other players' entries and hands are not announced, so the screen in front polls for them. */
export function useTournamentPolling(eventId: string, isEnabled: boolean): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => {
        if (isEnabled && focusManager.isFocused()) {
          void queryClient.invalidateQueries(
            {predicate: query => query.queryKey.includes(eventId)},
            {cancelRefetch: false},
          );
        }
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [eventId, isEnabled]),
  );
}

export function useRegister() {
  return useMutation({
    mutationFn: createRegistration,
    onSuccess: cacheTournament,
    onSettled: refreshRegistrations,
  });
}

export function useUnregister() {
  return useMutation({
    mutationFn: deleteRegistration,
    onSuccess: cacheTournament,
    onSettled: refreshRegistrations,
  });
}
