import {randomUUID} from 'node:crypto';
import {accountRoutes, MAX_CASH_TABLES} from '@feltside/contract';
import {expect} from 'vitest';
import {waitForEvent} from '../../../test/support/connectSocket';
import {test} from '../../../test/support/serverTest';
import {connectMember, fetchBalance, startHeadsUpHand} from '../../../test/support/tableScenarios';
import {saveMembership} from '../clubs/memberships';
import {runTransaction} from '../context';
import {moveChips} from '../wallets/ledger';
import {releaseUserSeats} from './userSeats';

async function setUpEmptyTable(server, memberOptions = {}) {
  const club = await server.createClub();
  const {id: tableId} = await server.createTable(club);
  return {club, tableId, ana: await connectMember(server, club, memberOptions)};
}

function removeMember(server, clubId, userId) {
  return runTransaction(server.context, async transaction => {
    await saveMembership(transaction, {clubId, userId, role: 'player', status: 'removed'});
    await releaseUserSeats(transaction, {clubId, userId});
  });
}

test('a buy-in above the balance takes no seat', async ({server}) => {
  const {tableId, ana} = await setUpEmptyTable(server, {chips: 399});

  await expect(ana.player.sit(tableId, 400)).rejects.toMatchObject({code: 'insufficient_chips'});

  await ana.player.watch(tableId);
  expect(ana.player.views.get(tableId).seats[0]).toBeNull();
});

test.for(['requested', 'rejected', 'removed'])(
  'a %s member can neither sit nor watch',
  async (status, {server}) => {
    const {tableId, ana} = await setUpEmptyTable(server, {status});

    await expect(ana.player.sit(tableId, 400)).rejects.toMatchObject({code: 'membership_required'});
    await expect(ana.player.watch(tableId)).rejects.toMatchObject({code: 'membership_required'});
  },
);

test('a repeated buy-in does nothing, even after leaving', async ({server}) => {
  const {tableId, ana} = await setUpEmptyTable(server);
  const requestId = randomUUID();
  await ana.player.sit(tableId, 400, {requestId});
  await ana.player.leave(tableId);

  await ana.player.sit(tableId, 400, {requestId});

  expect(ana.player.views.get(tableId).me).toBeNull();
  expect(await fetchBalance(ana)).toBe(1000);
});

test('one requestId cannot buy in at two tables', async ({server}) => {
  const {club, tableId, ana} = await setUpEmptyTable(server);
  const otherTable = await server.createTable(club);
  const requestId = randomUUID();

  const results = await Promise.allSettled(
    [tableId, otherTable.id].map(id => ana.player.sit(id, 400, {requestId})),
  );

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['request_id_reused']);
  expect(await fetchBalance(ana)).toBe(600);
});

test('simultaneous buy-ins stop at the cash table limit', async ({server}) => {
  const {club, ana} = await setUpEmptyTable(server, {chips: 5000});
  const tables = await Promise.all(
    Array.from({length: MAX_CASH_TABLES + 1}, () => server.createTable(club)),
  );

  const results = await Promise.allSettled(tables.map(table => ana.player.sit(table.id, 200)));

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['cash_table_limit']);
  expect(await fetchBalance(ana)).toBe(5000 - MAX_CASH_TABLES * 200);
});

test('a seat taken on one device appears on another', async ({server}) => {
  const {tableId, ana} = await setUpEmptyTable(server);
  const secondDevice = await server.connectPlayer(ana);

  await ana.player.sit(tableId, 400, {seatIndex: 3});

  expect((await secondDevice.waitForView(tableId)).me.seatIndex).toBe(3);
});

test('a new connection gets every seat, the most recent first', async ({server}) => {
  const {club, tableId, ana} = await setUpEmptyTable(server);
  const laterTable = await server.createTable(club);
  await ana.player.sit(tableId, 200);
  await server.advanceClock(1000);
  await ana.player.sit(laterTable.id, 200);

  const secondDevice = await server.connectPlayer(ana);

  expect([...secondDevice.views.keys()]).toEqual([laterTable.id, tableId]);
});

