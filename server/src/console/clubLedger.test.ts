import {randomUUID} from 'node:crypto';
import {
  clubLedgerRoutes,
  clubProfileRoutes,
  memberRoutes,
  tournamentRoutes,
} from '@feltside/contract';
import {expect, onTestFinished} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';
import {
  advanceToNextHand,
  playAllIn,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {openDatabase} from '../database/connection';
import {getChipTotals} from './clubLedger';

function fetchTotals(club) {
  return club.manager.call(clubLedgerRoutes.getTotals, {params: {clubId: club.id}});
}

test('the totals add up during a hand and after its result', async ({server}) => {
  const {club, tableId, ana, ben} = await startHeadsUpHand(server);
  const expected = {issued: 2000, inWallets: 1200, onTables: 800, inPrizePools: 0};
  await ana.player.play(tableId, 30);
  expect(await fetchTotals(club)).toEqual(expected);
  await ben.player.play(tableId, 'fold');
  expect(await fetchTotals(club)).toEqual(expected);
});

test("a removed member's stack returns to the wallets", async ({server}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  await club.manager.call(memberRoutes.remove, {params: {clubId: club.id, userId: ana.id}});
  await server.advanceTableUntil(tableId, table => !table.hand);
  expect(await fetchTotals(club)).toMatchObject({issued: 2000, inWallets: 1595, onTables: 405});
});

test('a buy-in is in a prize pool until its entrant leaves the club', async ({server}) => {
  const club = await server.createClub();
  const member = await server.createMember(club, {chips: 500});
  const event = await server.createEvent(club, {mode: 'online', buyIn: 100});
  await member.call(tournamentRoutes.register, {params: {eventId: event.id}, body: {buyIn: 100}});
  expect(await fetchTotals(club)).toMatchObject({issued: 500, inWallets: 400, inPrizePools: 100});
  await member.call(memberRoutes.leave, {params: {clubId: club.id}});
  expect(await fetchTotals(club)).toMatchObject({issued: 500, inWallets: 500, inPrizePools: 0});
});

test('a member who is removed during a tournament is still paid its prize', async ({server}) => {
  const {club, entrants, tables} = await startTournament(server, 2);
  await playAllIn(server, tables[0], entrants[0], [entrants[1]]);
  await club.manager.call(memberRoutes.remove, {params: {clubId: club.id, userId: entrants[0].id}});
  await advanceToNextHand(server, tables[0]);
  expect(await getChipTotals(server.context, club.id)).toMatchObject({
    issued: 2000,
    inWallets: 2000,
  });
});

test("closing a club during a tournament's last hand returns each buy-in once", async ({
  server,
}) => {
  const {club, entrants, tables} = await startTournament(server, 2);
  await playAllIn(server, tables[0], entrants[0], [entrants[1]]);
  await club.manager.call(clubProfileRoutes.close, {params: {clubId: club.id}});
  await server.advanceTableUntil(tables[0].id, table => table.status === 'closed');
  expect(await getChipTotals(server.context, club.id)).toMatchObject({
    issued: 2000,
    inWallets: 2000,
  });
});

test('an adjustment is listed with its player, manager and note', async ({server}) => {
  const club = await server.createClub();
  const member = await server.createMember(club, {chips: 500});
  const params = {clubId: club.id, userId: member.id};
  const body = {kind: 'debit', amount: 200, note: 'Correction', requestId: randomUUID()};
  await club.manager.call(memberRoutes.adjustWallet, {params, body});
  const {items} = await club.manager.call(clubLedgerRoutes.listEntries, {params, query: {}});
  expect(items[0]).toMatchObject({
    amount: -200,
    note: 'Correction',
    player: {displayName: 'Alex'},
    actorName: 'Marta',
  });
});

test('a connection that is lost while counting frees its slot in the pool', async ({server}) => {
  const club = await server.createClub();
  const {database, pool} = openDatabase(server.context.settings, server.context.logger);
  onTestFinished(() => pool.end());
  pool.once('acquire', client => client.end());
  const context = {...server.context, database, driver: pool};
  await expect(getChipTotals(context, club.id)).rejects.toThrow('begin');
  expect(pool.totalCount).toBe(0);
});
