import {useEffect} from 'react';
import {navigationRef} from '../services/navigationRef';
import {openTable} from '../store/tableInView';
import {wasOpenedByLink} from '../store/links';
import {listSeatedTables, useTablesStore} from '../store/tables';

function resumeLatestTable(): void {
  const [latestTable] = listSeatedTables(useTablesStore.getState());
  const isOnFirstScreen = navigationRef.getCurrentRoute()?.name === 'Discover';
  if (latestTable && isOnFirstScreen && !wasOpenedByLink()) {
    openTable(latestTable.info.id);
  }
}

/** Opens the most recent table when the seats first load, unless a link or a tap led elsewhere. */
export function useResumeTable(): void {
  const hasLoadedSeats = useTablesStore(state => state.hasLoadedSeats);
  useEffect(() => {
    if (hasLoadedSeats) {
      resumeLatestTable();
    }
  }, [hasLoadedSeats]);
}
