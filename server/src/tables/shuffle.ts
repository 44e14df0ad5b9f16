import {randomInt} from 'node:crypto';
import {createShuffledDeck, type Card} from '@feltside/poker';

export function shuffleDeckSecurely(): Card[] {
  return createShuffledDeck(randomInt);
}
