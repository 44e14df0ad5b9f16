import type {EventFilters} from '@feltside/contract';
import {useProfile} from '../../../hooks/useAccount';
import {resetEventFilters, useEventFiltersStore} from '../../../store/eventFilters';

/** The remembered event filters. They start from the country in the user's profile. */
export function useEventFilters() {
  const homeCountry = useProfile()?.country;
  const chosenFilters = useEventFiltersStore(state => state.filters);
  const filters: EventFilters = chosenFilters ?? {country: homeCountry};
  return {
    filters,
    areDefault: filters.country === homeCountry && !filters.type && !filters.game && !filters.mode,
    updateFilters: (changes: EventFilters) =>
      useEventFiltersStore.setState({filters: {...filters, ...changes}}),
    resetFilters: resetEventFilters,
  };
}
