import type {Platform} from '../types';
import {haptics} from './haptics';
import {locationService} from './location';
import {createPhoneApp} from './phoneApp';
import {photoPicker} from './photoPicker';
import {shareService} from './share';
import {sounds} from './sounds';
import {tokenStore} from './tokenStore';

export function createWebPlatform(): Platform {
  return {
    serverUrl: window.location.origin,
    linkPrefixes: [window.location.origin],
    deviceLocale: navigator.language,
    tokenStore,
    location: locationService,
    loadMap: async () => (await import('./map/LeafletMap')).LeafletMap,
    sounds,
    haptics,
    photoPicker,
    share: shareService,
    phoneApp: createPhoneApp(),
    clipboard: {copyText: async text => navigator.clipboard.writeText(text)},
    setPageTitle(title) {
      document.title = title ?? 'Feltside';
    },
  };
}
