import {randomUUID} from 'node:crypto';
import {
  clubDirectoryRoutes,
  clubProfileRoutes,
  tableRoutes,
  walletRoutes,
} from '@feltside/contract';
import {eq, sql} from 'drizzle-orm';
import {expect} from 'vitest';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {joinClub} from '../../../test/support/inviteScenarios';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';
import {runAsManager} from '../clubs/lockClub';
import {findMembership} from '../clubs/memberships';
import {chipRequests} from '../wallets/schema';
import {closeClub} from './closeClub';

/** Commits the closing only once the request has been answered or is waiting for a lock. */
async function sendWhileClosing({context}, club, sendRequest) {
  const countBlockedQueries = () =>
    context.database.$count(
      sql`pg_stat_activity`,
      sql`datname = current_database() AND wait_event_type = 'Lock'`,
    );
  let isAnswered = false;
  let results;
  await runAsManager(context, {clubId: club.id, managerId: club.manager.id}, async transaction => {
    await closeClub(transaction, club, club.manager.id);
    results = Promise.allSettled([sendRequest()]).finally(() => (isAnswered = true));
    await expect.poll(() => isAnswered || countBlockedQueries(), {timeout: 5000}).toBeTruthy();
  });
  return (await results)[0];
}

test('a closed club is not found', async ({server}) => {
  const {id: clubId, manager} = await server.createClub();
  await manager.call(clubProfileRoutes.close, {params: {clubId}});
  await expect(manager.call(clubDirectoryRoutes.get, {params: {clubId}})).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('seated players finish the hand and cash out', async ({server}) => {
  const {club, tableId, ana, ben} = await startHeadsUpHand(server);
  const params = {clubId: club.id};
  await club.manager.call(clubProfileRoutes.close, {params});
  await ana.player.play(tableId, 30);
  await ben.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => table.status === 'closed');
  const {items} = await ana.call(walletRoutes.listEntries, {params, query: {}});
  expect(items[0]).toMatchObject({kind: 'cashout', amount: 410, balanceAfter: 1010});
});

test('a paid booking is cancelled with a refund due', async ({server}) => {
  const {manager, params, createPaidBooking} = await publishEvent(server);
  const {getBooking} = await createPaidBooking();
  await manager.call(clubProfileRoutes.close, {params});
  expect(await getBooking()).toMatchObject({
    status: 'cancelled',
    payment: {status: 'refund_due'},
    event: {status: 'cancelled'},
  });
});

test('open payments, chip requests and join requests are closed', async ({server}) => {
  const {club, manager, params, createOpenPayment} = await publishEvent(server);
  const {player, getBooking} = await createOpenPayment();
  const applicant = await server.createMember(club, {status: 'requested'});
  await player.call(walletRoutes.requestChips, {params, body: {amount: 500}});
  await manager.call(clubProfileRoutes.close, {params});

  const {database} = server.context;
  const [chipRequest] = await database
    .select()
    .from(chipRequests)
    .where(eq(chipRequests.clubId, club.id));
  expect(chipRequest.status).toBe('rejected');
  expect((await getBooking()).payment.status).toBe('rejected');
  expect((await findMembership(server.context, club.id, applicant.id)).status).toBe('removed');
});

test('a user cannot join a club that is closing', async ({server}) => {
  const club = await server.createClub();
  const user = await server.createUser();
  const result = await sendWhileClosing(server, club, () => joinClub(user, club));
  expect(result).toMatchObject({reason: {code: 'not_found'}});
});

test('a manager cannot open a table at a club that is closing', async ({server}) => {
  const club = await server.createClub();
  const result = await sendWhileClosing(server, club, () =>
    club.manager.call(tableRoutes.open, {
      params: {clubId: club.id, tableId: randomUUID()},
      body: {name: 'Late Game', game: 'holdem', smallBlind: 5, bigBlind: 10, maxSeats: 6},
    }),
  );
  expect(result).toMatchObject({reason: {code: 'manager_required'}});
});
