import {type Card, ORDERED_DECK} from '@feltside/poker';

interface StackedDeal {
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

/** A shuffle that deals each table's queued decks in order, and uses `fallback` after them. */
export function createStackedShuffle(fallback: () => Card[]) {
  const decksByTableId = new Map<string, Card[][]>();
  return {
    shuffleDeck: (tableId: string) => decksByTableId.get(tableId)?.shift() ?? fallback(),
    queueDeal(tableId: string, deal: StackedDeal) {
      decksByTableId.set(tableId, [...(decksByTableId.get(tableId) ?? []), stackDeck(deal)]);
    },
  };
}
