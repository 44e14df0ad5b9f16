import {assignSlots} from './bubbleSlots';

test('new tables are added at the end', () => {
  expect(assignSlots(['a'], ['c', 'a', 'b'])).toEqual(['a', 'c', 'b']);
});

test('a table that leaves moves no other', () => {
  expect(assignSlots(['a', 'b', 'c'], ['a', 'c'])).toEqual(['a', null, 'c']);
});

test('a switch reuses the tapped slot, even when an earlier one is free', () => {
  expect(assignSlots([null, 'b', 'c'], ['a', 'b'])).toEqual([null, 'b', 'a']);
});

test('a free slot is filled before a new one is added', () => {
  expect(assignSlots(['a', null, 'c'], ['a', 'b', 'c'])).toEqual(['a', 'b', 'c']);
});
