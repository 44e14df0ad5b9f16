import {type BestHand, findBestHand} from '../cards/bestHand';
import {hasLiveHand, listSeatsAfter, requireHand} from '../view/seats';
import type {AwardedPot, Pot, PublicTable, Seat} from '../view/table';
import {buildHandRecord} from './handLog';
import {SHOWDOWN_POT_PAUSE_MS, UNCONTESTED_POT_PAUSE_MS} from './pauses';
import {getPotShare} from './pots';
import {emitEvent, getPlayer, type Step} from './step';

/** By seat index. Empty when nobody had to show. */
type ShownHands = Map<number, BestHand>;

/** The last aggressor of the street shows first, otherwise the first seat left of the button. */
function listShowdownOrder(table: PublicTable): Seat[] {
  const {aggressorIndex} = requireHand(table);
  const afterSeatIndex = aggressorIndex === null ? table.buttonIndex : aggressorIndex - 1;
  return listSeatsAfter(table, afterSeatIndex).filter(hasLiveHand);
}

function showCards(step: Step, {seatIndex, userId, shownCards}: Seat): void {
  if (!shownCards) {
    emitEvent(step, {type: 'cardsShown', seatIndex, cards: getPlayer(step, userId).view.cards});
  }
}

export function revealLiveHands(step: Step): void {
  for (const seat of listShowdownOrder(step.state.table)) {
    showCards(step, seat);
  }
}

/** A hand that is already beaten is mucked, unless a player is all-in (TDA 16). */
function showOrMuckHands(step: Step): ShownHands {
  const {table} = step.state;
  const seats = listShowdownOrder(table);
  const mustAllShow = seats.some(seat => seat.handStatus === 'all_in');
  const shownHands: ShownHands = new Map();
  let bestScore = 0;
  for (const seat of seats) {
    const {cards} = getPlayer(step, seat.userId).view;
    const hand = findBestHand(table.settings.game, cards, requireHand(table).board);
    if (mustAllShow || hand.score >= bestScore) {
      showCards(step, seat);
      shownHands.set(seat.seatIndex, hand);
      bestScore = Math.max(bestScore, hand.score);
    } else {
      emitEvent(step, {type: 'cardsMucked', seatIndex: seat.seatIndex});
    }
  }
  return shownHands;
}

function awardPot(table: PublicTable, pot: Pot, shownHands: ShownHands): AwardedPot {
  const getScore = (seat: Seat) => shownHands.get(seat.seatIndex)?.score ?? 0;
  const contenders = listSeatsAfter(table, table.buttonIndex).filter(seat =>
    pot.eligibleSeatIndexes.includes(seat.seatIndex),
  );
  const bestScore = Math.max(...contenders.map(getScore));
  const winningSeats = contenders.filter(seat => getScore(seat) === bestScore);
  const winners = winningSeats.map(({seatIndex, userId}, winnerIndex) => {
    const hand = shownHands.get(seatIndex);
    return {
      seatIndex,
      userId,
      amount: getPotShare(pot.amount, winningSeats.length, winnerIndex),
      hand: hand ? {category: hand.category, ranks: hand.ranks, bestFive: hand.bestFive} : null,
    };
  });
  return {amount: pot.amount, winners};
}

/** Pays every pot, after a showdown if more than one hand is live. */
export function finishHand(step: Step): void {
  const isContested = listShowdownOrder(step.state.table).length > 1;
  const shownHands: ShownHands = isContested ? showOrMuckHands(step) : new Map();
  const {table} = step.state;
  const pots = requireHand(table).pots.map(pot => awardPot(table, pot, shownHands));
  emitEvent(step, {type: 'handEnded', pots});
  step.effects.push({type: 'handFinished', record: buildHandRecord(step, pots)});
  step.state.dealerDeadline =
    step.now + (isContested ? SHOWDOWN_POT_PAUSE_MS : UNCONTESTED_POT_PAUSE_MS);
}

export function presentPot(step: Step, potIndex: number): void {
  emitEvent(step, {type: 'potPresented', potIndex});
  step.state.dealerDeadline = step.now + SHOWDOWN_POT_PAUSE_MS;
}
