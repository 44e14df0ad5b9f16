import {expect, test} from 'vitest';
import {convertLocalTime} from './timeZone';

test.each([
  ['winter time', '2030-01-15T20:00', '2030-01-15T19:00Z'],
  ['summer time', '2030-07-15T20:00', '2030-07-15T18:00Z'],
  ['the first time after the clocks go forward', '2030-03-31T03:00', '2030-03-31T01:00Z'],
  ['a repeated time, at its first occurrence', '2030-10-27T02:30', '2030-10-27T00:30Z'],
])('converts %s', (_description, localTime, expected) => {
  expect(convertLocalTime(localTime, 'Europe/Madrid')).toEqual(new Date(expected));
});

test('returns null for a time that the clocks skip', () => {
  expect(convertLocalTime('2030-03-31T02:30', 'Europe/Madrid')).toBeNull();
});
