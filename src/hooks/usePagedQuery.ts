import type {Page} from '@feltside/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query';

type Cursor = string | undefined;

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

/** Queries a cursor-paged route. `data` is the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>,
  options: Pick<UseQueryOptions, 'gcTime' | 'meta' | 'subscribed'> = {},
) {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, Cursor>({
    ...options,
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}
