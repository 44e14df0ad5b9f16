import {REBUY_WINDOW_MS} from '../view/limits';
import {listSeats} from '../view/seats';
import {applyPendingTopUp} from './buyIns';
import {startHand} from './dealing';
import {eliminateEntrants} from './entrants';
import {releaseSeat, startSittingOut} from './seating';
import {requireDeal} from './state';
import {
  changeSeat,
  emitEvent,
  getPlayer,
  getPlayerSeat,
  isCashTable,
  type Step,
  updatePrivateView,
} from './step';

/** Carries out what the player asked for during the hand. */
function settleSeat(step: Step, userId: string): void {
  const {view, releaseReason} = getPlayer(step, userId);
  if (releaseReason) {
    releaseSeat(step, userId, releaseReason);
    return;
  }
  if (view.cards.length > 0) {
    updatePrivateView(step, userId, {cards: [], sitsOutNextHand: false});
  }
  applyPendingTopUp(step, userId);
  const seat = getPlayerSeat(step, userId);
  if (seat.stack === 0 && seat.state !== 'rebuy_window') {
    changeSeat(step, seat, {state: 'rebuy_window', deadline: step.now + REBUY_WINDOW_MS});
  } else if (view.sitsOutNextHand) {
    startSittingOut(step, userId);
  }
}

function finishClosing(step: Step): void {
  for (const {userId} of listSeats(step.state.table)) {
    releaseSeat(step, userId, 'table_closed');
  }
  emitEvent(step, {type: 'statusChanged', status: 'closed'});
  step.state.dealerDeadline = null;
}

/** Clears a finished hand off the felt, once its result has been on display. */
export function settleHand(step: Step): void {
  const {players} = requireDeal(step.state);
  emitEvent(step, {type: 'handCleared'});
  step.state.deal = null;
  if (!isCashTable(step)) {
    eliminateEntrants(step, players);
  }
  if (step.state.table.status === 'closing') {
    finishClosing(step);
    return;
  }
  for (const {userId} of listSeats(step.state.table)) {
    settleSeat(step, userId);
  }
  if (isCashTable(step)) {
    startHand(step);
  } else {
    // The deal is left to the next tick, so that the tournament can move players first.
    step.state.dealerDeadline = step.now;
  }
}

/** A hand in progress is played to its end first. */
export function closeTable(step: Step): void {
  const {status, hand} = step.state.table;
  if (status !== 'open') {
    return;
  }
  if (hand) {
    emitEvent(step, {type: 'statusChanged', status: 'closing'});
  } else {
    finishClosing(step);
  }
}
