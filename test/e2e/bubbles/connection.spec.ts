import {startTables, TWO_TABLES} from '../../support/multiTableScenario';
import {getBubble, getBubbles, switchToTable} from '../support/bubbles';
import {interceptSocket} from '../support/device';
import {expect, test} from '../support/fixtures';
import {getBoardCards, getCheckOrCallButton, getFoldButton} from '../support/tablePage';

test('a turn survives a dropped connection', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  await ben.player.play(tableIds[1], 30);
  const page = await openApp({user: ana, path: null});
  const socket = await interceptSocket(page);
  await page.goto(`/tables/${tableIds[0]}`);
  const bubble = getBubble(page, 'Omaha Night');
  await expect(bubble).toContainText(/Turn · [6-9]\d/);

  await socket.dropConnection();
  await expect(bubble).toContainText('Reconnecting');
  await server.advanceClock(55_000);
  socket.restoreConnection();

  await expect(bubble).toContainText(/Turn · [1-3]\d/);
  await switchToTable(page, 'Omaha Night');
  await getCheckOrCallButton(page).click();
  await expect(getBoardCards(page)).toHaveCount(3);
});

test('an action in one browser ends the turn in the bubble of another', async ({
  server,
  openApp,
}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  await ben.player.play(tableIds[0], 30);
  const firstPage = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  const secondPage = await openApp({user: ana, path: `/tables/${tableIds[1]}`});
  await expect(getBubble(secondPage, 'Main Game')).toHaveAccessibleName(/Your turn/);

  await getFoldButton(firstPage).click();

  await expect(getBubble(secondPage, 'Main Game')).toContainText('Folded');
});

test('a seat taken in one browser becomes a bubble in another', async ({server, openApp}) => {
  const {club, ana} = await startTables(server, TWO_TABLES);
  await server.createTable(club, {name: 'Big Game'});
  const firstPage = await openApp({user: ana, path: '/play'});
  const secondPage = await openApp({user: ana, path: '/wallets'});
  await expect(getBubbles(secondPage)).toHaveCount(2);

  await firstPage.getByRole('button', {name: 'Sit at Big Game'}).click();
  await firstPage.getByRole('button', {name: 'Buy in for 1,000'}).click();

  await expect(getBubble(secondPage, 'Big Game')).toHaveAccessibleName(/stack 1,000/);
});
