/* eslint-env jest */
// Import this before createNativePlatform: these libraries look up their native module on load.
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));
jest.mock('expo-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-map-clustering', () => 'ClusteredMapView');
jest.mock('react-native-maps', () => ({__esModule: true, default: 'MapView', Marker: 'Marker'}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
