import {expect, test} from 'vitest';
import {createSeededRandom} from '../../../../test/support/seededRandom';
import {drawSeats} from './seatDraw';

function drawNumberedEntrants(entrantCount, seed = 1) {
  const entrants = Array.from({length: entrantCount}, (_value, index) => index + 1);
  return drawSeats(entrants, 9, createSeededRandom(seed).nextIndex);
}

test.each([
  [2, [2]],
  [9, [9]],
  [10, [5, 5]],
  [19, [7, 6, 6]],
])('%i entrants sit at tables of %j', (entrantCount, sizes) => {
  expect(drawNumberedEntrants(entrantCount).map(seats => seats.filter(Boolean).length)).toEqual(
    sizes,
  );
});

test('an entrant can draw any seat of any table', () => {
  const seatIndexes = Array.from({length: 300}, (_value, seed) =>
    drawNumberedEntrants(10, seed).flat().indexOf(1),
  );
  expect(new Set(seatIndexes).size).toBe(18);
});
