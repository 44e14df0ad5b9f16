import {randomUUID} from 'node:crypto';
import {tableRoutes} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {fetchBalance, startHeadsUpHand} from '../../../test/support/tableScenarios';
import {events} from '../events/schema';

const OMAHA_TABLE = {
  name: 'Omaha Night',
  game: 'omaha6',
  smallBlind: 10,
  bigBlind: 20,
  maxSeats: 7,
};

async function loadEvent(server, eventId) {
  const [event] = await server.context.database.select().from(events).where(eq(events.id, eventId));
  return event;
}

test('an opened table is listed as an online cash event', async ({server}) => {
  const club = await server.createClub();

  const table = await club.manager.call(tableRoutes.open, {
    params: {clubId: club.id, tableId: randomUUID()},
    body: OMAHA_TABLE,
  });

  expect(table).toMatchObject({...OMAHA_TABLE, turnSeconds: 20, club: {name: 'River Room'}});
  expect(await loadEvent(server, table.eventId)).toMatchObject({
    type: 'cash',
    mode: 'online',
    status: 'running',
    buyIn: 400,
    seatsTotal: 7,
  });
});

test('a repeated request opens one table', async ({server}) => {
  const {id: clubId, manager} = await server.createClub();
  const request = {params: {clubId, tableId: randomUUID()}, body: OMAHA_TABLE};

  await Promise.all([
    manager.call(tableRoutes.open, request),
    manager.call(tableRoutes.open, request),
  ]);

  expect(await manager.call(tableRoutes.list)).toMatchObject([{id: request.params.tableId}]);
});

test("the id of another club's table is refused", async ({server}) => {
  const {id: tableId} = await server.createTable(await server.createClub({isPrivate: true}));
  const {id: clubId, manager} = await server.createClub();

  await expect(
    manager.call(tableRoutes.open, {params: {clubId, tableId}, body: OMAHA_TABLE}),
  ).rejects.toMatchObject({issues: [{path: 'tableId'}]});
});

test.for([
  [{maxSeats: 8}, {path: 'maxSeats', message: 'too_many_seats_for_game'}],
  [{bigBlind: 5}, {path: 'bigBlind', message: 'big_blind_below_small_blind'}],
  [{ante: 21}, {path: 'ante', message: 'ante_above_big_blind'}],
])('opening a table with %j names the field', async ([overrides, issue], {server}) => {
  const club = await server.createClub();

  await expect(
    club.manager.call(tableRoutes.open, {
      params: {clubId: club.id, tableId: randomUUID()},
      body: {...OMAHA_TABLE, ...overrides},
    }),
  ).rejects.toMatchObject({issues: [issue]});
});

test('only a manager opens or closes a table', async ({server}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  const refusal = {code: 'manager_required'};

  await expect(
    ana.call(tableRoutes.open, {
      params: {clubId: club.id, tableId: randomUUID()},
      body: OMAHA_TABLE,
    }),
  ).rejects.toMatchObject(refusal);
  await expect(ana.call(tableRoutes.close, {params: {tableId}})).rejects.toMatchObject(refusal);
});

test("the list holds only the user's clubs, with the seats taken", async ({server}) => {
  await server.createTable(await server.createClub());
  const {tableId, ana} = await startHeadsUpHand(server);

  expect(await ana.call(tableRoutes.list)).toMatchObject([{id: tableId, seatsTaken: 2}]);
  expect((await loadEvent(server, tableId)).seatsTaken).toBe(2);
});

test("a private club's tables are hidden from non-members", async ({server}) => {
  const club = await server.createClub({isPrivate: true});
  const table = await server.createTable(club);
  const stranger = await server.createUser();
  const refusal = {code: 'membership_required'};

  await expect(
    stranger.call(tableRoutes.listByClub, {params: {clubId: club.id}}),
  ).rejects.toMatchObject(refusal);
  await expect(stranger.call(tableRoutes.get, {params: {tableId: table.id}})).rejects.toMatchObject(
    refusal,
  );
});

test('closing a table finishes the hand, then cashes everyone out', async ({server}) => {
  const {club, tableId, ana, ben} = await startHeadsUpHand(server);

  await club.manager.call(tableRoutes.close, {params: {tableId}});
  await ana.player.play(tableId, 30);
  await ben.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => table.status === 'closed');

  expect([await fetchBalance(ana), await fetchBalance(ben)]).toEqual([1010, 990]);
  expect(await ana.call(tableRoutes.list)).toEqual([]);
  expect(await loadEvent(server, tableId)).toMatchObject({status: 'finished', seatsTaken: 0});
});
