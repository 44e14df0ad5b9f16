import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {LocationService, PermissionStatus} from '../types';

const POSITION_OPTIONS = {enableHighAccuracy: false, timeout: 15_000, maximumAge: 300_000};

// react-native-permissions reports `denied` for any permission that can still be requested.
const PERMISSION_STATUSES: Record<SystemStatus, PermissionStatus> = {
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function getSystemPermission(): Permission {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
}

async function getPermission(): Promise<PermissionStatus> {
  return PERMISSION_STATUSES[await check(getSystemPermission())];
}

export const locationService: LocationService = {
  getPermission,

  async requestPermission() {
    const status = await request(getSystemPermission());
    return status === 'denied' ? 'denied' : PERMISSION_STATUSES[status];
  },

  async getPosition() {
    // Checked first because getCurrentPosition would open the system prompt.
    const status = await getPermission();
    if (status !== 'granted') {
      throw new Error(`getPosition requires the location permission, which is ${status}`);
    }
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({latitude: coords.latitude, longitude: coords.longitude}),
        error =>
          reject(new Error(`getCurrentPosition failed with code ${error.code}: ${error.message}`)),
        POSITION_OPTIONS,
      );
    });
  },
};
