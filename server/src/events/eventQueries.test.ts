import {eventRoutes, PAGE_SIZE, tableRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {DAY_MS, getDate} from '../clock';
import {eventDays} from './schema';

// The tests share a database, so each uses its own country.

async function listEventNames(user, query) {
  const {items} = await user.call(eventRoutes.list, {query});
  return items.map(event => event.name);
}

test('an event must pass every filter', async ({server}) => {
  const club = await server.createClub({country: 'ES'});
  const filters = {type: 'tournament', game: 'omaha5', mode: 'live'};
  await server.createEvent(club, {...filters, name: 'Match'});
  for (const difference of [{type: 'cash'}, {game: 'omaha6'}, {mode: 'online'}]) {
    await server.createEvent(club, {...filters, ...difference});
  }
  await server.createEvent(await server.createClub({country: 'PT'}), filters);
  expect(await listEventNames(club.manager, {...filters, country: 'es'})).toEqual(['Match']);
});

test('finished and cancelled events are not listed', async ({server}) => {
  const club = await server.createClub({country: 'FR'});
  for (const status of ['registering', 'finished', 'cancelled']) {
    await server.createEvent(club, {name: status, status});
  }
  expect(await listEventNames(club.manager, {country: 'FR'})).toEqual(['registering']);
});

test('pages run by start time and have each event once', async ({server}) => {
  const club = await server.createClub({country: 'IT'});
  for (let index = 0; index < PAGE_SIZE + 5; index++) {
    await server.createEvent(club, {startAt: getDate(server.clock, (3 - (index % 3)) * DAY_MS)});
  }
  const first = await club.manager.call(eventRoutes.list, {query: {country: 'IT'}});
  const second = await club.manager.call(eventRoutes.list, {
    query: {country: 'IT', cursor: first.nextCursor},
  });
  const sortKeys = [...first.items, ...second.items].map(event => event.startAt + event.id);
  expect(sortKeys).toHaveLength(PAGE_SIZE + 5);
  expect(sortKeys).toEqual([...new Set(sortKeys)].sort());
});

test("an open table is listed as an event, but not in its club's schedule", async ({server}) => {
  const club = await server.createClub({country: 'DE'});
  await server.createTable(club, {name: 'Main Game'});
  const schedule = await club.manager.call(eventRoutes.listByClub, {params: {clubId: club.id}});
  expect(await listEventNames(club.manager, {country: 'DE'})).toEqual(['Main Game']);
  expect(schedule.items).toEqual([]);
});

test("a member sees a private club's events", async ({server}) => {
  const club = await server.createClub({country: 'NL', isPrivate: true});
  await server.createEvent(club, {name: 'Members Night'});
  expect(await listEventNames(await server.createMember(club), {country: 'NL'})).toEqual([
    'Members Night',
  ]);
});

test.for([null, 'requested', 'rejected', 'removed'])(
  "a user with the membership %s gets none of a private club's events or tables",
  async (status, {server}) => {
    const club = await server.createClub({country: 'BE', isPrivate: true});
    const params = {clubId: club.id, eventId: (await server.createEvent(club)).id};
    await server.createTable(club);
    const user = await (status ? server.createMember(club, {status}) : server.createUser());

    expect(await listEventNames(user, {country: 'BE'})).toEqual([]);
    expect((await user.call(eventRoutes.listByClub, {params})).items).toEqual([]);
    for (const route of [eventRoutes.get, tableRoutes.listByClub]) {
      await expect(user.call(route, {params})).rejects.toMatchObject({code: 'membership_required'});
    }
  },
);

test("each day of an event has the club's offset on that day", async ({server}) => {
  const club = await server.createClub({country: 'AD', timeZone: 'Europe/Madrid'});
  const {id: eventId} = await server.createEvent(club);
  await server.context.database.insert(eventDays).values([
    {eventId, dayIndex: 1, label: 'Final Table', startAt: new Date('2035-03-25T18:00Z')},
    {eventId, dayIndex: 0, label: 'Day 1', startAt: new Date('2035-03-24T19:00Z')},
  ]);
  const {days} = await club.manager.call(eventRoutes.get, {params: {eventId}});
  expect(days).toMatchObject([
    {label: 'Day 1', utcOffsetMinutes: 60},
    {label: 'Final Table', utcOffsetMinutes: 120},
  ]);
});
