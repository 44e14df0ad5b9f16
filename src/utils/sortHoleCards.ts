import {getRank, RANKS, type Card} from '@feltside/poker';

/** Highest rank first, so that the pairs and connectors of an Omaha hand lie side by side. */
export function sortHoleCards(cards: Card[]): Card[] {
  return [...cards].sort(
    (first, second) => RANKS.indexOf(getRank(second)) - RANKS.indexOf(getRank(first)),
  );
}
