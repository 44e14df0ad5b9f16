import {WEEKDAYS} from '@feltside/contract';
import {getOpeningStatus} from './openingHours';

const FRIDAY_NIGHT = {fri: {open: '20:00', close: '04:00'}};
const ALL_DAY = {open: '00:00', close: '00:00'};

/** 1 January 2027 is a Friday. */
function getClubTime(dayAndTime) {
  return Date.parse(`2027-01-${dayAndTime}-03:00`);
}

function getStatusAt(hours, dayAndTime) {
  return getOpeningStatus({hours, utcOffsetMinutes: -180}, getClubTime(dayAndTime));
}

test('a club opens by its own clock', () => {
  expect(getStatusAt(FRIDAY_NIGHT, '01T19:59')).toEqual({
    kind: 'closed',
    opensAt: getClubTime('01T20:00'),
  });
});

test.each(['01T20:00', '02T03:59'])('overnight hours are open at %s', dayAndTime => {
  expect(getStatusAt(FRIDAY_NIGHT, dayAndTime)).toEqual({
    kind: 'open',
    closesAt: getClubTime('02T04:00'),
  });
});

test('the next opening can be a week away', () => {
  const hours = {fri: {open: '10:00', close: '18:00'}};
  expect(getStatusAt(hours, '01T18:00')).toEqual({
    kind: 'closed',
    opensAt: getClubTime('08T10:00'),
  });
});

test('adjacent days form one period', () => {
  expect(getStatusAt({fri: ALL_DAY, sat: ALL_DAY}, '01T12:00')).toEqual({
    kind: 'open',
    closesAt: getClubTime('03T00:00'),
  });
});

test('a club that never closes has no closing time', () => {
  const hours = Object.fromEntries(WEEKDAYS.map(weekday => [weekday, ALL_DAY]));
  expect(getStatusAt(hours, '01T23:59')).toEqual({kind: 'alwaysOpen'});
});

test('a club without hours has no status', () => {
  expect(getStatusAt({}, '01T12:00')).toEqual({kind: 'unknown'});
});
