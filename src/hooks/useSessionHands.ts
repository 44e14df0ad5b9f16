import {useInfiniteQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchSessionHands} from '../services/tables';
import {getSessionId} from '../store/tables';
import {onTableEvents} from '../store/tableSync';

/** A table session's totals and its hands, newest first. It follows a session still in play. */
export function useSessionHands(sessionId: string) {
  const query = useInfiniteQuery({
    queryKey: ['tables', 'sessions', sessionId],
    queryFn: ({pageParam}) => fetchSessionHands(sessionId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => ({session: pages[0]?.session, hands: pages.flatMap(page => page.items)}),
    // A cached copy would open on a hand that is no longer the latest.
    gcTime: 0,
    meta: {persist: false},
  });

  const {refetch} = query;
  useEffect(
    () =>
      onTableEvents(table => {
        if (
          getSessionId(table) === sessionId &&
          table.lastEvents.some(event => event.type === 'handEnded')
        ) {
          void refetch();
        }
      }),
    [sessionId, refetch],
  );
  return query;
}
