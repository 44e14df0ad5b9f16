import type {EventFilters, Language} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {ColorScheme} from '../theme/palettes';

interface Preferences {
  theme: ColorScheme | 'system';
  /** Null follows the device. */
  language: Language | null;
  soundsEnabled: boolean;
  fourColorDeck: boolean;
  autoSwitch: boolean;
  currencyDisplay: 'symbol' | 'code';
  /** Null lists all events in the profile's country. */
  eventFilters: EventFilters | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: null,
  soundsEnabled: true,
  fourColorDeck: true,
  autoSwitch: false,
  currencyDisplay: 'symbol',
  eventFilters: null,
};

export const usePreferencesStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'feltside.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}

export function resetPreferences(): void {
  usePreferencesStore.setState(DEFAULT_PREFERENCES);
}
