import {expect, test} from 'vitest';
import {createSeededRandom} from '../../../../test/support/seededRandom';
import {TableDriver} from '../../../../test/support/TableDriver';
import {getNextLineup} from '../machine/blinds';
import {listArrivals, planMoves} from './balancing';

const {nextIndex} = createSeededRandom(1);

/** A nine-seat table at the result of its first hand, whose big blind was seat 2. */
function finishFirstHand(playerCount) {
  const driver = TableDriver.deal(Array(playerCount).fill(1000), {mode: 'tournament', maxSeats: 9});
  driver.play(...Array(playerCount - 1).fill('fold'));
  return driver;
}

function planFromSizes(source, otherCounts) {
  const otherTables = otherCounts.map((playerCount, index) => ({
    tableId: `t${index}`,
    playerCount,
  }));
  return planMoves(source.state, otherTables, nextIndex);
}

test.each([
  [9, [8], []],
  [6, [9], []],
  [9, [7], ['t0']],
  [9, [9, 9, 1], ['t2', 't2']],
  [8, [9, 6], []],
  [8, [8, 6], ['t1']],
])('a table of %i beside %j sends players to %j', (playerCount, otherCounts, tableIds) => {
  const {moves} = planFromSizes(finishFirstHand(playerCount), otherCounts);
  expect(moves.map(move => move.tableId)).toEqual(tableIds);
});

test('sizes differ by at most one after every table has finished two hands', () => {
  for (let run = 0; run < 50; run += 1) {
    const sizes = Array(2 + nextIndex(6)).fill(9);
    for (let exitCount = nextIndex(8); exitCount > 0; exitCount -= 1) {
      sizes[nextIndex(Math.min(3, sizes.length))] -= 1;
    }
    for (let handCount = 0; handCount < 2 * sizes.length; handCount += 1) {
      const playerCount = sizes.shift();
      const {moves} = planFromSizes(finishFirstHand(playerCount), sizes);
      moves.forEach(move => (sizes[Number(move.tableId.slice(1))] += 1));
      sizes.push(playerCount - moves.length);
    }
    expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
  }
});

test('the player due the big blind moves', () => {
  const source = finishFirstHand(9);
  const [move] = planFromSizes(source, [7]).moves;
  expect(move.seat.seatIndex).toBe(getNextLineup(source.state).bigBlindIndex);
});

test('the moved player takes the empty seat that the big blind reaches first', () => {
  const destination = new TableDriver({mode: 'tournament', maxSeats: 9});
  [1, 2, 3, 4, 5, 7, 8].forEach(seatIndex => destination.sit(seatIndex, 1000));
  destination.advanceToDeadline();
  const plan = planFromSizes(finishFirstHand(9), [7]);
  expect(listArrivals(plan, 't0', destination.state, nextIndex)).toMatchObject([{seatIndex: 6}]);
});

test('an absent player stays absent after a move', () => {
  const source = finishFirstHand(9);
  source.apply({type: 'leave', userId: 'p3'});
  const arrivals = listArrivals(
    planFromSizes(source, [7]),
    't0',
    finishFirstHand(7).state,
    nextIndex,
  );
  expect(arrivals).toMatchObject([{player: {userId: 'p3'}, isSittingOut: true}]);
});

test('a table breaks to the smallest tables as soon as they have room', () => {
  const plan = planFromSizes(finishFirstHand(4), [8, 6]);
  expect(plan.isClosing).toBe(true);
  expect(plan.moves.map(move => move.tableId).sort()).toEqual(['t0', 't1', 't1', 't1']);
});

test('a player from a broken table can draw any empty seat', () => {
  const [source, destination] = [finishFirstHand(4), finishFirstHand(5)];
  const seatIndexes = Array.from({length: 60}, () => {
    const arrivals = listArrivals(planFromSizes(source, [5]), 't0', destination.state, nextIndex);
    return arrivals.find(({player}) => player.userId === 'p0').seatIndex;
  });
  expect(new Set(seatIndexes)).toEqual(new Set([5, 6, 7, 8]));
});
