import {getMySeat} from '@feltside/poker';
import {useEffect} from 'react';
import {usePlatform} from '../platform/PlatformContext';
import {useTablesStore} from '../store/tables';

/** A phone that locks between turns loses its socket, so the screen stays on during play. */
export function useKeepScreenAwake(): void {
  const {keepScreenAwake} = usePlatform();
  const hasActiveSeat = useTablesStore(({tables}) =>
    Object.values(tables).some(({view}) => getMySeat(view)?.state === 'active'),
  );
  useEffect(
    () => (hasActiveSeat ? keepScreenAwake?.() : undefined),
    [hasActiveSeat, keepScreenAwake],
  );
}
