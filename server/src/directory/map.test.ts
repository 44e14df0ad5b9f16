import {clubDirectoryRoutes, PAGE_SIZE} from '@feltside/contract';
import {expect} from 'vitest';
import {seedClub} from '../../../dev/server/seed/factories';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {test} from '../../../test/support/serverTest';
import {DAY_MS, getDate, HOUR_MS} from '../clock';
import {MAX_LISTED_CLUBS} from './mapArea';

// The tests share a database, so each uses its own part of the world.

const WEEK_MS = 7 * DAY_MS;
const FRIDAY_MIDNIGHT_IN_TOKYO = Date.parse('2021-01-01T00:00+09:00');

function getBoundsAround({latitude, longitude}) {
  return {west: longitude - 1, south: latitude - 1, east: longitude + 1, north: latitude + 1};
}

async function listClubNames(user, query) {
  const {clubs} = await user.call(clubDirectoryRoutes.getArea, {query});
  return clubs.map(club => club.name).sort();
}

async function getActivity(user, club) {
  const {clubs} = await user.call(clubDirectoryRoutes.getArea, {query: getBoundsAround(club)});
  return clubs.find(({id}) => id === club.id).activity;
}

/** Advances the clock to `hours` after the start of a Friday in Tokyo. */
function advanceToFriday({clock}, hours) {
  clock.advance(WEEK_MS - ((clock.now() - FRIDAY_MIDNIGHT_IN_TOKYO) % WEEK_MS) + hours * HOUR_MS);
}

test('an area has the open clubs inside its bounds', async ({server}) => {
  const club = await server.createClub({name: 'Inside', latitude: 10, longitude: 10});
  await server.createClub({name: 'Outside', latitude: 10, longitude: 12});
  await server.createClub({name: 'Closed', latitude: 10, longitude: 10, closedAt: new Date()});
  expect(await listClubNames(club.manager, getBoundsAround(club))).toEqual(['Inside']);
});

test('an area can cross the 180th meridian', async ({server}) => {
  const {manager} = await server.createClub({name: 'Suva', latitude: -18, longitude: 178.4});
  await server.createClub({name: 'Lakeba', latitude: -18, longitude: -178.8});
  await server.createClub({name: 'Harare', latitude: -18, longitude: 31});
  const bounds = {west: 177, south: -19, east: -177, north: -17};
  expect(await listClubNames(manager, bounds)).toEqual(['Lakeba', 'Suva']);
});

test('a crowded area lists or counts every club', async ({server}) => {
  const {manager} = await server.createClub({name: 'Remote', latitude: 59.2, longitude: 59.2});
  for (let index = 0; index < MAX_LISTED_CLUBS; index++) {
    await seedClub(server.context, manager.id, {latitude: 60 + index / 1000, longitude: 60});
  }
  const query = getBoundsAround({latitude: 60, longitude: 60});
  const {clubs, groups} = await manager.call(clubDirectoryRoutes.getArea, {query});
  expect(clubs.map(club => club.name)).toEqual(['Remote']);
  expect(groups.reduce((sum, group) => sum + group.clubCount, 0)).toBe(MAX_LISTED_CLUBS);
});

test.for([
  ['  CORACAO ', true],
  ['sao paulo, tabapuã', true],
  ['coração madrid', false],
  ['%', false],
])('the search "%s" matches: %s', async ([search, isMatch], {server}) => {
  const club = await server.createClub({
    name: 'Coração de Ouros',
    address: 'Rua Tabapuã 900, São Paulo',
    latitude: -23,
    longitude: -46,
  });
  const names = await listClubNames(club.manager, {...getBoundsAround(club), search});
  expect(names.includes(club.name)).toBe(isMatch);
});

test.for([
  ['20:00', '04:00', 2, false],
  ['20:00', '04:00', 20, true],
  ['20:00', '04:00', 27.5, true],
  ['20:00', '04:00', 28, false],
  ['10:00', '18:00', 17.5, true],
  ['10:00', '18:00', 18, false],
  ['10:00', '18:00', 26, false],
  ['00:00', '00:00', 23.5, true],
])(
  'Friday hours of %s to %s, %s hours into Friday, are open: %s',
  async ([open, close, hours, isOpen], {server, task}) => {
    const club = await server.createClub({
      name: task.name,
      hours: {fri: {open, close}},
      timeZone: 'Asia/Tokyo',
      latitude: 35,
      longitude: 139,
    });
    advanceToFriday(server, hours);
    const names = await listClubNames(club.manager, {...getBoundsAround(club), open: 'now'});
    expect(names.includes(club.name)).toBe(isOpen);
  },
);

