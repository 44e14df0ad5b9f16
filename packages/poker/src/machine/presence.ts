import type {ReleaseReason} from '../view/events';
import {hasLiveHand} from '../view/seats';
import {activateSeat, releaseSeat, startSittingOut} from './seating';
import {
  getPlayer,
  getPlayerSeat,
  isCashTable,
  type Step,
  updatePlayer,
  updatePrivateView,
} from './step';
import {playTurnIfAutomatic} from './turns';

/** Frees a cash seat as soon as its hand is no longer live. A tournament seat stays and blinds off. */
export function leaveTable(step: Step, userId: string, reason: ReleaseReason): void {
  const isInHand = hasLiveHand(getPlayerSeat(step, userId)) && !step.state.table.hand?.result;
  if (!isCashTable(step)) {
    startSittingOut(step, userId);
    playTurnIfAutomatic(step, userId);
  } else if (isInHand) {
    updatePlayer(step, userId, {releaseReason: reason});
    updatePrivateView(step, userId, {isLeaving: true, preAction: null});
    playTurnIfAutomatic(step, userId);
  } else {
    releaseSeat(step, userId, reason);
  }
}

export function setSitOutNextHand(step: Step, userId: string, isEnabled: boolean): void {
  if (isEnabled && getPlayerSeat(step, userId).handStatus === 'out') {
    startSittingOut(step, userId);
  } else {
    updatePrivateView(step, userId, {sitsOutNextHand: isEnabled});
  }
}

/** Ends sitting out, and withdraws the player's own request to sit out or leave. */
export function sitIn(step: Step, userId: string): void {
  if (getPlayerSeat(step, userId).state === 'sitting_out') {
    activateSeat(step, userId);
  }
  if (getPlayer(step, userId).releaseReason === 'left') {
    updatePlayer(step, userId, {releaseReason: null});
    updatePrivateView(step, userId, {isLeaving: false});
  }
  updatePrivateView(step, userId, {sitsOutNextHand: false});
}
