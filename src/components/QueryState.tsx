import type {FetchStatus} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ApiError} from '../services/apiError';
import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';

/** The part of a result that `useQuery` and `useInfiniteQuery` have in common. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  /** Rendered when the data is an empty array. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error, empty or loaded state. Cached data shows after any error but 403 and 404. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  empty,
  children,
}: QueryStateProps<Data>) {
  const {data, error, fetchStatus, refetch} = query;
  const isAccessLost = error instanceof ApiError && (error.status === 403 || error.status === 404);
  if (data !== undefined && !isAccessLost) {
    return empty && Array.isArray(data) && data.length === 0 ? empty : children(data);
  }
  if (fetchStatus === 'paused') {
    return <ErrorState error={new ApiError('network')} onRetry={refetch} />;
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
