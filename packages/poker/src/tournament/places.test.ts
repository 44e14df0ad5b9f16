import {expect, test} from 'vitest';
import {listFinishes} from './places';

/** Pays 500, 300 and 200. */
const FIELD = {entrantCount: 10, remainingCount: 4, prizePool: 1000, paidPrizeTotal: 0};

function createEliminations(stacksByUserId) {
  return Object.entries(stacksByUserId).map(([userId, startingStack]) => ({userId, startingStack}));
}

test('of players out on one hand, the larger starting stack ranks higher', () => {
  expect(listFinishes(FIELD, createEliminations({ana: 100, ben: 900}), ['cy', 'di'])).toEqual([
    {userId: 'ana', place: 4, prize: 0},
    {userId: 'ben', place: 3, prize: 200},
  ]);
});

test('equal stacks share the higher place and split the prizes of both', () => {
  expect(listFinishes(FIELD, createEliminations({ana: 500, ben: 500}), ['cy', 'di'])).toEqual([
    {userId: 'ana', place: 3, prize: 100},
    {userId: 'ben', place: 3, prize: 100},
  ]);
});

test('the odd chips of a split go to the winner', () => {
  const finishes = listFinishes(FIELD, createEliminations({ana: 5, ben: 5, cy: 5}), ['di']);
  expect(finishes.map(({place, prize}) => [place, prize])).toEqual([
    [2, 166],
    [2, 166],
    [2, 166],
    [1, 502],
  ]);
});

test('the last player at a table has not won while other tables play on', () => {
  const field = {...FIELD, remainingCount: 10};
  expect(listFinishes(field, createEliminations({ana: 5}), ['ben'])).toEqual([
    {userId: 'ana', place: 10, prize: 0},
  ]);
});
