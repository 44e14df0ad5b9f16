import {findBestHand} from '@feltside/poker';
import {parseCards} from '../../../../test/support/stackedDeck';
import {sortBestFive} from './sortBestFive';

test.each([
  ['a pair before its kickers', '4h Ad', '9c 4s Kd', '44AK9'],
  ['the three of a full house before the pair', 'Ah Ad', '3c 3s 3d', '333AA'],
  ['the ace of a five-high straight last', 'Ah 2d', '5c 3s 4d', '5432A'],
])('puts %s', (_description, holeCards, board, expectedRanks) => {
  const hand = findBestHand('holdem', parseCards(holeCards), parseCards(board));

  expect(
    sortBestFive(hand)
      .map(card => card[0])
      .join(''),
  ).toBe(expectedRanks);
});
