import type {Coordinates, MapBounds} from '@feltside/contract';
import {useEffect, useRef, useState} from 'react';
import type {MapHandle, MapViewport} from '../../../platform/map';
import {fetchNearestClubs} from '../../../services/clubDirectory';
import {framePoints, getDistanceMeters, sortByDistance} from '../../../utils/geography';
import {getSavedClubs} from './useSavedClubs';

/** Margins around framed points: a few streets, and a neighbourhood. */
export const STREET_MARGIN_DEGREES = 0.0004;
export const DISTRICT_MARGIN_DEGREES = 0.012;

const FIRST_VIEW_CLUB_COUNT = 5;
/** Clubs this much farther away than the nearest one belong to another town. */
const TOWN_RADIUS_METERS = 25_000;
/** Beyond this the first view stays on the user, and the empty area offers the nearest club. */
const MAX_CLUB_DISTANCE_METERS = 1_000_000;

async function frameNearestClubs(position: Coordinates): Promise<MapBounds> {
  const clubs = await fetchNearestClubs(position, {}).then(
    page => page.items,
    () => sortByDistance(getSavedClubs(), position),
  );
  const points = clubs.slice(0, FIRST_VIEW_CLUB_COUNT).map(club => club.coordinates);
  const nearestDistance = Math.min(...points.map(point => getDistanceMeters(position, point)));
  const maxDistance = Math.min(nearestDistance + TOWN_RADIUS_METERS, MAX_CLUB_DISTANCE_METERS);
  const nearbyPoints = points.filter(point => getDistanceMeters(position, point) <= maxDistance);
  return framePoints([position, ...nearbyPoints], DISTRICT_MARGIN_DEGREES);
}

/** Moves the map. It frames the user and the nearest clubs once a position is known. */
export function useMapCamera(userPosition: Coordinates | null) {
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const [isAwaitingUser, setIsAwaitingUser] = useState(true);
  const shouldFrameUser = isAwaitingUser && viewport !== undefined;

  useEffect(() => {
    if (!shouldFrameUser || !userPosition) {
      return;
    }
    let isCancelled = false;
    void frameNearestClubs(userPosition).then(bounds => {
      if (!isCancelled) {
        mapRef.current?.showBounds(bounds);
        setIsAwaitingUser(false);
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [shouldFrameUser, userPosition]);

  return {
    mapRef,
    viewport,
    setViewport,
    showUser: () => setIsAwaitingUser(true),
    /** Keeps a position that arrives late from moving the map after a user gesture. */
    cancelShowUser: () => setIsAwaitingUser(false),
    showPoints(points: Coordinates[], marginDegrees: number) {
      setIsAwaitingUser(false);
      mapRef.current?.showBounds(framePoints(points, marginDegrees));
    },
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
