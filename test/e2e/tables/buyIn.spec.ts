import {walletRoutes} from '@feltside/contract';
import {connectMember, fetchBalance, startHeadsUpHand} from '../../support/tableScenarios';
import {getBubbles} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {getMyCards, getSeat, getTableHeading} from '../support/tablePage';

test('a member is in a hand three taps after signing in', async ({server, openApp}) => {
  const club = await server.createClub();
  const table = await server.createTable(club);
  const ben = await connectMember(server, club);
  await ben.player.sit(table.id, 400);
  const user = await server.createMember(club, {chips: 5000});
  const page = await openApp({user});

  await page.getByRole('tab', {name: 'Play'}).click();
  await page.getByRole('button', {name: 'Sit at Main Game'}).click();
  await page.getByRole('button', {name: 'Buy in for 1,000'}).click();
  await expect(getTableHeading(page, 'Main Game')).toBeVisible();
  await server.advanceTableUntil(table.id, ({hand}) => hand);

  await expect(getMyCards(page)).toHaveCount(2);
  expect(await fetchBalance(user)).toBe(4000);
});

test('a member without chips requests them, and buys in once the club approves', async ({
  server,
  openApp,
}) => {
  const {club} = await startHeadsUpHand(server);
  const user = await server.createMember(club);
  const page = await openApp({user, path: '/play'});
  await page.getByRole('button', {name: 'Sit at Main Game'}).click();
  await page.getByRole('button', {name: 'Request chips'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('600');
  await page.getByRole('button', {name: 'Send request'}).click();
  await expect(page.getByRole('dialog', {name: 'Sit at Main Game'})).toContainText(
    '600 chips is waiting',
  );

  const [{latestChipRequest}] = await user.call(walletRoutes.list);
  await club.manager.call(walletRoutes.resolveChipRequest, {
    params: {clubId: club.id, chipRequestId: latestChipRequest.id},
    body: {decision: 'approved'},
  });
  await page.getByRole('button', {name: 'Buy in for 600'}).click();

  await expect(getSeat(page, 'You')).toContainText('600');
});

test('a watched table leaves no bubble', async ({server, openApp}) => {
  const {club} = await startHeadsUpHand(server);
  const page = await openApp({user: await server.createMember(club), path: '/play'});
  await page.getByRole('button', {name: 'Watch Main Game'}).click();
  await expect(getSeat(page, 'Ben')).toBeVisible();

  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expect(page.getByText('2 of 6 seats taken')).toBeVisible();
  await expect(getBubbles(page)).toHaveCount(0);
});

test('My seats says whose turn it is, and opens the table', async ({server, openApp}) => {
  const {ben} = await startHeadsUpHand(server);
  const page = await openApp({user: ben, path: '/play'});
  const seatCard = page.getByRole('button', {name: /^Open Main Game/});
  await expect(seatCard).toContainText("Ana's turn");

  await seatCard.click();

  await expect(getTableHeading(page, 'Main Game')).toBeVisible();
});
