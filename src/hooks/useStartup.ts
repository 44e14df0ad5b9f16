import {useEffect, useState} from 'react';
import type {Platform} from '../platform/types';
import {configureApiClient} from '../services/apiClient';
import {applyLanguage, matchLanguage} from '../services/i18n';
import {configureSocket} from '../services/socket';
import {useBubblesStore} from '../store/bubbles';
import {usePreferencesStore} from '../store/preferences';
import {restoreSentCode} from '../store/sentCode';
import {endSession, persistToken, restoreSession, useSessionStore} from '../store/session';

export function configureServices({serverUrl}: Platform): void {
  const options = {
    serverUrl,
    getToken: () => useSessionStore.getState().token,
    onUnauthenticated: endSession,
  };
  configureApiClient(options);
  configureSocket(options);
}

function applyPreferredLanguage({deviceLocale}: Platform): Promise<void> {
  return applyLanguage(usePreferencesStore.getState().language ?? matchLanguage(deviceLocale));
}

async function restoreState(platform: Platform): Promise<void> {
  await useBubblesStore.persist.rehydrate();
  await usePreferencesStore.persist.rehydrate();
  await restoreSentCode();
  // If either fails, the app still starts: signed out, or in English.
  await Promise.allSettled([restoreSession(platform.tokenStore), applyPreferredLanguage(platform)]);
}

/** Configures the services and restores stored state. Returns true once the app can render. */
export function useStartup(platform: Platform): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => persistToken(platform.tokenStore), [platform]);

  useEffect(
    () =>
      usePreferencesStore.subscribe((preferences, previousPreferences) => {
        if (preferences.language !== previousPreferences.language) {
          void applyPreferredLanguage(platform);
        }
      }),
    [platform],
  );

  useEffect(() => {
    configureServices(platform);
    void restoreState(platform).then(() => setIsReady(true));
  }, [platform]);

  return isReady;
}
