import {startHeadsUpHand} from '../../support/tableScenarios';
import {getBubble, switchToTable} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {
  getAmountField,
  getBoardCards,
  getCheckOrCallButton,
  getFoldButton,
  getRaiseButton,
  getSeat,
} from '../support/tablePage';

const FIVE_MINUTES_MS = 5 * 60_000;

async function switchToSideGame(server, {page, club}, user) {
  await user.player.sit((await server.createTable(club, {name: 'Side Game'})).id, 400);
  await switchToTable(page, 'Side Game');
}

/** Clicks the control named `label` in the same frame in which it appears. */
function clickOnAppearance(page, label) {
  return page.evaluate(name => {
    new MutationObserver((_mutations, observer) => {
      const control = document.querySelector(`[aria-label="${name}"]`);
      if (control) {
        observer.disconnect();
        control.click();
      }
    }).observe(document.body, {subtree: true, childList: true, attributes: true});
  }, label);
}

test('a tap right after a switch does nothing', async ({server, openApp}) => {
  const hand = await openHeadsUpHand({server, openApp});
  const {page} = hand;
  await switchToSideGame(server, hand, hand.ana);
  await clickOnAppearance(page, 'Fold');

  await switchToTable(page, 'Main Game');

  await getCheckOrCallButton(page).click();
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 390 chips, Call, 10 in front');
});

test('a touch right after a switch does not reach the bet sizes', async ({server, openApp}) => {
  const hand = await openHeadsUpHand({server, openApp});
  const {page} = hand;
  await switchToSideGame(server, hand, hand.ana);
  await expect(getBubble(page, 'Main Game')).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 1000);
  await switchToTable(page, 'Main Game');

  await page.getByRole('radio', {name: 'All-in'}).click({force: true});

  await expect(getAmountField(page)).toHaveValue('20');
});

test('a tap right after a price change does nothing', async ({server, openApp}) => {
  const {page, tableId, ana} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  await clickOnAppearance(page, 'Call all-in 390');

  await ana.player.play(tableId, 400);

  await getFoldButton(page).click();
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 390 chips, Folded');
});

test('a double tap acts once, although the same player is next to act', async ({
  server,
  openApp,
}) => {
  const {page, tableId, ana} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  await ana.player.play(tableId, 'call');

  await getCheckOrCallButton(page).dblclick();

  await expect(getBoardCards(page)).toHaveCount(3);
  await expect(getCheckOrCallButton(page)).toBeEnabled();
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 390 chips, To act');
});

test('folding when a check is free asks first', async ({server, openApp}) => {
  const {page, tableId, ana} = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  await ana.player.play(tableId, 'call');

  await getFoldButton(page).click();
  await page.getByRole('button', {name: 'Check instead'}).click();

  await expect(getBoardCards(page)).toHaveCount(3);
});

test('the amount field reads separators, and rejects a fraction inline', async ({
  server,
  openApp,
}) => {
  const {page} = await openHeadsUpHand(
    {server, openApp},
    {buyIns: [2000, 2000], chips: 2000, tableValues: {smallBlind: 10, bigBlind: 20}},
  );

  await getAmountField(page).fill('1.200');
  await expect(getRaiseButton(page)).toHaveAccessibleName('Raise to 1,200');
  await getAmountField(page).fill('120.5');

  await expect(page.getByRole('alert')).toHaveText('Enter a whole number.');
  await expect(getRaiseButton(page)).toBeDisabled();
});

test('check/fold chosen ahead folds to a bet while the table is a bubble', async ({
  server,
  openApp,
}) => {
  const hand = await openHeadsUpHand({server, openApp}, {viewer: 'ben'});
  const {page, tableId, ana, ben} = hand;
  await page.getByRole('checkbox', {name: 'Check / Fold'}).click();
  await ben.player.waitForView(tableId, view => view.me.preAction);
  await switchToSideGame(server, hand, ben);

  await ana.player.play(tableId, 30);

  await expect(getBubble(page, 'Main Game')).toHaveAccessibleName(/Folded/);
});

for (const offsetMs of [FIVE_MINUTES_MS, -FIVE_MINUTES_MS]) {
  test(`the turn clock follows the server on a device that is ${offsetMs} ms off`, async ({
    server,
    openApp,
  }) => {
    const {tableId, ana} = await startHeadsUpHand(server);
    const page = await openApp({user: ana, path: null});
    await page.clock.setFixedTime(server.clock.now() + offsetMs);

    await page.goto(`/tables/${tableId}`);

    await expect(page.getByRole('timer')).toHaveText('0:20');
  });
}

test('extra time adds 30 seconds, once', async ({server, openApp}) => {
  const {page} = await openHeadsUpHand({server, openApp});
  const extraTimeButton = page.getByRole('button', {name: 'Take 30 more seconds'});
  await page.clock.setFixedTime(Date.now());

  await extraTimeButton.click();

  await expect(page.getByRole('timer')).toHaveText(/^0:5[01]$/);
  await expect(extraTimeButton).toBeHidden();
});
