import {REBUY_WINDOW_MS, TIMEOUTS_BEFORE_SITTING_OUT} from '../view/limits';
import {listSeats, requireSeat} from '../view/seats';
import {getCheckOrFold} from './actions';
import {startHand} from './dealing';
import {leaveTable} from './presence';
import {startSittingOut} from './seating';
import {settleHand} from './settlement';
import {presentPot} from './showdown';
import {changeSeat, emitEvent, getPlayer, type Step, updatePlayer} from './step';
import {continueRunout, playTurn} from './streets';

function isDue(step: Step, deadline: number | null): boolean {
  return deadline !== null && deadline <= step.now;
}

function expireSeats(step: Step): void {
  for (const {userId, state, deadline} of listSeats(step.state.table)) {
    if (isDue(step, deadline)) {
      leaveTable(step, userId, state === 'rebuy_window' ? 'rebuy_expired' : 'sat_out_too_long');
    }
  }
}

function expireTurn(step: Step): void {
  const {table} = step.state;
  if (!table.hand?.turn || !isDue(step, table.hand.turn.deadline)) {
    return;
  }
  const seat = requireSeat(table, table.hand.turn.seatIndex);
  const consecutiveTimeouts = getPlayer(step, seat.userId).consecutiveTimeouts + 1;
  updatePlayer(step, seat.userId, {consecutiveTimeouts});
  if (consecutiveTimeouts >= TIMEOUTS_BEFORE_SITTING_OUT) {
    startSittingOut(step, seat.userId);
  }
  playTurn(step, seat, getCheckOrFold(table.hand, seat));
}

function expireDealerPause(step: Step): void {
  if (!isDue(step, step.state.dealerDeadline)) {
    return;
  }
  step.state.dealerDeadline = null;
  const {hand} = step.state.table;
  if (!hand) {
    startHand(step);
  } else if (!hand.result) {
    continueRunout(step);
  } else if (hand.result.presentedPotIndex > 0) {
    presentPot(step, hand.result.presentedPotIndex - 1);
  } else {
    settleHand(step);
  }
}

export function expireDeadlines(step: Step): void {
  expireSeats(step);
  expireTurn(step);
  expireDealerPause(step);
}

/** Nobody could act during the outage, so the turn and each rebuy window start again. */
export function resumeAfterOutage(step: Step): void {
  const {table} = step.state;
  const turn = table.hand?.turn;
  const durationMs = table.settings.turnSeconds * 1000;
  if (turn && turn.deadline < step.now + durationMs) {
    emitEvent(step, {
      type: 'turnExtended',
      turn: {...turn, deadline: step.now + durationMs, durationMs},
    });
  }
  for (const seat of listSeats(table)) {
    if (seat.state === 'rebuy_window') {
      changeSeat(step, seat, {deadline: step.now + REBUY_WINDOW_MS});
    }
  }
}
