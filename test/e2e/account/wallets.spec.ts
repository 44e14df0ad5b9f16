import {walletRoutes} from '@feltside/contract';
import {seedMember} from '../../../dev/server/seed/factories';
import {runTransaction} from '../../../server/src/context';
import {moveChips} from '../../../server/src/wallets/ledger';
import {startHeadsUpHand} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';

function creditChips(server, club, user, amount, note = null) {
  return runTransaction(server.context, transaction =>
    moveChips(transaction, {clubId: club.id, userId: user.id, kind: 'credit', amount, note}),
  );
}

test('each club has a card whose balance is live', async ({server, openApp}) => {
  const riverRoom = await server.createClub();
  const backRoom = await server.createClub({name: 'The Back Room'});
  const user = await server.createMember(riverRoom, {chips: 1000});
  await seedMember(server.context, backRoom.id, user.id, {chips: 50});
  const page = await openApp({user, path: '/wallets'});
  await expect(page.getByRole('button', {name: /River Room/})).toContainText('1,000');

  await creditChips(server, backRoom, user, 2500);

  await expect(page.getByRole('button', {name: /The Back Room/})).toContainText('2,550');
});

test('the chips on tables follow the play', async ({server, openApp}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const page = await openApp({user: ben, path: '/wallets'});
  await expect(page.getByTestId('wallet-table-chips')).toHaveText('400');

  await ana.player.play(tableId, 'fold');

  await expect(page.getByTestId('wallet-table-chips')).toHaveText('405');
});

test("a buy-in opens its session's hands after leaving the table", async ({server, openApp}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 'fold');
  await ana.player.leave(tableId);
  await server.advanceTableUntil(tableId, table => !table.hand);
  const {items} = await ana.call(walletRoutes.listEntries, {params: {clubId: club.id}, query: {}});
  const buyIn = items.find(entry => entry.kind === 'buyin');
  const page = await openApp({user: ana, path: '/wallets'});
  await page.getByRole('button', {name: /River Room/}).click();

  await page.getByRole('button', {name: `Buy-in −400 ${buyIn.subjectName}`}).click();

  await expect(page).toHaveURL(`/sessions/${buyIn.sessionId}`);
});

test('scrolling loads older activity', async ({server, openApp}) => {
  const club = await server.createClub();
  const user = await server.createMember(club);
  await creditChips(server, club, user, 100, 'Opening chips');
  for (let entryCount = 0; entryCount < 70; entryCount++) {
    await creditChips(server, club, user, 10);
  }
  const page = await openApp({user, path: `/wallets/${club.id}`});
  await page.getByTestId('wallet-entry').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByText('Opening chips')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('a chip request shows its status as the club answers', async ({server, openApp}) => {
  const club = await server.createClub();
  const user = await server.createMember(club);
  const page = await openApp({user, path: `/wallets/${club.id}`});
  await page.getByRole('button', {name: 'Request chips'}).click();
  await page.getByLabel('Amount').fill('1 500');
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Your request for 1,500 chips is waiting')).toBeVisible();
  const [{latestChipRequest}] = await user.call(walletRoutes.list);

  await club.manager.call(walletRoutes.resolveChipRequest, {
    params: {clubId: club.id, chipRequestId: latestChipRequest.id},
    body: {decision: 'approved'},
  });

  await expect(page.getByText('The club approved your request for 1,500 chips.')).toBeVisible();
  await expect(page.getByTestId('wallet-balance')).toHaveText('1,500');
});
