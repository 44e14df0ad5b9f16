import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStore} from './tokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const entries = new Map();
  getGenericPassword.mockImplementation(async ({service}) => entries.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({service}) => entries.delete(service));
  setGenericPassword.mockImplementation(async (username, password, {service}) =>
    entries.set(service, {username, password}),
  );
});

test('loads the saved token', async () => {
  await tokenStore.save('token-1');

  expect(await tokenStore.load()).toBe('token-1');
});

test('loads null after the token is cleared', async () => {
  await tokenStore.save('token-1');
  await tokenStore.clear();

  expect(await tokenStore.load()).toBeNull();
});

test('restricts the token to this device', async () => {
  await tokenStore.save('token-1');

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});
