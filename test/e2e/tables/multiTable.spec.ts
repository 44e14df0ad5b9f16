import {startTables, TWO_TABLES} from '../../support/multiTableScenario';
import {startHeadsUpHand} from '../../support/tableScenarios';
import {getBubble} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {
  expectCardNames,
  getBoardCards,
  getCheckOrCallButton,
  getMyCards,
  getSeat,
  getTableHeading,
} from '../support/tablePage';

test("another table's bubble pulses on its turn, and a tap opens it", async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  const bubble = getBubble(page, 'Omaha Night');
  const pulse = bubble.getByTestId('turn-pulse');
  await expect(bubble).toContainText('Waiting');
  await expect(pulse).toBeHidden();

  await ben.player.play(tableIds[1], 'call');
  await expect(bubble).toHaveAccessibleName(/Your turn/);
  const {width} = await pulse.boundingBox();
  await expect.poll(async () => (await pulse.boundingBox()).width).not.toBe(width);

  await bubble.click();
  await expect(getTableHeading(page, 'Omaha Night')).toBeVisible();
  await expect(getCheckOrCallButton(page)).toBeEnabled();
  await expect(getBubble(page, 'Main Game')).toBeVisible();
});

test('reopening the app mid-hand opens the table with the current board and stacks', async ({
  server,
  openApp,
}) => {
  const {ana, ben, tableId} = await startHeadsUpHand(server);
  const page = await openApp({user: ana, path: `/tables/${tableId}`});
  await getCheckOrCallButton(page).click();
  await expect(getSeat(page, 'You')).toContainText('390');
  await page.close();
  await ben.player.play(tableId, 'check');
  await ben.player.play(tableId, 50);

  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto('/');

  await expect(getTableHeading(reopenedPage, 'Main Game')).toBeVisible();
  await expectCardNames(getBoardCards(reopenedPage), [
    'Two of clubs',
    'Seven of diamonds',
    'Nine of hearts',
  ]);
  await expectCardNames(getMyCards(reopenedPage), ['Ace of hearts', 'Ace of diamonds']);
  await expect(getSeat(reopenedPage, 'You')).toContainText('390');
  await expect(getSeat(reopenedPage, 'Ben')).toContainText('340');
});
