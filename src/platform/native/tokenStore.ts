import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../types';

const KEYCHAIN_SERVICE = 'app.feltside.session';

export const tokenStore: TokenStore = {
  async load() {
    const credentials = await getGenericPassword({service: KEYCHAIN_SERVICE});
    return credentials ? credentials.password : null;
  },

  async save(token) {
    await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      // Readable while the screen is locked, and never restored onto another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clear() {
    await resetGenericPassword({service: KEYCHAIN_SERVICE});
  },
};
