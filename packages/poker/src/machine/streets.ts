import {BOARD_SIZE, FLOP_SIZE} from '../cards/games';
import {findNextToAct} from '../view/betting';
import {hasLiveHand, listSeats, requireHand} from '../view/seats';
import type {PlayerAction, Seat} from '../view/table';
import {clearPreActions, getAutomaticAction, performAction} from './actions';
import {RUNOUT_STREET_PAUSE_MS} from './pauses';
import {collectBets} from './pots';
import {finishHand, revealLiveHands} from './showdown';
import {requireDeal} from './state';
import {emitEvent, type Step} from './step';

function dealStreet(step: Step): void {
  const dealtCount = requireHand(step.state.table).board.length;
  const nextCount = Math.max(FLOP_SIZE, dealtCount + 1);
  const laterStreet = nextCount === BOARD_SIZE ? 'river' : 'turn';
  emitEvent(step, {
    type: 'boardDealt',
    street: nextCount === FLOP_SIZE ? 'flop' : laterStreet,
    cards: requireDeal(step.state).board.slice(dealtCount, nextCount),
  });
}

function startTurn(step: Step, {seatIndex}: Seat): void {
  const {table} = step.state;
  const durationMs = table.settings.turnSeconds * 1000;
  const number = requireHand(table).turnCount + 1;
  emitEvent(step, {
    type: 'turnStarted',
    turn: {seatIndex, number, deadline: step.now + durationMs, durationMs},
  });
}

function endBettingRound(step: Step): void {
  clearPreActions(step, () => true);
  collectBets(step);
  const {table} = step.state;
  const liveSeats = listSeats(table).filter(hasLiveHand);
  if (liveSeats.length === 1 || requireHand(table).street === 'river') {
    finishHand(step);
  } else if (liveSeats.filter(seat => seat.handStatus === 'playing').length < 2) {
    revealLiveHands(step);
    step.state.dealerDeadline = step.now + RUNOUT_STREET_PAUSE_MS;
  } else {
    dealStreet(step);
    continueHand(step, table.buttonIndex);
  }
}

/** Plays on from the left of `afterSeatIndex` until a player must decide or the dealer pauses. */
export function continueHand(step: Step, afterSeatIndex: number): void {
  const seat = findNextToAct(step.state.table, afterSeatIndex);
  if (!seat) {
    endBettingRound(step);
    return;
  }
  const action = getAutomaticAction(step, seat);
  if (action) {
    playTurn(step, seat, action);
  } else {
    startTurn(step, seat);
  }
}

export function playTurn(step: Step, seat: Seat, action: PlayerAction): void {
  performAction(step, seat, action);
  continueHand(step, seat.seatIndex);
}

/** Deals one street of an all-in board, or pays the pots once the river has been on display. */
export function continueRunout(step: Step): void {
  if (requireHand(step.state.table).street === 'river') {
    finishHand(step);
    return;
  }
  dealStreet(step);
  step.state.dealerDeadline = step.now + RUNOUT_STREET_PAUSE_MS;
}