test('a watcher gets no updates after unwatching', async ({server}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  const {player: watcher} = await connectMember(server, club);
  await watcher.watch(tableId);
  await watcher.sendIntent({type: 'unwatch', tableId});
  const messages = watcher.recordMessages();

  await ana.player.play(tableId, 'call');
  await watcher.flushMessages();

  expect(messages).toEqual([]);
});

test('chips added during a hand are debited when it is over', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);
  await ana.player.sendIntent({type: 'addChips', tableId, amount: 300, requestId: randomUUID()});
  expect(await fetchBalance(ana)).toBe(600);

  await server.advanceTableUntil(tableId, table => table.hand.number === 2);

  expect(await fetchBalance(ana)).toBe(300);
  expect(ana.player.views.get(tableId).seats[0]).toMatchObject({stack: 685, bet: 10});
});

test('a top-up that the wallet no longer covers is cancelled, and play goes on', async ({
  server,
}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  await ana.player.sendIntent({type: 'addChips', tableId, amount: 300, requestId: randomUUID()});
  await runTransaction(server.context, transaction =>
    moveChips(transaction, {clubId: club.id, userId: ana.id, kind: 'debit', amount: 500}),
  );
  const notification = waitForEvent(ana.player.socket, 'notification:created');

  await server.advanceTableUntil(tableId, table => table.hand.number === 2);

  expect((await notification).payload.type).toBe('top_up_cancelled');
  expect(await fetchBalance(ana)).toBe(100);
  expect(ana.player.views.get(tableId).seats[0]).toMatchObject({stack: 385, bet: 10});
});

test('a top-up above the balance is refused at once', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);

  await expect(
    ana.player.sendIntent({type: 'addChips', tableId, amount: 601, requestId: randomUUID()}),
  ).rejects.toMatchObject({code: 'insufficient_chips'});
});

test('a repeated rebuy is debited once', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 400);
  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => table.seats[1].state === 'rebuy_window');
  const intent = {type: 'rebuy', tableId, amount: 250, requestId: randomUUID()};

  await Promise.all([ben.player.sendIntent(intent), ben.player.sendIntent(intent)]);

  expect(await fetchBalance(ben)).toBe(350);
  expect(ben.player.views.get(tableId).seats[1]).toMatchObject({state: 'active', stack: 250});
});

test('30 minutes of sitting out returns the stack and tells the player', async ({server}) => {
  const {tableId, ana} = await setUpEmptyTable(server);
  await ana.player.sit(tableId, 400);
  await ana.player.sendIntent({type: 'setSitOutNextHand', tableId, isEnabled: true});
  const notification = waitForEvent(ana.player.socket, 'notification:created');

  await server.advanceClock(30 * 60_000);

  expect((await notification).payload).toMatchObject({
    type: 'seat_released',
    values: {amount: 400},
  });
  expect(await fetchBalance(ana)).toBe(1000);
});

test('a removed member is evicted at once and cashed out after the hand', async ({server}) => {
  const {club, tableId, ana, ben} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 400);
  const eviction = waitForEvent(ana.player.socket, 'table:evicted');

  await removeMember(server, club.id, ana.id);
  await eviction;
  const messages = ana.player.recordMessages();
  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => !table.seats[0]);
  await ana.player.flushMessages();

  expect(messages.filter(([eventName]) => eventName.startsWith('table:'))).toEqual([]);
  await saveMembership(server.context, {
    clubId: club.id,
    userId: ana.id,
    role: 'player',
    status: 'active',
  });
  expect(await fetchBalance(ana)).toBe(1400);
});

test('a new display name reaches the seat', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);

  await ana.call(accountRoutes.saveProfile, {
    body: {...ana.profile, isAdult: true, displayName: 'Anita'},
  });

  await ben.player.flushMessages();
  expect(ben.player.views.get(tableId).seats[0].name).toBe('Anita');
});
