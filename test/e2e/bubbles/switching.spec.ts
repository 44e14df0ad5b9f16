import {
  EIGHT_TABLES,
  startTables,
  THREE_TABLES,
  TWO_TABLES,
} from '../../support/multiTableScenario';
import {getBubble, getBubbleCenter, getBubbles, switchToTable} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {
  getAmountField,
  getFoldButton,
  getRaiseButton,
  getSeat,
  getTableHeading,
} from '../support/tablePage';

test('a hand at each of eight tables is played through the bubbles', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, EIGHT_TABLES);
  ben.player.startAutoPlay(view => ({type: view.hand.currentBet > 10 ? 'fold' : 'call'}));
  const page = await openApp({user: ana, path: '/play', viewport: {width: 360, height: 640}});
  await expect(page.getByTestId('turn-pulse')).toHaveCount(8);

  for (const {name} of EIGHT_TABLES) {
    await switchToTable(page, name);
    await getRaiseButton(page).click();
    await expect(getSeat(page, 'You')).toContainText('410');
  }

  await expect(getBubbles(page).and(page.getByLabel('Won 20, stack 410'))).toHaveCount(7);
  await ana.player.flushMessages();
  expect(tableIds.map(id => ana.player.views.get(id).seats[1].stack)).toEqual(Array(8).fill(410));
});

test('a switch swaps two tables and moves no other bubble', async ({server, openApp}) => {
  const {ana, tableIds} = await startTables(server, EIGHT_TABLES.slice(0, 4));
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  const listCenters = async (names: string[]) => {
    const centers = [];
    for (const name of names) {
      centers.push(await getBubbleCenter(getBubble(page, name)));
    }
    return centers;
  };
  const centersBefore = await listCenters(['Omaha Night', 'Five Card', 'Six Card']);

  await switchToTable(page, 'Five Card');

  expect(await listCenters(['Omaha Night', 'Main Game', 'Six Card'])).toEqual(centersBefore);
});

test('switching sends nothing to the server', async ({server, openApp}) => {
  const {ana, tableIds} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: null});
  const socketPromise = page.waitForEvent('websocket');
  await page.goto(`/tables/${tableIds[0]}`, {waitUntil: 'networkidle'});
  await expect(getBubble(page, 'Omaha Night')).toBeEnabled();
  const traffic = [];
  (await socketPromise).on('framesent', ({payload}) => traffic.push(payload));
  page.on('request', request => traffic.push(request.url()));

  await switchToTable(page, 'Omaha Night');
  await switchToTable(page, 'Main Game');

  expect(traffic.filter(entry => /table:|\/api\//.test(entry))).toEqual([]);
});

test('after several switches, Back leads to the screen before the tables', async ({
  server,
  openApp,
}) => {
  const {ana} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: '/wallets'});
  await switchToTable(page, 'Main Game');
  await switchToTable(page, 'Omaha Night');
  await switchToTable(page, 'Main Game');

  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expect(page).toHaveURL('/wallets');
  await expect(getBubbles(page)).toHaveCount(2);
});

test('a reload after a switch opens the table that was in view', async ({server, openApp}) => {
  const {ana, tableIds} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`, hasTouch: true});
  await getBubble(page, 'Omaha Night').tap();
  await expect(getBubble(page, 'Main Game')).toBeVisible();

  await page.reload();

  await expect(getTableHeading(page, 'Omaha Night')).toBeVisible();
});

test('the Enter key opens a focused bubble', async ({server, openApp}) => {
  const {ana, tableIds} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  await expect(getBubble(page, 'Omaha Night')).toBeEnabled();

  await getBubble(page, 'Omaha Night').press('Enter');

  await expect(getTableHeading(page, 'Omaha Night')).toBeVisible();
});

test('each table keeps its typed amount', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  ben.player.startAutoPlay();
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  await getAmountField(page).fill('125');
  await switchToTable(page, 'Omaha Night');
  await getAmountField(page).fill('25');

  await switchToTable(page, 'Main Game');
  await expect(getAmountField(page)).toHaveValue('125');
  await switchToTable(page, 'Omaha Night');
  await expect(getAmountField(page)).toHaveValue('25');
});

test('by default the table stays in view after an action', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  await ben.player.play(tableIds[0], 30);
  await ben.player.play(tableIds[1], 30);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});

  await getFoldButton(page).click();

  await expect(getSeat(page, 'Ben')).toContainText('410');
  await expect(getTableHeading(page, 'Main Game')).toBeVisible();
});

test('with auto-switch on, an action opens the most urgent table', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, THREE_TABLES);
  for (const tableId of tableIds.toReversed()) {
    await ben.player.play(tableId, 30);
    await server.advanceClock(1000);
  }
  const page = await openApp({user: ana, path: '/profile'});
  await page.getByRole('switch', {name: 'Auto-switch tables'}).click();
  await switchToTable(page, 'Main Game');

  await getFoldButton(page).click();

  await expect(getTableHeading(page, 'Five Card')).toBeVisible();
  await expect(getBubble(page, 'Main Game')).toContainText('Folded');
});

test('a choice made ahead is played while the table is a bubble', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  await page.getByRole('checkbox', {name: /Check.*Fold/i}).click();
  await ana.player.waitForView(tableIds[0], view => view.me.preAction);
  await switchToTable(page, 'Omaha Night');

  await ben.player.play(tableIds[0], 30);

  await expect(getBubble(page, 'Main Game')).toContainText('Folded');
});
