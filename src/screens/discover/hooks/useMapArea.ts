import type {ClubFilters, MapArea, MapBounds} from '@feltside/contract';
import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {fetchMapArea} from '../../../services/clubDirectory';
import {expandToGrid} from '../../../utils/geography';
import {saveClubs, useSavedClubs} from './useSavedClubs';

/** Clubs open and games start without any message from the server. */
const REFRESH_INTERVAL_MS = 60_000;

async function loadArea(bounds: MapBounds, filters: ClubFilters, signal: AbortSignal) {
  const area = await fetchMapArea(bounds, filters);
  // Signing out aborts the query, and its clubs must not reach the next user's cache.
  if (!signal.aborted) {
    const isComplete = !filters.search && !filters.open && area.groups.length === 0;
    saveClubs(area.clubs, isComplete ? bounds : undefined);
  }
  return area;
}

/** The clubs in and around `visibleBounds`. The previous area stays until the next one arrives. */
export function useMapArea(visibleBounds: MapBounds | undefined, filters: ClubFilters) {
  const bounds = visibleBounds && expandToGrid(visibleBounds);
  const query = useQuery({
    queryKey: ['clubs', 'area', bounds, filters],
    queryFn: bounds ? ({signal}) => loadArea(bounds, filters, signal) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: REFRESH_INTERVAL_MS,
    enabled: useIsFocused(),
    meta: {persist: false},
  });

  const isCurrent = query.data !== undefined && !query.isPlaceholderData;
  const savedClubs = useSavedClubs(filters, !isCurrent && (query.isPaused || !query.data));
  const area = useMemo<MapArea | undefined>(
    () => (savedClubs ? {clubs: savedClubs, groups: []} : query.data),
    [savedClubs, query.data],
  );
  return {
    area,
    isSettled: isCurrent || query.isPaused,
    // ConnectionBanner reports a failed refresh of an area that has loaded.
    error: isCurrent ? null : query.error,
    refetch: query.refetch,
  };
}
