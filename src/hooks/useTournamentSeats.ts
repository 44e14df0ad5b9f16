import {useEffect} from 'react';
import {getTableIdInView, openTable} from '../store/tableInView';
import {listSeatedTables, useTablesStore, type LiveTable, type TablesState} from '../store/tables';

function shouldOpenSeat({info}: LiveTable, isStart: boolean, {tables}: TablesState): boolean {
  const tableIdInView = getTableIdInView();
  const tableInView = tableIdInView === null ? undefined : tables[tableIdInView];
  return isStart ? !tableInView?.view.me : tableInView?.info.eventId === info.eventId;
}

/** Reads the store, not notifications, so that it also follows a move made while disconnected. */
function followTournamentSeats(): () => void {
  const tableIdsByEventId = new Map<string, string>();
  return useTablesStore.subscribe((state, previousState) => {
    for (const table of listSeatedTables(state)) {
      const {id, eventId} = table.info;
      const previousId = tableIdsByEventId.get(eventId);
      if (table.view.settings.mode === 'tournament' && id !== previousId) {
        tableIdsByEventId.set(eventId, id);
        if (previousState.hasLoadedSeats && shouldOpenSeat(table, !previousId, state)) {
          openTable(id);
        }
      }
    }
  });
}

/**
 * Opens a tournament's table at its start, unless the user is playing at another, and keeps it in
 * view through a move. A seat that is not opened appears as a bubble.
 */
export function useTournamentSeats(): void {
  useEffect(followTournamentSeats, []);
}
