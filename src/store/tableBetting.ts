import {sendIntent} from '../services/tableSocket';
import {getLiveTable, updateLiveTable, type BettingIntent} from './tables';

/**
 * Holds `intent` as the table's pending one until the server answers; a refusal rejects.
 * While an action is pending, further intents are dropped, so a double tap acts once.
 */
export async function sendBettingIntent(intent: BettingIntent): Promise<void> {
  const {tableId} = intent;
  if (getLiveTable(tableId)?.pendingIntent?.type === 'act') {
    return;
  }
  updateLiveTable(tableId, {pendingIntent: intent});
  try {
    await sendIntent(intent);
  } finally {
    if (getLiveTable(tableId)?.pendingIntent === intent) {
      updateLiveTable(tableId, {pendingIntent: null});
    }
  }
}
