import {getCallAmount} from '../view/betting';
import {listSeats, requireHand} from '../view/seats';
import type {Hand, PlayerAction, PreAction, Seat} from '../view/table';
import {logAction} from './handLog';
import {releaseSeat} from './seating';
import {emitEvent, getPlayer, isCashTable, type Step, updatePrivateView} from './step';

export function getCheckOrFold(hand: Hand, seat: Seat): PlayerAction {
  return {type: getCallAmount(hand, seat) === 0 ? 'check' : 'fold'};
}

export function matchesPrice(preAction: PreAction, callAmount: number): boolean {
  if (preAction.type === 'call') {
    return callAmount > 0 && preAction.amount === callAmount;
  }
  return preAction.type === 'check_fold' || callAmount === 0;
}

export function clearPreActions(
  step: Step,
  shouldClear: (seat: Seat, preAction: PreAction) => boolean,
): void {
  for (const seat of listSeats(step.state.table)) {
    const {preAction} = getPlayer(step, seat.userId).view;
    if (preAction && shouldClear(seat, preAction)) {
      updatePrivateView(step, seat.userId, {preAction: null});
    }
  }
}

/** Returns what the seat does without being asked, or null if it gets a turn. */
export function getAutomaticAction(step: Step, seat: Seat): PlayerAction | null {
  const {view, releaseReason} = getPlayer(step, seat.userId);
  const isSittingOut = seat.state === 'sitting_out';
  if (releaseReason === 'left' || (isSittingOut && !isCashTable(step))) {
    return {type: 'fold'};
  }
  const preActionType = view.preAction?.type;
  if (releaseReason || isSittingOut || preActionType === 'check_fold') {
    return getCheckOrFold(requireHand(step.state.table), seat);
  }
  return preActionType ? {type: preActionType} : null;
}

function getActionCost(hand: Hand, seat: Seat, action: PlayerAction): number {
  if (action.type === 'raise') {
    return action.to - seat.bet;
  }
  return action.type === 'call' ? getCallAmount(hand, seat) : 0;
}

/** `action` must be legal for `seat`. */
export function performAction(step: Step, seat: Seat, action: PlayerAction): void {
  const {seatIndex, userId} = seat;
  const hand = requireHand(step.state.table);
  const type = action.type === 'raise' && hand.currentBet === 0 ? 'bet' : action.type;
  const amount = getActionCost(hand, seat, action);
  emitEvent(step, {type: 'playerActed', seatIndex, action: type, amount});
  logAction(step, {seatIndex, type, amount});

  const nextHand = requireHand(step.state.table);
  clearPreActions(
    step,
    (other, preAction) =>
      other.seatIndex === seatIndex || !matchesPrice(preAction, getCallAmount(nextHand, other)),
  );

  const {releaseReason} = getPlayer(step, userId);
  if (type === 'fold' && releaseReason) {
    releaseSeat(step, userId, releaseReason);
  }
}
