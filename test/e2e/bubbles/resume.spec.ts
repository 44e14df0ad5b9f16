import {startTables, THREE_TABLES} from '../../support/multiTableScenario';
import {getBubble, getBubbles} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {getTableHeading} from '../support/tablePage';

test('the most recently played table opens, and the others return as bubbles', async ({
  server,
  openApp,
}) => {
  const {ana, ben, tableIds} = await startTables(server, THREE_TABLES);
  await ben.player.play(tableIds[1], 'call');
  await ana.player.play(tableIds[1], 'check');

  const page = await openApp({user: ana});

  await expect(getTableHeading(page, 'Omaha Night')).toBeVisible();
  await expect(getBubble(page, 'Main Game')).toBeVisible();
  await expect(getBubble(page, 'Five Card')).toBeVisible();
});

test('a link that opens the app wins over the most recent table', async ({server, openApp}) => {
  const {club, ana} = await startTables(server, THREE_TABLES);

  const page = await openApp({user: ana, path: `/wallets/${club.id}`});

  await expect(getBubble(page, 'Main Game')).toBeEnabled();
  await expect(getBubbles(page)).toHaveCount(3);
  await expect(page).toHaveURL(`/wallets/${club.id}`);
});
