import {ACES_BEAT_KINGS, connectMember} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';
import {getSeat, leaveTable, raiseTo} from '../support/tablePage';

test('buying in for 400 and leaving with 650 takes a wallet from 1,000 to 1,250', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub();
  const {id: tableId} = await server.createTable(club);
  const ana = await server.createMember(club, {chips: 1000});
  const ben = await connectMember(server, club);
  server.queueDeal(tableId, ACES_BEAT_KINGS);
  const page = await openApp({user: ana, path: `/tables/${tableId}`});

  await page.getByRole('button', {name: 'Sit in seat 1'}).click();
  await page.getByRole('textbox', {name: /^Buy-in/}).fill('400');
  await page.getByRole('button', {name: 'Buy in for 400'}).click();
  await expect(getSeat(page, 'You')).toBeVisible();
  await ben.player.sit(tableId, 250);
  await server.advanceTableUntil(tableId, table => table.hand);
  await raiseTo(page, 250);
  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => !table.hand);
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 650 chips');
  await leaveTable(page);

  await page.getByRole('tab', {name: 'Wallets'}).click();
  await page.getByText('1,250', {exact: true}).click();
  await expect(page.getByRole('button', {name: /Buy-in.*−400/})).toBeVisible();
  await expect(page.getByRole('button', {name: /Cash-out.*\+650/})).toBeVisible();
});
