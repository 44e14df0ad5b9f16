import {evaluateCardsFast} from 'phe';
import {expect, test} from 'vitest';
import {parseCards} from '../../../../test/support/stackedDeck';
import {findBestHand} from './bestHand';
import {ORDERED_DECK} from './cards';
import {scoreHand} from './handStrength';

function visitHands(visit, hand = [], startIndex = 0) {
  if (hand.length === 5) {
    visit(hand);
    return;
  }
  for (let index = startIndex; index < ORDERED_DECK.length; index += 1) {
    hand.push(ORDERED_DECK[index]);
    visitHands(visit, hand, index + 1);
    hand.pop();
  }
}

test('orders all 2,598,960 five-card hands as phe does', () => {
  const scoresByPheRank = Array.from({length: 7462}, () => new Set());
  visitHands(hand => scoresByPheRank[evaluateCardsFast(hand) - 1].add(scoreHand(hand)));

  const scores = scoresByPheRank.flatMap(equalHands => [...equalHands]);
  expect(scores).toHaveLength(7462);
  expect(scores).toEqual([...new Set(scores)].sort((a, b) => b - a));
});

test.for([
  ['holdem', 'Kh Kd', '', 'one_pair', 'K'],
  ['holdem', '7h Ah', '', 'high_card', 'A'],
  ['omaha4', 'Kh Kd Ks 2c', '', 'one_pair', 'K'],
  ['holdem', '9h Kd', 'Ks 9c 2d', 'two_pair', 'K9'],
  ['holdem', 'Ah 2d', '3s 4c 5d', 'straight', '5'],
  ['holdem', '3h 3d', '3s Kc Kd', 'full_house', '3K'],
  ['holdem', 'Ah 2d', 'Qh 9h 4h 2h', 'flush', 'A'],
  ['omaha4', 'Ah 2d 3c 7s', 'Qh 9h 4h 2h', 'one_pair', '2'],
  ['omaha5', 'Ah Kh Qh Jh 2c', 'Th 3d 7s', 'high_card', 'A'],
])('%s with %s on "%s" is %s', ([game, holeCards, board, category, ranks]) => {
  expect(findBestHand(game, parseCards(holeCards), parseCards(board))).toMatchObject({
    category,
    ranks: [...ranks],
  });
});
