import {getMySeat} from '@feltside/poker';
import {useEffect} from 'react';
import {usePlatform} from '../platform/PlatformContext';
import {listSeatedTables, useTablesStore} from '../store/tables';

/** A phone that locks between turns loses its socket, so the screen stays on during play. */
export function useKeepScreenAwake(): void {
  const {keepScreenAwake} = usePlatform();
  const isPlaying = useTablesStore(state =>
    listSeatedTables(state).some(({view}) => getMySeat(view)?.state !== 'sitting_out'),
  );
  useEffect(() => (isPlaying ? keepScreenAwake?.() : undefined), [isPlaying, keepScreenAwake]);
}
