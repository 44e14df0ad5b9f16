import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {walletsQuery} from '../../../hooks/useWallets';

const POLL_INTERVAL_MS = 5000;

/**
 * Keeps `chipsOnTables` current while the screen is in view. The server announces ledger entries
 * only, because an announcement after every hand would make every seated player refetch.
 */
export function useTableChipsRefresh(): void {
  useQuery({
    ...walletsQuery,
    enabled: useIsFocused(),
    refetchInterval: ({state}) =>
      state.data?.some(wallet => wallet.chipsOnTables > 0) ? POLL_INTERVAL_MS : false,
    notifyOnChangeProps: [],
  });
}
