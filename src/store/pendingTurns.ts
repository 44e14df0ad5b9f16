import {isMyTurn} from '@feltside/poker';
import {listSeatedTables, type LiveTable, type TablesState} from './tables';

function getTurnDeadline({view}: LiveTable): number {
  return view.hand?.turn?.deadline ?? Infinity;
}

/** The tables that wait for the user to act, the most urgent first. */
export function listTablesToAct(state: TablesState): LiveTable[] {
  return listSeatedTables(state)
    .filter(table => isMyTurn(table.view))
    .sort((first, second) => getTurnDeadline(first) - getTurnDeadline(second));
}

export function findMostUrgentTableId(
  state: TablesState,
  isCandidate: (tableId: string) => boolean,
): string | undefined {
  return listTablesToAct(state).find(({info, isStale}) => !isStale && isCandidate(info.id))?.info
    .id;
}
