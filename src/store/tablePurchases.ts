import type {TableIntent} from '@feltside/contract';
import {hasUnknownOutcome, sendIntent} from '../services/tableSocket';
import {updateLiveTable} from './tables';
import {resyncTable} from './tableSync';

type PurchaseIntent = Extract<TableIntent, {type: 'rebuy' | 'addChips'}>;

/** The table tracks the purchase, because its form can close before the reply. A refusal rejects. */
export async function sendPurchase(intent: PurchaseIntent): Promise<void> {
  const {tableId} = intent;
  updateLiveTable(tableId, {isPurchasePending: true});
  try {
    await sendIntent(intent);
    updateLiveTable(tableId, {typedPurchaseAmount: null});
  } catch (error) {
    // The server would refuse a second rebuy but accept a second top-up, so the outcome comes first.
    if (intent.type === 'addChips' && hasUnknownOutcome(error)) {
      resyncTable(tableId);
    }
    throw error;
  } finally {
    updateLiveTable(tableId, {isPurchasePending: false});
  }
}
