import {useShallow} from 'zustand/react/shallow';
import {listSeatedTables, useTablesStore, type LiveTable} from '../store/tables';

/** Re-renders for changes to this table only. */
export function useLiveTable(tableId: string): LiveTable | undefined {
  return useTablesStore(state => state.tables[tableId]);
}

/** Re-renders only when the user takes or loses a seat. */
export function useSeatedTableIds(): string[] {
  return useTablesStore(useShallow(state => listSeatedTables(state).map(table => table.info.id)));
}
