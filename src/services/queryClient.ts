import type {ResourceName} from '@feltside/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient, type QueryFilters} from '@tanstack/react-query';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';
import {ApiError} from './apiError';
import {serializeQueryCache} from './serializeQueryCache';

const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
/** Change this when a cached response changes shape. */
const CACHE_VERSION = '1';

function isTransientError(error: Error | null): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
    },
    // An offline write fails immediately. Queued, it could move chips long after the tap.
    mutations: {networkMode: 'always'},
  },
});

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'feltside.queries',
    serialize: serializeQueryCache,
  }),
  maxAge: CACHE_LIFETIME_MS,
  buster: CACHE_VERSION,
  dehydrateOptions: {
    // The default would drop a query whose last refetch failed, although its data is still useful.
    shouldDehydrateQuery: query => query.state.data !== undefined && query.meta?.persist !== false,
  },
};

/** Refetches every query whose key starts with one of `resources`. */
export async function invalidateResources(...resources: ResourceName[]): Promise<void> {
  await Promise.all(
    resources.map(resource => queryClient.invalidateQueries({queryKey: [resource]})),
  );
}

/** A query without data is left out, as its screen shows an error state with its own Retry. */
const FAILING_QUERIES: QueryFilters = {
  type: 'active',
  predicate: ({state}) => state.data !== undefined && isTransientError(state.fetchFailureReason),
};

export function hasFailingQueries(): boolean {
  return queryClient.getQueryCache().findAll(FAILING_QUERIES).length > 0;
}

export function retryFailingQueries(): Promise<void> {
  return queryClient.refetchQueries(FAILING_QUERIES);
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();
  await persistOptions.persister.removeClient();
}
