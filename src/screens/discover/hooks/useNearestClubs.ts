import type {ClubFilters, Coordinates} from '@feltside/contract';
import {useMemo} from 'react';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {fetchNearestClubs} from '../../../services/clubDirectory';
import {sortByDistance} from '../../../utils/geography';
import {useSavedClubs} from './useSavedClubs';

const CACHE_LIFETIME_MS = 60_000;

/** The clubs that pass `filters`, nearest to `origin` first. Offline, these are the saved clubs. */
export function useNearestClubs(origin: Coordinates, filters: ClubFilters) {
  const query = usePagedQuery(
    ['clubs', 'nearest', origin, filters],
    cursor => fetchNearestClubs(origin, filters, cursor),
    {gcTime: CACHE_LIFETIME_MS, meta: {persist: false}},
  );
  const savedClubs = useSavedClubs(filters, !query.data && (query.isPaused || query.isError));
  const clubs = query.data ?? savedClubs;
  const sortedClubs = useMemo(() => clubs && sortByDistance(clubs, origin), [clubs, origin]);
  return {...query, data: sortedClubs};
}
