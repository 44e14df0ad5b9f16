import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {fetchOpenTables} from '../services/tables';

/** The server announces tables that open or close, but not each seat that is taken. */
const SEAT_COUNT_POLL_INTERVAL_MS = 10_000;

/** The open cash tables of one club, or of the user's clubs. Only the screen in front polls. */
export function useOpenTables(clubId?: string) {
  return useQuery({
    queryKey: ['tables', 'open', clubId],
    queryFn: () => fetchOpenTables(clubId),
    refetchInterval: SEAT_COUNT_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
