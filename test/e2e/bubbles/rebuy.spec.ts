import {walletRoutes} from '@feltside/contract';
import {seedMember} from '../../../dev/server/seed/factories';
import {switchToTable} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {getSeat} from '../support/tablePage';

/** Ben loses a stack that was his whole wallet. */
async function openRebuyDialog({server, openApp}) {
  const hand = await openHeadsUpHand({server, openApp}, {viewer: 'ben', buyIns: [1000, 1000]});
  await hand.ana.player.play(hand.tableId, 1000);
  await hand.ben.player.play(hand.tableId, 'call');
  // The browser's date stands still like the server's, so the countdown can be read exactly.
  await hand.page.clock.setFixedTime(Date.now());
  await server.advanceTableUntil(hand.tableId, table => !table.hand);
  const dialog = hand.page.getByRole('dialog', {name: "You're out of chips"});
  await expect(dialog).toBeVisible();
  return {...hand, dialog};
}

async function sitAtSideGame(server, user) {
  const otherClub = await server.createClub({name: 'Other Room'});
  await seedMember(server.context, otherClub.id, user.id, {chips: 400});
  await user.player.sit((await server.createTable(otherClub, {name: 'Side Game'})).id, 400);
}

test('the dialog counts down from 2:00, and its expiry frees the seat', async ({
  server,
  openApp,
}) => {
  const {page, dialog} = await openRebuyDialog({server, openApp});
  await expect(dialog.getByRole('timer')).toHaveText('2:00');

  await page.clock.setFixedTime((await page.evaluate(() => Date.now())) + 45_000);
  await expect(dialog.getByRole('timer')).toHaveText('1:15');
  await server.advanceClock(120_000);

  await expect(dialog).toBeHidden();
  await expect(page.getByText('The time to rebuy ran out')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sit in seat 2'})).toBeVisible();
});

test('an approved chip request shows in the open dialog and pays for the rebuy', async ({
  server,
  openApp,
}) => {
  const {page, dialog, club, ben} = await openRebuyDialog({server, openApp});
  await dialog.getByRole('button', {name: 'Request chips'}).click();
  await expect(dialog.getByRole('status')).toContainText('1,000');
  const [{latestChipRequest}] = await ben.call(walletRoutes.list);

  await club.manager.call(walletRoutes.resolveChipRequest, {
    params: {clubId: club.id, chipRequestId: latestChipRequest.id},
    body: {decision: 'approved'},
  });

  await expect(dialog.getByText('The club approved your request for 1,000 chips.')).toBeVisible();
  await dialog.getByRole('button', {name: 'Rebuy'}).click();
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 1,000 chips');
});

test('the dialog belongs to its table and blocks no other', async ({server, openApp}) => {
  const {page, dialog, ben} = await openRebuyDialog({server, openApp});
  await sitAtSideGame(server, ben);

  await switchToTable(page, 'Side Game');
  await expect(dialog).toBeHidden();

  await switchToTable(page, 'Main Game');
  await expect(dialog).toBeVisible();
});

test('the dialog keeps its typed amount across a switch', async ({server, openApp}) => {
  const {page, dialog, ben} = await openRebuyDialog({server, openApp});
  await sitAtSideGame(server, ben);
  await dialog.getByRole('textbox').fill('650');

  await switchToTable(page, 'Side Game');
  await switchToTable(page, 'Main Game');

  await expect(dialog.getByRole('textbox')).toHaveValue('650');
});
