import {useEffect} from 'react';
import {getTableIdInView, openTable} from '../store/tableInView';
import {findMostUrgentTableId} from '../store/pendingTurns';
import {usePreferencesStore} from '../store/preferences';
import {useTablesStore, type LiveTable} from '../store/tables';
import {onTableEvents} from '../store/tableSync';

/** A timeout, a choice made ahead and an action on another device have no pending intent. */
function hasJustActed({pendingIntent, view}: LiveTable): boolean {
  return pendingIntent?.type === 'act' && pendingIntent.turnNumber !== view.hand?.turn?.number;
}

function switchAfterAction(table: LiveTable): void {
  const {autoSwitch} = usePreferencesStore.getState();
  if (!autoSwitch || !hasJustActed(table) || table.info.id !== getTableIdInView()) {
    return;
  }
  const nextTableId = findMostUrgentTableId(useTablesStore.getState(), id => id !== table.info.id);
  if (nextTableId) {
    openTable(nextTableId);
  }
}

/** With the preference on, opens the most urgent table once the server accepts the user's action. */
export function useAutoSwitch(): void {
  useEffect(() => onTableEvents(switchAfterAction), []);
}
