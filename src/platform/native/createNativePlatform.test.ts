import Clipboard from '@react-native-clipboard/clipboard';
import {trigger} from 'react-native-haptic-feedback';
import {createNativePlatform} from './createNativePlatform';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('expo-audio', () => ({setAudioModeAsync: jest.fn()}));
jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const platform = createNativePlatform({
  serverUrl: 'https://api.poker.example/',
  linkDomain: 'poker.example',
});

test('removes a trailing slash from the server address', () => {
  expect(platform.serverUrl).toBe('https://api.poker.example');
});

test('accepts links with the app scheme and on the link domain', () => {
  expect(platform.linkPrefixes).toEqual(['feltside://', 'https://poker.example']);
});

test('copies text to the system clipboard', async () => {
  await platform.clipboard.copyText('ABCD');

  expect(Clipboard.setString).toHaveBeenCalledWith('ABCD');
});

test('triggers the system haptic for a warning', () => {
  platform.haptics.trigger('warning');

  expect(trigger).toHaveBeenCalledWith('notificationWarning');
});
