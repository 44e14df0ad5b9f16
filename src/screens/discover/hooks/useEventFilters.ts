import type {EventFilters} from '@feltside/contract';
import {useUser} from '../../../hooks/useAccount';
import {useEventFiltersStore} from '../../../store/eventFilters';

/** The remembered event filters. They start from the country in the user's profile. */
export function useEventFilters() {
  const user = useUser();
  const userId = user?.id ?? null;
  const homeCountry = user?.profile?.country;
  const chosenFilters = useEventFiltersStore(state =>
    state.userId === userId ? state.filters : null,
  );
  const filters: EventFilters = chosenFilters ?? {country: homeCountry};
  return {
    filters,
    areDefault: filters.country === homeCountry && !filters.type && !filters.game && !filters.mode,
    updateFilters: (changes: EventFilters) =>
      useEventFiltersStore.setState({userId, filters: {...filters, ...changes}}),
    resetFilters: () => useEventFiltersStore.setState({filters: null}),
  };
}
