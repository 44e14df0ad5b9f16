import type {EventFilters} from '@feltside/contract';
import {useProfile} from '../../../hooks/useAccount';
import {updatePreferences, usePreferencesStore} from '../../../store/preferences';

/** The remembered event filters. They start from the country in the user's profile. */
export function useEventFilters() {
  const homeCountry = useProfile()?.country;
  const filters = usePreferencesStore(state => state.eventFilters) ?? {country: homeCountry};
  return {
    filters,
    areDefault: filters.country === homeCountry && !filters.type && !filters.game && !filters.mode,
    updateFilters: (changes: EventFilters) =>
      updatePreferences({eventFilters: {...filters, ...changes}}),
    resetFilters: () => updatePreferences({eventFilters: null}),
  };
}
