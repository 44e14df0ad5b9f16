import fc from 'fast-check';
import {expect, test} from 'vitest';
import {listPrizes, sumPrizes} from './prizes';

function assertForAllFields(assertion) {
  const property = fc.property(
    fc.integer({min: 2, max: 2000}),
    fc.oneof(fc.integer({min: 0, max: 20}), fc.integer({min: 0, max: 1e9})),
    (entrantCount, buyIn) => {
      const prizePool = entrantCount * buyIn;
      assertion({bands: listPrizes(prizePool, entrantCount), entrantCount, prizePool});
    },
  );
  fc.assert(property, {seed: 1, numRuns: 2000});
}

test.each([
  [2, [1000]],
  [6, [650, 350]],
  [9, [500, 300, 200]],
  [18, [400, 300, 200, 100]],
])('%i entrants share 1,000 chips as %j', (entrantCount, amounts) => {
  expect(listPrizes(1000, entrantCount).map(band => band.amount)).toEqual(amounts);
});

test('the remainder goes to first place', () => {
  expect(listPrizes(99, 9).map(band => band.amount)).toEqual([51, 29, 19]);
});

test('a free tournament has no prizes', () => {
  expect(listPrizes(0, 9)).toEqual([]);
});

test('the prizes add up to the pool', () => {
  assertForAllFields(({bands, prizePool}) => expect(sumPrizes(bands, 1, Infinity)).toBe(prizePool));
});

test('no place wins more than the one above it', () => {
  assertForAllFields(({bands}) => {
    const amounts = bands.map(band => band.amount);
    expect(amounts).toEqual(amounts.toSorted((first, second) => second - first));
  });
});
