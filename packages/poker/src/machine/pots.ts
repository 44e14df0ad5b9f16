import {hasLiveHand, listSeats, requireHand} from '../view/seats';
import type {Pot, PublicTable} from '../view/table';
import {emitEvent, type Step} from './step';

export function sumAmounts(items: {amount: number}[]): number {
  return items.reduce((total, item) => total + item.amount, 0);
}

function listContributions(table: PublicTable): number[] {
  return [
    ...listSeats(table).map(seat => seat.contribution),
    ...requireHand(table).deadContributions,
  ];
}

/** Pots are cut only at the totals of players who have not folded. */
function buildPots(table: PublicTable): Pot[] {
  const liveSeats = listSeats(table).filter(hasLiveHand);
  const contributions = listContributions(table);
  const levels = [...new Set(liveSeats.map(seat => seat.contribution))].sort((a, b) => a - b);
  const sumUpTo = (cap: number) =>
    contributions.reduce((total, contribution) => total + Math.min(contribution, cap), 0);

  return levels.map((level, index) => {
    // A folded blind can exceed every live total. The last pot takes that excess.
    const cap = index === levels.length - 1 ? Infinity : level;
    return {
      amount: sumUpTo(cap) - sumUpTo(levels[index - 1] ?? 0),
      eligibleSeatIndexes: liveSeats
        .filter(seat => seat.contribution >= level)
        .map(seat => seat.seatIndex),
    };
  });
}

function returnUncalledBet(step: Step): void {
  const {table} = step.state;
  const [highest = 0, called = 0] = listContributions(table).sort((a, b) => b - a);
  const bettor = listSeats(table).find(seat => hasLiveHand(seat) && seat.contribution > called);
  if (bettor) {
    emitEvent(step, {type: 'betReturned', seatIndex: bettor.seatIndex, amount: highest - called});
  }
}

export function collectBets(step: Step): void {
  returnUncalledBet(step);
  emitEvent(step, {type: 'betsCollected', pots: buildPots(step.state.table)});
}

/** Odd chips go one each to the first winners, counted clockwise from the button's left. */
export function getPotShare(potAmount: number, winnerCount: number, winnerIndex: number): number {
  return Math.floor(potAmount / winnerCount) + (winnerIndex < potAmount % winnerCount ? 1 : 0);
}
