import {startHeadsUpHand} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';
import {getSeat} from '../support/tablePage';

test('a member without a seat follows the hand and sees no hole cards', async ({
  server,
  openApp,
}) => {
  const {club, tableId, ana} = await startHeadsUpHand(server);
  const page = await openApp({user: await server.createMember(club), path: `/tables/${tableId}`});
  await expect(getSeat(page, 'Ana')).toBeVisible();

  await ana.player.play(tableId, 30);

  await expect(getSeat(page, 'Ana')).toHaveAccessibleName('Ana, 370 chips, Raise, 30 in front');
  await expect(page.getByRole('img', {name: / of /})).toHaveCount(0);
});

test('a watcher without chips requests them at the table', async ({server, openApp}) => {
  const {club, tableId} = await startHeadsUpHand(server);
  const page = await openApp({user: await server.createMember(club), path: `/tables/${tableId}`});

  await page.getByRole('button', {name: 'Request chips'}).click();
  await page.getByRole('dialog', {name: 'Request chips'}).getByRole('textbox').press('Enter');

  await expect(page.getByText('The club has your chip request.')).toBeVisible();
});

test("a non-member is led to the table's club", async ({server, openApp}) => {
  const {club, tableId} = await startHeadsUpHand(server);
  const page = await openApp({user: await server.createUser(), path: `/tables/${tableId}`});

  await expect(page.getByText('This table is for club members')).toBeVisible();
  await page.getByRole('button', {name: 'View club'}).click();

  await expect(page).toHaveURL(`/clubs/${club.id}`);
});
