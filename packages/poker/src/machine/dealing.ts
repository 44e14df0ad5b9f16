import {BOARD_SIZE, GAME_RULES} from '../cards/games';
import {listSeats, requireSeat} from '../view/seats';
import type {ForcedBetType} from '../view/table';
import {getNextLineup, isBetween, type Lineup} from './blinds';
import {logAction} from './handLog';
import type {DealtPlayer} from './handRecord';
import {FIRST_DEAL_PAUSE_MS} from './pauses';
import {changeSeat, emitEvent, getPlayer, type Step, updatePrivateView} from './step';
import {continueHand} from './streets';

function markMissedBigBlinds(step: Step, {bigBlindIndex}: Lineup): void {
  const {table, lastBlinds} = step.state;
  if (!lastBlinds) {
    return;
  }
  for (const seat of listSeats(table)) {
    if (!seat.owesBigBlind && isBetween(seat.seatIndex, lastBlinds.bigBlindIndex, bigBlindIndex)) {
      changeSeat(step, seat, {owesBigBlind: true});
    }
  }
}

function dealCards(step: Step, lineup: Lineup): void {
  const {holeCardCount} = GAME_RULES[step.state.table.settings.game];
  const deck = [...step.shuffleDeck()];
  const players: DealtPlayer[] = [];
  for (const {seatIndex, userId, stack} of lineup.seats) {
    const {view, extraTimeHandNumber} = getPlayer(step, userId);
    const cards = deck.splice(0, holeCardCount);
    const isExtraTimeAvailable = step.state.handCount >= extraTimeHandNumber;
    updatePrivateView(step, userId, {cards, isExtraTimeAvailable, postsBigBlind: false});
    players.push({seatIndex, userId, sessionId: view.sessionId, startingStack: stack, cards});
  }
  step.state.deal = {startedAt: step.now, board: deck.slice(0, BOARD_SIZE), players, actions: []};
}

function postForcedBet(
  step: Step,
  seatIndex: number,
  betType: ForcedBetType,
  fullAmount: number,
): void {
  const amount = Math.min(fullAmount, requireSeat(step.state.table, seatIndex).stack);
  emitEvent(step, {type: 'forcedBetPosted', seatIndex, betType, amount});
  if (amount > 0) {
    logAction(step, {seatIndex, type: betType, amount});
  }
}

function postForcedBets(step: Step, lineup: Lineup): void {
  const {ante, smallBlind, bigBlind} = step.state.table.settings;
  const {seats, smallBlindIndex, bigBlindIndex, posterIndexes} = lineup;
  if (ante > 0) {
    for (const {seatIndex} of seats) {
      postForcedBet(step, seatIndex, 'ante', ante);
    }
  }
  const isSmallBlindDealtIn = seats.some(seat => seat.seatIndex === smallBlindIndex);
  if (isSmallBlindDealtIn && !posterIndexes.includes(smallBlindIndex)) {
    postForcedBet(step, smallBlindIndex, 'small_blind', smallBlind);
  }
  for (const seatIndex of [bigBlindIndex, ...posterIndexes]) {
    postForcedBet(step, seatIndex, 'big_blind', bigBlind);
  }
}

/** Does nothing when fewer than two players are available. */
export function startHand(step: Step): void {
  const {state} = step;
  const lineup = getNextLineup(state);
  if (!lineup) {
    return;
  }
  if (state.nextStakes) {
    emitEvent(step, {type: 'stakesChanged', stakes: state.nextStakes});
    state.nextStakes = null;
  }
  markMissedBigBlinds(step, lineup);

  const {buttonIndex, smallBlindIndex, bigBlindIndex} = lineup;
  const seatIndexes = lineup.seats.map(seat => seat.seatIndex);
  state.handCount += 1;
  state.lastBlinds = {smallBlindIndex, bigBlindIndex};
  emitEvent(step, {type: 'handStarted', handNumber: state.handCount, buttonIndex, seatIndexes});
  dealCards(step, lineup);
  postForcedBets(step, lineup);
  continueHand(step, bigBlindIndex);
}

/** Starts the countdown to a deal once an idle table has enough players. */
export function scheduleFirstDeal({state, now}: Step): void {
  if (!state.table.hand && state.dealerDeadline === null && getNextLineup(state)) {
    state.dealerDeadline = now + FIRST_DEAL_PAUSE_MS;
  }
}
