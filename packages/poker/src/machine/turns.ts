import {getCallAmount, isLegalAction, listSeatPreActions} from '../view/betting';
import {EXTRA_TIME_INTERVAL_HANDS, EXTRA_TIME_MS} from '../view/limits';
import type {Turn} from '../view/table';
import {getAutomaticAction, matchesPrice} from './actions';
import type {TableCommandOf, TurnReference} from './commands';
import {RuleError} from './ruleError';
import {
  emitEvent,
  getPlayer,
  getPlayerSeat,
  type Step,
  updatePlayer,
  updatePrivateView,
} from './step';
import {playTurn} from './streets';

function requireTurn(step: Step, {userId, handNumber, turnNumber}: TurnReference): Turn {
  const {seatIndex} = getPlayerSeat(step, userId);
  const {hand} = step.state.table;
  if (
    hand?.number !== handNumber ||
    hand.turn?.number !== turnNumber ||
    hand.turn.seatIndex !== seatIndex
  ) {
    throw new RuleError('stale_turn');
  }
  return hand.turn;
}

function recordActivity(step: Step, userId: string): void {
  updatePlayer(step, userId, {consecutiveTimeouts: 0, lastActiveAt: step.now});
}

/** Plays the user's turn, if it is running and no longer needs a decision. */
export function playTurnIfAutomatic(step: Step, userId: string): void {
  const seat = getPlayerSeat(step, userId);
  const isTheirTurn = step.state.table.hand?.turn?.seatIndex === seat.seatIndex;
  const action = isTheirTurn ? getAutomaticAction(step, seat) : null;
  if (action) {
    playTurn(step, seat, action);
  }
}

export function submitAction(step: Step, command: TableCommandOf<'act'>): void {
  const {userId, handNumber, turnNumber, action} = command;
  const actionKey = `${handNumber}:${turnNumber}:${action.type === 'raise' ? action.to : action.type}`;
  if (getPlayer(step, userId).lastActionKey === actionKey) {
    return;
  }
  requireTurn(step, command);
  const seat = getPlayerSeat(step, userId);
  if (!isLegalAction(step.state.table, seat, action)) {
    throw new RuleError('illegal_action');
  }
  recordActivity(step, userId);
  updatePlayer(step, userId, {lastActionKey: actionKey});
  playTurn(step, seat, action);
}

export function setPreAction(step: Step, command: TableCommandOf<'setPreAction'>): void {
  const {userId, handNumber, street, preAction} = command;
  const seat = getPlayerSeat(step, userId);
  const {table} = step.state;
  if (
    table.hand?.number !== handNumber ||
    table.hand.street !== street ||
    listSeatPreActions(table, seat).length === 0
  ) {
    throw new RuleError('stale_turn');
  }
  if (preAction && !matchesPrice(preAction, getCallAmount(table.hand, seat))) {
    throw new RuleError('price_changed');
  }
  recordActivity(step, userId);
  updatePrivateView(step, userId, {preAction});
  // The turn may have reached the player while the choice was in transit.
  playTurnIfAutomatic(step, userId);
}

export function grantExtraTime(step: Step, command: TurnReference): void {
  const {userId, handNumber} = command;
  const turn = requireTurn(step, command);
  if (!getPlayer(step, userId).view.isExtraTimeAvailable) {
    throw new RuleError('extra_time_unavailable');
  }
  recordActivity(step, userId);
  updatePlayer(step, userId, {extraTimeHandNumber: handNumber + EXTRA_TIME_INTERVAL_HANDS});
  updatePrivateView(step, userId, {isExtraTimeAvailable: false});
  emitEvent(step, {
    type: 'turnExtended',
    turn: {
      ...turn,
      deadline: turn.deadline + EXTRA_TIME_MS,
      durationMs: turn.durationMs + EXTRA_TIME_MS,
    },
  });
}
