import {getBuyInRange, getMaxTopUp} from '../view/limits';
import type {ChipPurchase, TableCommandOf} from './commands';
import {RuleError} from './ruleError';
import {activateSeat, takeSeat} from './seating';
import {
  emitEvent,
  getPlayer,
  getPlayerSeat,
  isCashTable,
  type Step,
  updatePlayer,
  updatePrivateView,
} from './step';

function requireOpenCashTable(step: Step): void {
  if (!isCashTable(step)) {
    throw new RuleError('cash_table_only');
  }
  if (step.state.table.status !== 'open') {
    throw new RuleError('table_closed');
  }
}

function requireBuyInAmount(step: Step, amount: number): void {
  const {min, max} = getBuyInRange(step.state.table.settings);
  if (amount < min || amount > max) {
    throw new RuleError('buy_in_out_of_range');
  }
}

function debitWallet(
  step: Step,
  kind: 'buyin' | 'rebuy',
  {userId, amount, requestId}: ChipPurchase,
): void {
  const {sessionId} = getPlayer(step, userId).view;
  step.effects.push({type: 'walletChanged', kind, userId, sessionId, amount, requestId});
}

function buyChips(step: Step, purchase: ChipPurchase): void {
  const {seatIndex} = getPlayerSeat(step, purchase.userId);
  emitEvent(step, {type: 'chipsAdded', seatIndex, amount: purchase.amount});
  debitWallet(step, 'rebuy', purchase);
}

function setPendingTopUp(step: Step, userId: string, purchase: ChipPurchase | null): void {
  updatePlayer(step, userId, {topUpRequestId: purchase?.requestId ?? null});
  updatePrivateView(step, userId, {pendingTopUp: purchase?.amount ?? 0});
}

export function buyIn(step: Step, command: TableCommandOf<'sit'>): void {
  const {player, buyIn: amount, requestId, postsBigBlind} = command;
  requireOpenCashTable(step);
  requireBuyInAmount(step, amount);
  takeSeat(step, command, amount);
  updatePrivateView(step, player.userId, {postsBigBlind});
  debitWallet(step, 'buyin', {userId: player.userId, amount, requestId});
}

export function rebuyChips(step: Step, purchase: ChipPurchase): void {
  requireOpenCashTable(step);
  if (getPlayerSeat(step, purchase.userId).state !== 'rebuy_window') {
    throw new RuleError('rebuy_unavailable');
  }
  requireBuyInAmount(step, purchase.amount);
  buyChips(step, purchase);
  activateSeat(step, purchase.userId);
}

/** Takes effect at once for a player who is not dealt in, and otherwise when the hand is over. */
export function addChips(step: Step, purchase: ChipPurchase): void {
  requireOpenCashTable(step);
  const {userId, amount, requestId} = purchase;
  const {settings} = step.state.table;
  const seat = getPlayerSeat(step, userId);
  const {topUpRequestId} = getPlayer(step, userId);
  if (topUpRequestId === requestId) {
    return;
  }
  if (topUpRequestId !== null) {
    throw new RuleError('top_up_pending');
  }

  const maxTopUp = getMaxTopUp(settings, seat.stack);
  if (seat.state === 'rebuy_window') {
    rebuyChips(step, purchase);
  } else if (seat.handStatus !== 'out') {
    setPendingTopUp(step, userId, {
      ...purchase,
      amount: Math.min(amount, getBuyInRange(settings).max),
    });
  } else if (maxTopUp > 0) {
    buyChips(step, {...purchase, amount: Math.min(amount, maxTopUp)});
  } else {
    throw new RuleError('stack_at_maximum');
  }
}

/** Drops a pending top-up that cannot be honoured, and has the player told. */
export function cancelTopUp(step: Step, userId: string): void {
  const amount = getPlayer(step, userId).view.pendingTopUp;
  if (amount > 0) {
    setPendingTopUp(step, userId, null);
    step.effects.push({type: 'topUpCancelled', userId, amount});
  }
}

export function applyPendingTopUp(step: Step, userId: string): void {
  const {view, topUpRequestId} = getPlayer(step, userId);
  if (topUpRequestId === null) {
    return;
  }
  const {settings} = step.state.table;
  const {stack} = getPlayerSeat(step, userId);
  const amount = Math.min(view.pendingTopUp, getMaxTopUp(settings, stack));
  // For a player who has just lost everything the top-up is a rebuy, with its minimum.
  const minAmount = stack === 0 ? getBuyInRange(settings).min : 1;
  if (amount < minAmount) {
    cancelTopUp(step, userId);
    return;
  }
  setPendingTopUp(step, userId, null);
  buyChips(step, {userId, amount, requestId: topUpRequestId});
}