test.for([
  ['running', -1, 'now'],
  ['registering', 15, 'today'],
  ['registering', 17, null],
  ['cancelled', 1, null],
])(
  'at 08:00 club time, a %s event in %s hours marks the pin: %s',
  async ([status, hours, activity], {server}) => {
    advanceToFriday(server, 8);
    const club = await server.createClub({timeZone: 'Asia/Tokyo', latitude: 43, longitude: 141});
    await server.createEvent(club, {status, startAt: getDate(server.clock, hours * HOUR_MS)});
    expect(await getActivity(club.manager, club)).toBe(activity);
  },
);

test.for([
  [3, 'now'],
  [24, null],
  [48, 'today'],
  [51, 'now'],
])(
  'with days starting 2 and 50 hours after 08:00, the pin after %s hours is marked: %s',
  async ([elapsedHours, activity], {server}) => {
    advanceToFriday(server, 8);
    const days = [
      {label: 'Day 1', startAt: getDate(server.clock, 2 * HOUR_MS)},
      {label: 'Final Table', startAt: getDate(server.clock, 50 * HOUR_MS)},
    ];
    const clubValues = {timeZone: 'Asia/Tokyo', latitude: 33, longitude: 130};
    const {club} = await publishEvent(server, {days}, clubValues);
    await server.advanceClock(elapsedHours * HOUR_MS);
    expect(await getActivity(club.manager, club)).toBe(activity);
  },
);

test("a private club's pin shows a game to its members only", async ({server}) => {
  const club = await server.createClub({isPrivate: true});
  await server.createTable(club);
  expect(await getActivity(await server.createMember(club), club)).toBe('now');
  expect(
    await getActivity(await server.createMember(club, {status: 'requested'}), club),
  ).toBeNull();
});

test('nearest clubs are ordered by distance on the globe', async ({server}) => {
  const {manager} = await server.createClub({name: 'North', latitude: 71, longitude: 179.5});
  await server.createClub({name: 'East', latitude: 70, longitude: -178.5});
  const {items} = await manager.call(clubDirectoryRoutes.listNearest, {
    query: {latitude: 70, longitude: 179.5},
  });
  expect(items.slice(0, 2).map(club => club.name)).toEqual(['East', 'North']);
});

test.for([
  {name: 'Meridian', origin: [-40, 179.9], nearest: [-40, -179.9], crowd: [-40, 179]},
  {name: 'Arctic', origin: [80, 40], nearest: [80, 44], crowd: [81, 40]},
  {name: 'Pole', origin: [-89.5, 0], nearest: [-89.5, 170], crowd: [-88, 0]},
])('$name: the nearest club precedes a page of clubs fewer degrees away', async (row, {server}) => {
  const user = await server.createUser();
  const toCoordinates = ([latitude, longitude]) => ({latitude, longitude});
  for (const point of [row.nearest, ...Array(PAGE_SIZE + 1).fill(row.crowd)]) {
    await seedClub(server.context, user.id, {name: row.name, ...toCoordinates(point)});
  }
  const {items} = await user.call(clubDirectoryRoutes.listNearest, {
    query: {...toCoordinates(row.origin), search: row.name},
  });
  expect(items[0].coordinates).toEqual(toCoordinates(row.nearest));
});

test('pages of nearest clubs at one address have each club once', async ({server}) => {
  const user = await server.createUser();
  for (let index = 0; index < PAGE_SIZE + 2; index++) {
    await seedClub(server.context, user.id, {name: 'Tower', latitude: 1, longitude: 103});
  }
  const query = {latitude: 2, longitude: 104, search: 'tower'};
  const first = await user.call(clubDirectoryRoutes.listNearest, {query});
  const second = await user.call(clubDirectoryRoutes.listNearest, {
    query: {...query, cursor: first.nextCursor},
  });
  expect(second.items).toHaveLength(2);
  expect(new Set([...first.items, ...second.items].map(club => club.id)).size).toBe(PAGE_SIZE + 2);
});

test('a club without an address is not found by a search', async ({server}) => {
  const {manager} = await server.createClub({
    name: 'Kitchen',
    address: null,
    latitude: null,
    longitude: null,
  });
  const query = {latitude: 0, longitude: 0, search: 'kitchen'};
  expect((await manager.call(clubDirectoryRoutes.listNearest, {query})).items).toEqual([]);
});

test.for([{north: 91}, {west: 'west'}, {search: '\0'}, {open: 'later'}])(
  'the area query %o is refused',
  async (values, {server}) => {
    const query = {...getBoundsAround({latitude: 0, longitude: 0}), ...values};
    await expect(listClubNames(await server.createUser(), query)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  },
);
