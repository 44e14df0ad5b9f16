import {type GetRandomIndex, shuffleItems} from '../random';

/** In ascending order. */
export const RANKS = ['2', '3', '4', '5', '6', '7', '8', '9', 'T', 'J', 'Q', 'K', 'A'] as const;
export const SUITS = ['c', 'd', 'h', 's'] as const;

export type Rank = (typeof RANKS)[number];
export type Suit = (typeof SUITS)[number];
export type Card = `${Rank}${Suit}`;

export const ORDERED_DECK: readonly Card[] = RANKS.flatMap(rank =>
  SUITS.map((suit): Card => `${rank}${suit}`),
);

export function getRank(card: Card): Rank {
  return card[0] as Rank;
}

export function getSuit(card: Card): Suit {
  return card[1] as Suit;
}

export function createShuffledDeck(getRandomIndex: GetRandomIndex): Card[] {
  return shuffleItems(ORDERED_DECK, getRandomIndex);
}
