import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import {createSoundPlayer} from '../createSoundPlayer';
import type {Platform} from '../types';
import {haptics} from './haptics';
import {keepScreenAwake} from './keepScreenAwake';
import {locationService} from './location';
import {GoogleMap} from './map/GoogleMap';
import {photoPicker} from './photoPicker';
import {shareService} from './share';
import {tokenStore} from './tokenStore';

/** The root component's props, passed by MainActivity.kt and AppDelegate.swift. */
export interface BuildSettings {
  serverUrl: string;
  linkDomain: string;
}

export function createNativePlatform({serverUrl, linkDomain}: BuildSettings): Platform {
  return {
    serverUrl: serverUrl.replace(/\/$/, ''),
    linkPrefixes: ['feltside://', `https://${linkDomain}`],
    deviceLocale: new Intl.DateTimeFormat().resolvedOptions().locale,
    tokenStore,
    location: locationService,
    loadMap: async () => GoogleMap,
    sounds: createSoundPlayer(),
    haptics,
    photoPicker,
    share: shareService,
    clipboard: {copyText: async text => Clipboard.setString(text)},
    keepScreenAwake,
    openSettings: () => Linking.openSettings(),
  };
}
