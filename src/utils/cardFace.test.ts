import {ORDERED_DECK} from '@feltside/poker';
import {getCardFace} from './cardFace';

test('each card has its own face in each variant', () => {
  const faces = ORDERED_DECK.flatMap(card => [
    getCardFace(card, 'regular'),
    getCardFace(card, 'mini'),
  ]);

  expect(new Set(faces.map(face => face.rankPath + face.suitPath)).size).toBe(104);
});
