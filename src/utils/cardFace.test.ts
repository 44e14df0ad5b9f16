import {RANKS, SUITS} from '@feltside/poker';
import {getCardFace} from './cardFace';

const CARDS = RANKS.flatMap(rank => SUITS.map(suit => rank + suit));

test('each card has its own face in each variant', () => {
  const faces = CARDS.flatMap(card => [getCardFace(card, 'regular'), getCardFace(card, 'mini')]);

  expect(new Set(faces.map(face => face.rankPath + face.suitPath)).size).toBe(104);
});
