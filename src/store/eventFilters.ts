import type {EventFilters} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface EventFiltersState {
  /** Null stands for the defaults. */
  filters: EventFilters | null;
}

export const useEventFiltersStore = create<EventFiltersState>()(
  persist((): EventFiltersState => ({filters: null}), {
    name: 'feltside.eventFilters',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function resetEventFilters(): void {
  useEventFiltersStore.setState({filters: null});
}
