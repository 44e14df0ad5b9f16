import {getRank, RANKS, type Card, type WinningHand} from '@feltside/poker';

/** Orders the cards as the hand is read out: the ranks that name it, then the rest downwards. */
export function sortBestFive({bestFive, category, ranks}: WinningHand): Card[] {
  const isStraight = category === 'straight' || category === 'straight_flush';

  function getPriority(card: Card): number {
    const rank = getRank(card);
    if (ranks.includes(rank)) {
      return RANKS.length + ranks.length - ranks.indexOf(rank);
    }
    // An ace that does not top its straight is the low end of 5-4-3-2-A.
    return isStraight && rank === 'A' ? -1 : RANKS.indexOf(rank);
  }

  return [...bestFive].sort((first, second) => getPriority(second) - getPriority(first));
}
