import type {TableIntent} from '@feltside/contract';
import {ApiError} from '../services/apiError';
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
    // Unlike a second rebuy, a second top-up would be accepted, so the player sees the stack first.
    if (intent.type === 'addChips' && hasUnknownOutcome(error)) {
      updateLiveTable(tableId, {typedPurchaseAmount: null});
      resyncTable(tableId);
      throw new ApiError('top_up_unconfirmed');
    }
    throw error;
  } finally {
    updateLiveTable(tableId, {isPurchasePending: false});
  }
}
