import {clubDirectoryRoutes, clubProfileRoutes, walletRoutes} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {expect} from 'vitest';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';
import {findMembership} from '../clubs/memberships';
import {chipRequests} from '../wallets/schema';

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
