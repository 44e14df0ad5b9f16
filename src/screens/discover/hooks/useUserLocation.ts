import type {Coordinates} from '@feltside/contract';
import {useMutation, useQuery} from '@tanstack/react-query';
import {usePlatform} from '../../../platform/PlatformContext';
import type {LocationService, PermissionStatus} from '../../../platform/types';

interface LocationReading {
  permission: PermissionStatus;
  /** Null without permission, and after a timeout. */
  position: Coordinates | null;
}

async function readLocation(location: LocationService): Promise<LocationReading> {
  const permission = await location.getPermission();
  const position = permission === 'granted' ? await location.getPosition().catch(() => null) : null;
  return {permission, position};
}

/** The user's position, read again on each return to the foreground and kept in memory only. */
export function useUserLocation() {
  const {location} = usePlatform();
  const reading = useQuery({
    queryKey: ['userLocation'],
    queryFn: () => readLocation(location),
    networkMode: 'always',
    meta: {persist: false},
  });
  const request = useMutation({
    mutationFn: () => location.requestPermission(),
    onSuccess: () => reading.refetch(),
  });

  const isGranted = reading.data?.permission === 'granted';
  return {
    position: reading.data?.position ?? null,
    // Android reports a blocked permission only in the answer to a request.
    permission: !isGranted && request.data === 'blocked' ? 'blocked' : reading.data?.permission,
    isLocating: reading.isPending || request.isPending,
    /** Prompts if it has to, then reads the position again. Resolves to the permission. */
    requestLocation: request.mutateAsync,
  };
}

export type UserLocation = ReturnType<typeof useUserLocation>;
