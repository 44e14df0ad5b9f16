/* eslint-env jest */
import type {Platform} from '../../../src/platform/types';

export function createFakePlatform(overrides: Partial<Platform> = {}): Platform {
  return {
    serverUrl: 'https://feltside.test',
    linkPrefixes: ['feltside://'],
    deviceLocale: 'en-US',
    tokenStore: {load: jest.fn(async () => null), save: jest.fn(), clear: jest.fn()},
    location: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'denied'),
      getPosition: jest.fn().mockRejectedValue(new Error('Location permission is denied')),
    },
    loadMap: async () => () => null,
    sounds: {play: jest.fn()},
    haptics: {trigger: jest.fn()},
    photoPicker: {pickPhoto: jest.fn(async () => ({status: 'cancelled'}))},
    share: {canShare: true, shareLink: jest.fn(async () => {})},
    clipboard: {copyText: jest.fn(async () => {})},
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
