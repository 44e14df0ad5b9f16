import AsyncStorage from '@react-native-async-storage/async-storage';
import {installFakeApi} from '../../test/support/app/fakeApi';
import {createFakePlatform} from '../../test/support/app/fakePlatform';
import {configureServices} from '../hooks/useStartup';
import {fetchUser} from '../services/accounts';
import {ApiError} from '../services/apiError';
import {queryClient} from '../services/queryClient';
import {updatePreferences, usePreferencesStore} from './preferences';
import {endSession, persistToken, restoreSession, startSession, useSessionStore} from './session';

const user = {id: '1', email: 'ana@example.com', profile: null};
let platform;

beforeEach(() => {
  platform = createFakePlatform();
  configureServices(platform);
  installFakeApi({'GET /api/me': new ApiError('unauthenticated')});
  startSession({token: 'secret-token', user});
});

test('a 401 clears the stored token', async () => {
  const stopPersisting = persistToken(platform.tokenStore);

  await expect(fetchUser()).rejects.toMatchObject({code: 'unauthenticated'});

  expect(platform.tokenStore.clear).toHaveBeenCalled();
  stopPersisting();
});

test('the token is not written to AsyncStorage', async () => {
  expect(JSON.parse(await AsyncStorage.getItem('feltside.session')).state).toEqual({user});
});

test('signing out clears cached queries', () => {
  queryClient.setQueryData(['wallets'], [{balance: 1000}]);

  endSession();

  expect(queryClient.getQueryData(['wallets'])).toBeUndefined();
});

test('signing out resets the preferences', () => {
  updatePreferences({theme: 'dark', language: 'pt'});

  endSession();

  expect(usePreferencesStore.getState()).toMatchObject({theme: 'system', language: null});
});

test('a cached session is restored without a network', async () => {
  endSession();
  await AsyncStorage.setItem('feltside.session', JSON.stringify({state: {user}, version: 0}));
  platform.tokenStore.load.mockResolvedValue('stored-token');
  installFakeApi();

  await restoreSession(platform.tokenStore);

  expect(useSessionStore.getState()).toEqual({token: 'stored-token', user});
});
