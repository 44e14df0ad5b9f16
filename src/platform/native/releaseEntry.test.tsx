import '../../../test/support/app/mockNativeLibraries';
import {act, render, waitFor} from '@testing-library/react-native';
import {AppRegistry, Linking} from 'react-native';
import {getGenericPassword} from 'react-native-keychain';
import {Manager} from 'socket.io-client';
import {installFakeApi} from '../../../test/support/app/fakeApi';
import {navigationRef} from '../../services/navigationRef';
import {queryClient} from '../../services/queryClient';

// Keeps the real socket from opening a connection.
jest.spyOn(Manager.prototype, 'open').mockReturnThis();

const USER = {
  id: '7d5e1f0a-3c1b-4f6e-9a52-0b8c2d4e6f10',
  email: 'ana@feltside.test',
  profile: {
    displayName: 'Ana',
    photoId: null,
    photoUrl: null,
    phone: '+14155550123',
    country: 'US',
    language: 'en',
    currency: 'USD',
  },
};
const INVITE_CODE = 'ABCD2345EFGH';

let Root;

beforeAll(() => {
  queryClient.setDefaultOptions({queries: {retry: false, gcTime: Infinity}});
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_name, getComponent) => {
    Root = getComponent();
  });
  require('../../../index');
});

function launchApp(initialUrl) {
  getGenericPassword.mockResolvedValue({password: 'token-1'});
  installFakeApi({'GET /api/me': USER});
  Linking.addEventListener.mockClear().mockReturnValue({remove: jest.fn()});
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  render(<Root serverUrl="https://feltside.test" linkDomain="feltside.test" />);
}

function waitForRoute(expectedRoute) {
  return waitFor(
    () => expect(navigationRef.current?.getRootState()?.routes.at(-1)).toMatchObject(expectedRoute),
    {timeout: 30_000},
  );
}

describe.each([`feltside://i/${INVITE_CODE}`, `https://feltside.test/i/${INVITE_CODE}`])(
  '%s',
  url => {
    const inviteRoute = {name: 'Invite', params: {code: INVITE_CODE}};

    test('opens the invite from a cold start', async () => {
      launchApp(url);

      await waitForRoute(inviteRoute);
    });

    test('opens the invite while the app is running', async () => {
      launchApp(null);
      await waitForRoute({name: 'Tabs'});

      act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({url})));

      await waitForRoute(inviteRoute);
    });
  },
);
