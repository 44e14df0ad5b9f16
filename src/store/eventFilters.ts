import type {EventFilters} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

interface EventFiltersState {
  /** The user who chose `filters`. They do not apply to the device's next user. */
  userId: string | null;
  /** Null stands for the defaults. */
  filters: EventFilters | null;
}

export const useEventFiltersStore = create<EventFiltersState>()(
  persist((): EventFiltersState => ({userId: null, filters: null}), {
    name: 'feltside.eventFilters',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
