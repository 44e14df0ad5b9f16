import type {ReleaseReason} from '../view/events';
import {SITTING_OUT_LIMIT_MS} from '../view/limits';
import type {PlayerProfile, PublicTable} from '../view/table';
import type {Arrival} from './commands';
import {RuleError} from './ruleError';
import type {PlayerState} from './state';
import {
  changeSeat,
  emitEvent,
  getPlayer,
  getPlayerSeat,
  isCashTable,
  type Step,
  updatePlayer,
} from './step';

function chooseSeatIndex(table: PublicTable, requestedIndex: number | undefined): number {
  if (!table.seats.includes(null)) {
    throw new RuleError('table_full');
  }
  const seatIndex = requestedIndex ?? table.seats.indexOf(null);
  if (table.seats[seatIndex] !== null) {
    throw new RuleError('seat_taken');
  }
  return seatIndex;
}

function createPlayerState(seatIndex: number, sessionId: string, now: number): PlayerState {
  return {
    view: {
      seatIndex,
      sessionId,
      cards: [],
      preAction: null,
      isExtraTimeAvailable: true,
      pendingTopUp: 0,
      postsBigBlind: false,
      sitsOutNextHand: false,
      isLeaving: false,
    },
    consecutiveTimeouts: 0,
    extraTimeHandNumber: 0,
    lastActiveAt: now,
    lastActionKey: null,
    topUpRequestId: null,
    releaseReason: null,
  };
}

export function takeSeat(step: Step, arrival: Arrival, stack: number): void {
  const {player, sessionId} = arrival;
  const {table, players} = step.state;
  if (table.status !== 'open') {
    throw new RuleError('table_closed');
  }
  if (players[player.userId]) {
    throw new RuleError('already_seated');
  }
  const seatIndex = chooseSeatIndex(table, arrival.seatIndex);
  const owesBigBlind = isCashTable(step) && table.hand !== null;
  step.state.players = {
    ...players,
    [player.userId]: createPlayerState(seatIndex, sessionId, step.now),
  };
  emitEvent(step, {type: 'seatTaken', seatIndex, player, stack, owesBigBlind});
  step.effects.push({type: 'sessionStarted', userId: player.userId, sessionId, seatIndex});
}

/** Frees the seat at once. A cash stack goes back to the wallet; a tournament stack never does. */
export function releaseSeat(step: Step, userId: string, reason: ReleaseReason): void {
  const {seatIndex, stack} = getPlayerSeat(step, userId);
  const {sessionId} = getPlayer(step, userId).view;
  const {[userId]: _released, ...remainingPlayers} = step.state.players;
  step.state.players = remainingPlayers;
  emitEvent(step, {type: 'seatReleased', seatIndex, userId, reason});
  step.effects.push({type: 'sessionEnded', userId, sessionId, stack, reason});
  if (isCashTable(step) && stack > 0) {
    step.effects.push({
      type: 'walletChanged',
      kind: 'cashout',
      userId,
      sessionId,
      amount: stack,
      requestId: null,
    });
  }
}

export function startSittingOut(step: Step, userId: string): void {
  const seat = getPlayerSeat(step, userId);
  if (seat.state === 'active') {
    const deadline = isCashTable(step) ? step.now + SITTING_OUT_LIMIT_MS : null;
    changeSeat(step, seat, {state: 'sitting_out', deadline});
  }
}

export function activateSeat(step: Step, userId: string): void {
  changeSeat(step, getPlayerSeat(step, userId), {state: 'active', deadline: null});
  updatePlayer(step, userId, {consecutiveTimeouts: 0});
}

export function updateProfile(step: Step, {userId, name, photoUrl}: PlayerProfile): void {
  const seat = getPlayerSeat(step, userId);
  if (seat.name !== name || seat.photoUrl !== photoUrl) {
    changeSeat(step, seat, {name, photoUrl});
  }
}
