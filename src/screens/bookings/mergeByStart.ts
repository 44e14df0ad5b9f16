import type {BookingPeriod} from '@feltside/contract';

interface LoadedList<Item> {
  data: Item[] | undefined;
  hasNextPage: boolean;
}

/** Merges sorted lists, up to the first point where a page that is not loaded yet could belong. */
export function mergeByStart<Item extends {event: {startAt: string}}>(
  lists: LoadedList<Item>[],
  period: BookingPeriod,
): Item[] {
  const direction = period === 'upcoming' ? 1 : -1;
  const getSortKey = (item: Item) => direction * Date.parse(item.event.startAt);
  const lastItems = lists.flatMap(list => (list.hasNextPage ? (list.data?.slice(-1) ?? []) : []));
  const maxSortKey = Math.min(...lastItems.map(getSortKey));
  return lists
    .flatMap(list => list.data ?? [])
    .filter(item => getSortKey(item) <= maxSortKey)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}
