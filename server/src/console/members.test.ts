import {randomUUID} from 'node:crypto';
import {
  accountRoutes,
  bookingRoutes,
  joinRoutes,
  memberRoutes,
  PAGE_SIZE,
  tableRoutes,
  walletRoutes,
} from '@feltside/contract';
import {expect} from 'vitest';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {test} from '../../../test/support/serverTest';
import {connectMember} from '../../../test/support/tableScenarios';

async function createClubWithMember(server, memberValues = {}) {
  const club = await server.createClub();
  const member = await server.createMember(club, memberValues);
  return {club, manager: club.manager, member, params: {clubId: club.id, userId: member.id}};
}

test.for([
  ['  TOMAS ', ['Tomás']],
  ['жен', ['Женя']],
  ['%', []],
])('the search "%s" finds %j', async ([search, expectedNames], {server}) => {
  const {club, manager, params} = await createClubWithMember(server, {displayName: 'Tomás'});
  await server.createMember(club, {displayName: 'Женя'});
  const {items} = await manager.call(memberRoutes.list, {params, query: {search}});
  expect(items.map(member => member.displayName)).toEqual(expectedNames);
});

test('the pages of members with one name hold each member once', async ({server}) => {
  const {club, manager, params} = await createClubWithMember(server);
  await Promise.all(Array.from({length: PAGE_SIZE}, () => server.createMember(club)));
  const fetchPage = cursor => manager.call(memberRoutes.list, {params, query: {cursor}});
  const firstPage = await fetchPage(undefined);
  const secondPage = await fetchPage(firstPage.nextCursor);
  expect(secondPage.items.map(member => member.displayName)).toEqual(['Alex', 'Marta']);
  expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
});

test('a retried credit is made once', async ({server}) => {
  const {manager, member, params} = await createClubWithMember(server);
  const body = {kind: 'credit', amount: 500, note: 'Welcome', requestId: randomUUID()};
  const creditWallet = () => manager.call(memberRoutes.adjustWallet, {params, body});
  await Promise.all([creditWallet(), creditWallet()]);
  const {items} = await member.call(walletRoutes.listEntries, {params, query: {}});
  expect(items).toMatchObject([{amount: 500, balanceAfter: 500, note: 'Welcome'}]);
});

test('simultaneous debits cannot take a wallet below zero', async ({server}) => {
  const {manager, member, params} = await createClubWithMember(server, {chips: 500});
  const debitWallet = () =>
    manager.call(memberRoutes.adjustWallet, {
      params,
      body: {kind: 'debit', amount: 300, note: 'Correction', requestId: randomUUID()},
    });
  const results = await Promise.allSettled([debitWallet(), debitWallet()]);
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['insufficient_chips']);
  expect(await member.call(walletRoutes.list)).toMatchObject([{balance: 200}]);
});

test('a removed member needs approval to return to a public club', async ({server}) => {
  const {manager, member, params} = await createClubWithMember(server);
  await manager.call(memberRoutes.remove, {params});
  await member.call(memberRoutes.leave, {params});
  expect(await member.call(joinRoutes.join, {params, body: {}})).toMatchObject({
    status: 'requested',
  });
});

test('a member who left a public club rejoins at once, with the same balance', async ({server}) => {
  const {member, params} = await createClubWithMember(server, {chips: 500});
  await member.call(memberRoutes.leave, {params});
  expect(await member.call(walletRoutes.list)).toEqual([]);
  await member.call(joinRoutes.join, {params, body: {}});
  expect(await member.call(walletRoutes.list)).toMatchObject([{balance: 500}]);
});

test('removing a member cancels their pending booking', async ({server}) => {
  const {club, manager, createPendingBooking} = await publishEvent(server);
  const {player, getBooking} = await createPendingBooking();
  await manager.call(memberRoutes.remove, {params: {clubId: club.id, userId: player.id}});
  expect(await getBooking()).toMatchObject({status: 'cancelled', event: {seatsTaken: 0}});
});

test("a removed member's cancelled booking no longer shows a private event", async ({server}) => {
  const {club, manager, createPendingBooking} = await publishEvent(server, {}, {isPrivate: true});
  const {player} = await createPendingBooking();
  await manager.call(memberRoutes.remove, {params: {clubId: club.id, userId: player.id}});
  expect((await player.call(bookingRoutes.list, {query: {period: 'past'}})).items).toEqual([]);
});

test('a removed member still sees a paid booking at a private club', async ({server}) => {
  const {club, manager, createPaidBooking} = await publishEvent(server, {}, {isPrivate: true});
  const {player, getBooking} = await createPaidBooking();
  await manager.call(memberRoutes.remove, {params: {clubId: club.id, userId: player.id}});
  expect(await getBooking()).toMatchObject({status: 'paid'});
});

test.for([['leave'], ['remove'], ['setRole', {role: 'player'}]])(
  '%s is refused for the last manager',
  async ([routeName, body], {server}) => {
    const {id: clubId, manager} = await server.createClub();
    await expect(
      manager.call(memberRoutes[routeName], {params: {clubId, userId: manager.id}, body}),
    ).rejects.toMatchObject({code: 'last_manager'});
  },
);

test('a manager can leave after handing over', async ({server}) => {
  const {manager, member, params} = await createClubWithMember(server);
  await manager.call(memberRoutes.setRole, {params, body: {role: 'manager'}});
  await manager.call(memberRoutes.leave, {params});
  const {items} = await member.call(memberRoutes.list, {params, query: {}});
  expect(items).toMatchObject([{id: member.id, role: 'manager'}]);
});

test('of two managers leaving at once, one stays', async ({server}) => {
  const {manager, member, params} = await createClubWithMember(server, {role: 'manager'});
  const results = await Promise.allSettled(
    [manager, member].map(user => user.call(memberRoutes.leave, {params})),
  );
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['last_manager']);
});

test('removing a member by an upper-case id frees their seat', async ({server}) => {
  const club = await server.createClub();
  const {id: tableId} = await server.createTable(club);
  const member = await connectMember(server, club);
  await member.player.sit(tableId, 400);
  await club.manager.call(memberRoutes.remove, {
    params: {clubId: club.id.toUpperCase(), userId: member.id.toUpperCase()},
  });
  const table = await club.manager.call(tableRoutes.get, {params: {tableId}});
  expect(table.seatsTaken).toBe(0);
});

test('the next page opens after the last listed member deletes their account', async ({server}) => {
  const club = await server.createClub();
  const members = await Promise.all(
    Array.from({length: PAGE_SIZE}, () => server.createMember(club)),
  );
  const fetchPage = cursor =>
    club.manager.call(memberRoutes.list, {params: {clubId: club.id}, query: {cursor}});
  const {items, nextCursor} = await fetchPage(undefined);
  await members.find(({id}) => id === items.at(-1).id).call(accountRoutes.deleteUser);
  expect((await fetchPage(nextCursor)).items).toMatchObject([{displayName: 'Marta'}]);
});

test('a renamed member is sorted by the new name', async ({server}) => {
  const {manager, member, params} = await createClubWithMember(server, {displayName: 'Zoe'});
  await member.call(accountRoutes.saveProfile, {
    body: {...member.profile, displayName: 'Łukasz', isAdult: true},
  });
  const {items} = await manager.call(memberRoutes.list, {params, query: {}});
  expect(items.map(({displayName}) => displayName)).toEqual(['Łukasz', 'Marta']);
});
