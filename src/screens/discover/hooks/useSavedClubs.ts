import type {ClubFilters, MapBounds, MapClub} from '@feltside/contract';
import {skipToken, useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {queryClient} from '../../../services/queryClient';
import {containsPoint} from '../../../utils/geography';
import {getOpeningStatus} from '../../../utils/openingHours';
import {matchesSearch} from '../../../utils/search';

// The keys of the map's queries hold positions, so those queries are not persisted. This one entry
// keeps their most recent clubs for offline use.
const SAVED_CLUBS_KEY = ['savedClubs'];
const MAX_SAVED_CLUBS = 400;

export function getSavedClubs(): MapClub[] {
  return queryClient.getQueryData(SAVED_CLUBS_KEY) ?? [];
}

/** With `completeBounds`, saved clubs inside them that are not among `clubs` are removed. */
export function saveClubs(clubs: MapClub[], completeBounds?: MapBounds): void {
  const clubIds = new Set(clubs.map(club => club.id));
  const isOutdated = (club: MapClub) =>
    clubIds.has(club.id) || (completeBounds && containsPoint(completeBounds, club.coordinates));
  const otherClubs = getSavedClubs().filter(club => !isOutdated(club));
  queryClient.setQueryData(SAVED_CLUBS_KEY, [...clubs, ...otherClubs].slice(0, MAX_SAVED_CLUBS));
}

function matchesFilters(club: MapClub, {search = '', open}: ClubFilters): boolean {
  return (
    matchesSearch(`${club.name} ${club.address ?? ''}`, search) &&
    (!open || ['open', 'alwaysOpen'].includes(getOpeningStatus(club, Date.now()).kind))
  );
}

/** The saved clubs that pass `filters`. Undefined unless `isNeeded`, and when none are saved. */
export function useSavedClubs(filters: ClubFilters, isNeeded: boolean): MapClub[] | undefined {
  const {data: savedClubs} = useQuery<MapClub[]>({
    queryKey: SAVED_CLUBS_KEY,
    queryFn: skipToken,
    structuralSharing: false,
    subscribed: isNeeded,
  });
  return useMemo(
    () => (isNeeded ? savedClubs?.filter(club => matchesFilters(club, filters)) : undefined),
    [isNeeded, savedClubs, filters],
  );
}
