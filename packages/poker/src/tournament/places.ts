import type {Elimination} from '../machine/effects';
import {listPrizes, sumPrizes} from './prizes';

/** A tournament's totals before a hand. */
export interface Field {
  entrantCount: number;
  remainingCount: number;
  prizePool: number;
  paidPrizeTotal: number;
}

export interface Finish {
  userId: string;
  place: number;
  prize: number;
}

/** Equal starting stacks share the higher place, and split the prizes of the places they cover. */
function rankEliminations(field: Field, eliminations: Elimination[]): Finish[] {
  const prizes = listPrizes(field.prizePool, field.entrantCount);
  const survivorCount = field.remainingCount - eliminations.length;
  return eliminations.map(({userId, startingStack}) => {
    const largerCount = eliminations.filter(other => other.startingStack > startingStack).length;
    const equalCount = eliminations.filter(other => other.startingStack === startingStack).length;
    const place = survivorCount + largerCount + 1;
    const prize = Math.floor(sumPrizes(prizes, place, place + equalCount - 1) / equalCount);
    return {userId, place, prize};
  });
}

/**
 * Lists the places that one hand decides. `survivorIds` are the players left at its table. The
 * tournament's last player wins whatever is left of the pool, odd chips of split prizes included.
 */
export function listFinishes(
  field: Field,
  eliminations: Elimination[],
  survivorIds: string[],
): Finish[] {
  const finishes = rankEliminations(field, eliminations);
  if (field.remainingCount - eliminations.length > 1) {
    return finishes;
  }
  const paidPrizeTotal = finishes.reduce((sum, {prize}) => sum + prize, field.paidPrizeTotal);
  const prize = field.prizePool - paidPrizeTotal;
  return [...finishes, ...survivorIds.map(userId => ({userId, place: 1, prize}))];
}
