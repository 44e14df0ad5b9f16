import '../../../test/support/app/mockNativeLibraries';
import Clipboard from '@react-native-clipboard/clipboard';
import {trigger} from 'react-native-haptic-feedback';
import {createNativePlatform} from './createNativePlatform';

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
