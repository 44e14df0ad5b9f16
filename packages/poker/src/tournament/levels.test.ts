import {expect, test} from 'vitest';
import {getLevelAt, listLevels} from './levels';

const SCHEDULE = {startedAt: 1000, levelMinutes: 5, levels: listLevels(1000, 2)};

test.each([
  [50, 2],
  [500, 4],
  [1500, 10],
  [5000, 50],
  [10_000, 100],
  [30_000, 200],
])('a stack of %i starts with a big blind of %i', (startingStack, bigBlind) => {
  expect(listLevels(startingStack, 9)[0]).toEqual({smallBlind: bigBlind / 2, bigBlind, ante: 0});
});

test('the ladder rises until a big blind covers every chip in play', () => {
  expect(SCHEDULE.levels.map(level => level.bigBlind)).toEqual([
    10, 20, 30, 40, 60, 80, 100, 150, 200, 300, 400, 600, 800, 1000, 1500, 2000,
  ]);
});

test.each([
  [0, 1],
  [300_999, 1],
  [301_000, 2],
])('at time %i the level is %i', (now, number) => {
  expect(getLevelAt(SCHEDULE, now)).toMatchObject({number, endsAt: 1000 + number * 300_000});
});

test('the last level has no end', () => {
  expect(getLevelAt(SCHEDULE, 1e12)).toMatchObject({number: 16, endsAt: null});
});
