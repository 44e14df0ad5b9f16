import {startTables, TWO_TABLES} from '../../support/multiTableScenario';
import {getBubbles} from '../support/bubbles';
import {installFakeNotifications, recordStartedSounds, setPageVisibility} from '../support/device';
import {expect, test as baseTest} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {getCheckOrCallButton, getTableHeading} from '../support/tablePage';

const test = baseTest.extend({
  /** Ana's turn has begun at Omaha Night, while her tab with Main Game is hidden. */
  hiddenTurn: async ({server, openApp}, provide) => {
    const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
    const page = await openApp({user: ana, path: null});
    const notifications = await installFakeNotifications(page, 'granted');
    await page.goto(`/tables/${tableIds[0]}`);
    await expect(getBubbles(page)).toHaveCount(1);
    await setPageVisibility(page, 'hidden');
    await ben.player.play(tableIds[1], 30);
    await provide({page, ...notifications, endTurn: () => ana.player.play(tableIds[1], 'fold')});
  },
});

test('a turn in the background shows a notice that opens its table', async ({hiddenTurn}) => {
  const {page, listNotices, tapFirstNotice} = hiddenTurn;
  await expect
    .poll(listNotices)
    .toEqual([{title: 'Your turn', body: 'Omaha Night is waiting for you.'}]);

  await tapFirstNotice();

  await expect(getTableHeading(page, 'Omaha Night')).toBeVisible();
});

test("a hidden tab's title and notice last until the turn ends", async ({hiddenTurn}) => {
  const {page, listNotices, endTurn} = hiddenTurn;
  await expect(page).toHaveTitle('Your turn · Omaha Night');
  await expect.poll(listNotices).toHaveLength(1);

  await endTurn();

  await expect(page).toHaveTitle('Feltside');
  await expect.poll(listNotices).toEqual([]);
});

test('after the first sound, no other sound needs a download', async ({server, openApp}) => {
  const {page, tableId, ben} = await openHeadsUpHand({server, openApp});
  const countStartedSounds = await recordStartedSounds(page);
  await getCheckOrCallButton(page).click();
  await expect.poll(countStartedSounds).toBeGreaterThan(0);
  await page.route('**/static/**', route => route.abort());
  const countBeforeFold = await countStartedSounds();

  await ben.player.play(tableId, 'fold');

  await expect.poll(countStartedSounds).toBeGreaterThanOrEqual(countBeforeFold + 2);
});

test('denied notifications get a banner under the seats on Play', async ({server, openApp}) => {
  const {ana} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: null});
  await installFakeNotifications(page, 'denied');

  await page.goto('/play');

  await expect(page.getByText('Notifications are off')).toBeVisible();
});
