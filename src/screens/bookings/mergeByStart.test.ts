import {mergeByStart} from './mergeByStart';

function createList(days, hasNextPage = false) {
  const data = days.map(day => ({day, event: {startAt: `2030-01-0${day}T20:00:00Z`}}));
  return {data, hasNextPage};
}

const listDays = items => items.map(item => item.day);

test('upcoming items are merged soonest first', () => {
  expect(listDays(mergeByStart([createList([1, 3]), createList([2])], 'upcoming'))).toEqual([
    1, 2, 3,
  ]);
});

test('past items are merged latest first', () => {
  expect(listDays(mergeByStart([createList([3, 1]), createList([2])], 'past'))).toEqual([3, 2, 1]);
});

test('an item is held back while an unloaded page could precede it', () => {
  const lists = [createList([1, 3], true), createList([2, 9])];
  expect(listDays(mergeByStart(lists, 'upcoming'))).toEqual([1, 2, 3]);
});
