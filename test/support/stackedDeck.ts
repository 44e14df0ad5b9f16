import {type Card, ORDERED_DECK} from '@feltside/poker';

export interface StackedDeal {
  /** One hand for each player dealt in, in seat order, such as `['Ah Ad', 'Kh Kd']`. */
  holeCards: string[];
  /** Up to five cards, such as `'2c 7d 9h Js 3s'`. */
  board?: string;
}

export function parseCards(text: string): Card[] {
  return text.split(' ').filter(Boolean) as Card[];
}

/** Returns a full deck that deals the given cards. */
export function stackDeck({holeCards, board = ''}: StackedDeal): Card[] {
  const topCards = [...holeCards, board].flatMap(parseCards);
  const deck = [...topCards, ...ORDERED_DECK.filter(card => !topCards.includes(card))];
  if (deck.length !== ORDERED_DECK.length) {
    throw new Error(`Stacked deal has a repeated or unknown card: ${topCards.join(' ')}`);
  }
  return deck;
}
