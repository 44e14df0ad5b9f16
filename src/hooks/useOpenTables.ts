import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {fetchOpenTables} from '../services/tables';

/** The server announces tables that open or close, but not each seat that is taken. */
const SEAT_COUNT_POLL_INTERVAL_MS = 10_000;

/** The open cash tables of the user's clubs. They are fetched only while the screen is in front. */
export function useOpenTables() {
  return useQuery({
    queryKey: ['tables', 'open'],
    queryFn: fetchOpenTables,
    refetchInterval: SEAT_COUNT_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
