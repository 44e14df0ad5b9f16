import type {Coordinates} from '@feltside/contract';
import type {LocationService, PermissionStatus} from '../types';

const POSITION_OPTIONS = {timeout: 10_000, maximumAge: 60_000};

// After a refusal, a browser prompts again only if the user resets the site's settings.
const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

async function getPermission(): Promise<PermissionStatus> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return STATUS_BY_STATE[state];
}

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({latitude: coords.latitude, longitude: coords.longitude}),
      reject,
      POSITION_OPTIONS,
    );
  });
}

/** Browsers prompt only as part of a position request. */
async function requestPermission(): Promise<PermissionStatus> {
  const isRefused = await getPosition().then(
    () => false,
    (error: GeolocationPositionError) => error.code === error.PERMISSION_DENIED,
  );
  if (!isRefused) {
    return 'granted';
  }
  return (await getPermission()) === 'blocked' ? 'blocked' : 'denied';
}

export const locationService: LocationService = {getPermission, requestPermission, getPosition};
