import type {EventFilters} from '@feltside/contract';
import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {fetchClubSchedule, fetchEvent, fetchEvents} from '../services/events';
import {usePagedQuery} from './usePagedQuery';

/** Fetched again whenever the screen returns to the front. */
export function useEvents(filters: EventFilters) {
  return usePagedQuery(['events', 'list', filters], cursor => fetchEvents(filters, cursor), {
    subscribed: useIsFocused(),
  });
}

export function useClubSchedule(clubId: string) {
  return usePagedQuery(['events', 'schedule', clubId], cursor => fetchClubSchedule(clubId, cursor));
}

export function useEvent(eventId: string) {
  return useQuery({queryKey: ['events', 'detail', eventId], queryFn: () => fetchEvent(eventId)});
}
