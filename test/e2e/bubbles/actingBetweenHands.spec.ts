import {getMySeat} from '@feltside/poker';
import {connectMember, fetchBalance, startHeadsUpHand} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {getFoldButton, getMyCards, getSeat} from '../support/tablePage';

test('a player sits out the next hand, then comes back at all tables', async ({
  server,
  openApp,
}) => {
  const {page, club, tableId, ana, ben} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  const {id: sideTableId} = await server.createTable(club, {name: 'Side Game'});
  await ben.player.sit(sideTableId, 400);
  await ben.player.sendIntent({type: 'setSitOutNextHand', tableId: sideTableId, isEnabled: true});

  await page.getByRole('checkbox', {name: 'Sit out next hand'}).click();
  await ben.player.waitForView(tableId, view => view.me.sitsOutNextHand);
  await ana.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => !table.hand);
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 405 chips, Away');
  await page.getByRole('button', {name: 'Back at all tables'}).click();

  await expect
    .poll(() => [...ben.player.views.values()].map(view => getMySeat(view).state))
    .toEqual(['active', 'active']);
});

test('chips added during a hand leave the wallet when it is over', async ({server, openApp}) => {
  const {page, tableId, ana, ben} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});

  await page.getByRole('button', {name: 'Add chips'}).click();
  await page.getByRole('textbox', {name: /^Amount/}).fill('250');
  await page.getByRole('button', {name: 'Add to my stack'}).click();
  await expect(page.getByRole('button', {name: 'Adding after this hand 250'})).toBeVisible();
  expect(await fetchBalance(ben)).toBe(600);
  await ana.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => table.hand?.number === 2);

  await expect(getSeat(page, 'You')).toHaveAccessibleName(/^You, 650 chips/);
  expect(await fetchBalance(ben)).toBe(350);
});

test('an amount typed for adding chips is kept while the player takes a turn', async ({
  server,
  openApp,
}) => {
  const {page, tableId, ana} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  const amountField = page.getByRole('textbox', {name: /^Amount/});
  await page.getByRole('button', {name: 'Add chips'}).click();
  await amountField.fill('250');
  await ana.player.play(tableId, 30);
  await page.getByRole('button', {name: /Your turn/i}).click();
  await getFoldButton(page).click();

  await page.getByRole('button', {name: 'Add chips'}).click();

  await expect(amountField).toHaveValue('250');
});

test('an invalid amount typed for adding chips is not kept', async ({server, openApp}) => {
  const {page} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  const amountField = page.getByRole('textbox', {name: /^Amount/});
  await page.getByRole('button', {name: 'Add chips'}).click();
  await amountField.fill('99999');
  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await expect(amountField).toBeHidden();

  await page.getByRole('button', {name: 'Add chips'}).click();

  await expect(amountField).toHaveValue('600');
});

test('a newcomer who was waiting for the big blind posts one and is dealt in', async ({
  server,
  openApp,
}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  const newcomer = await connectMember(server, club);
  await newcomer.player.sit(tableId, 400, {postsBigBlind: false});
  const page = await openApp({user: newcomer, path: `/tables/${tableId}`});
  await expect(page.getByRole('radio', {name: 'Wait for big blind'})).toBeChecked();

  await page.getByRole('radio', {name: 'Post and play 10'}).click();
  await newcomer.player.waitForView(tableId, view => view.me.postsBigBlind);
  await ana.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => table.hand?.number === 2);

  await expect(getMyCards(page)).toHaveCount(2);
  await expect(getSeat(page, 'You')).toHaveAccessibleName(/10 in front$/);
});
