import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {check, request} from 'react-native-permissions';
import {locationService} from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({getCurrentPosition: jest.fn()}));

beforeEach(() => jest.clearAllMocks());

test('requests the permission that the native project declares', async () => {
  const expectedPermission = {
    ios: 'ios.permission.LOCATION_WHEN_IN_USE',
    android: 'android.permission.ACCESS_COARSE_LOCATION',
  }[Platform.OS];

  await locationService.requestPermission();

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test.each([
  ['denied', 'undetermined'],
  ['granted', 'granted'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('reads the system status %s as %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValue(systemStatus);

  expect(await locationService.getPermission()).toBe(expectedStatus);
  expect(request).not.toHaveBeenCalled();
});

test.each(['granted', 'denied', 'blocked'])('reports a prompt that ends as %s', async status => {
  request.mockResolvedValue(status);

  expect(await locationService.requestPermission()).toBe(status);
});

test('returns the coordinates of the current position', async () => {
  check.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: -34.6, longitude: -58.4, accuracy: 2000}}),
  );

  expect(await locationService.getPosition()).toEqual({latitude: -34.6, longitude: -58.4});
});

test('rejects without prompting when the permission is missing', async () => {
  check.mockResolvedValue('denied');

  await expect(locationService.getPosition()).rejects.toThrow('requires the location permission');
  expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
});

test('rejects when the position times out', async () => {
  check.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code: 3, message: 'Location request timed out'}),
  );

  await expect(locationService.getPosition()).rejects.toThrow('timed out');
});
