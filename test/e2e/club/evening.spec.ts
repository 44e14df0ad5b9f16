import {exec} from 'node:child_process';
import {promisify} from 'node:util';
import {MINUTE_MS, SECOND_MS} from '../../../server/src/clock';
import {startFreshRelease} from '../../support/freshRelease';
import {expect, test as appTest} from '../support/fixtures';
import {getCheckOrCallButton, getWinningCards} from '../support/tablePage';
import {
  assignSeat,
  chooseOption,
  chooseTimeZone,
  fillFields,
  getButton,
  getText,
  openCashTable,
} from './consolePage';

const test = appTest.extend({
  server: [
    async ({}, provide) => {
      await promisify(exec)('npm run build');
      const release = await startFreshRelease('dist');
      await provide(release);
      await release.stop();
    },
    {timeout: 15 * MINUTE_MS},
  ],
});

async function signUp(page, inbox, displayName) {
  await fillFields(page, {'E-mail': `${displayName}@feltside.test`});
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(inbox.getLatestCode());
  await fillFields(page, {'Display name': displayName, Phone: '(212) 555-0100'});
  await page.getByRole('checkbox', {name: 'I am 18 or over'}).click();
  await getButton(page, 'Continue').click();
}

async function sitAtTable(page, tableName) {
  await page.goto('/play');
  await getButton(page, `Sit at ${tableName}`).click();
  await getButton(page, /^Buy in for/).click();
}

async function checkDownToShowdown(pages) {
  const buttons = pages.map(page => getCheckOrCallButton(page).and(page.locator(':enabled')));
  await expect(async () => {
    for (const button of buttons) {
      if (await button.isVisible()) {
        await button.click({timeout: 2 * SECOND_MS});
      }
    }
    expect(await getWinningCards(pages[0]).count()).toBeGreaterThanOrEqual(5);
  }).toPass({intervals: [100], timeout: 2 * MINUTE_MS});
}

test('a club runs a whole evening on the release build', async ({server, openApp}) => {
  test.setTimeout(5 * MINUTE_MS);
  const manager = await openApp();
  const player = await openApp();
  let consoleUrl;

  await test.step('the manager signs up and creates a public club', async () => {
    await signUp(manager, server.inbox, 'Marta');
    await manager.getByRole('tab', {name: 'Profile'}).click();
    await getButton(manager, /^Create a club/).click();
    await fillFields(manager, {'Club name': 'Hudson Card Room'});
    await manager.getByRole('switch', {name: 'Private club'}).click();
    await chooseTimeZone(manager, 'New York');
    await getButton(manager, 'Create club').click();
    await expect(manager).toHaveURL(/\/console$/);
    consoleUrl = manager.url();
  });

  await test.step('the manager publishes a two-day tournament', async () => {
    await getButton(manager, /^Events/).click();
    await getButton(manager, 'New event').first().click();
    await fillFields(manager, {
      'Event name': 'Winter Open',
      'Buy-in': '25,50',
      Seats: '18',
      'Starting stack': '20,000',
      'Minutes per level': '20',
    });
    await getButton(manager, 'Add a day').click();
    await getButton(manager, 'Publish event').click();
    await expect(getText(manager, '0 of 18 seats taken')).toBeVisible();
  });

  await test.step('a player signs up, reserves a seat and opens the payment', async () => {
    await signUp(player, server.inbox, 'Alex');
    await player.getByRole('tab', {name: 'Events'}).click();
    await getButton(player, /Winter Open/).click();
    await expect(getText(player, 'Final Table')).toBeVisible();
    await getButton(player, 'Reserve').click();
    await getButton(player, 'Pay $25.50').click();
    await expect(player.getByRole('img', {name: 'Payment QR code'})).toBeVisible();
  });

  await test.step('the manager confirms the payment from the inbox', async () => {
    await manager.goto(consoleUrl);
    await getButton(manager, 'Requests 1 waiting').click();
    await getButton(manager, 'Approve').click();
    await expect(getText(player, 'Paid')).toBeVisible();
  });

  await test.step('the manager seats the player on both days', async () => {
    await manager.goto(`${consoleUrl}/events`);
    await getButton(manager, /Winter Open.*1 of 18/).click();
    await getButton(manager, 'Live seating').click();
    await assignSeat(manager, 'Alex', {Table: '2', Seat: '5'});
    await chooseOption(manager, 'Final Table');
    await assignSeat(manager, 'Alex', {Table: '1', Seat: '3', Stack: '84,500'});
    await expect(player.getByRole('group', {name: 'Table 2, seat 5, stack 20,000'})).toBeVisible();
    await expect(player.getByRole('group', {name: 'Table 1, seat 3, stack 84,500'})).toBeVisible();
  });

  await test.step('the player joins, and the manager credits chips to both', async () => {
    await player.goto(consoleUrl.replace(/\/console$/, ''));
    await getButton(player, 'Join').click();
    for (const name of [/Alex/, /Marta/]) {
      await manager.goto(`${consoleUrl}/members`);
      await getButton(manager, name).click();
      await fillFields(manager, {Chips: '2,000', Note: 'Opening night'});
      await getButton(manager, 'Credit chips').click();
      await expect(getText(manager, '2,000 chips')).toBeVisible();
    }
  });

  await test.step('the manager opens a table, and both play a hand to showdown', async () => {
    await manager.goto(`${consoleUrl}/tables`);
    await openCashTable(manager, 'Main Game');
    await expect(getButton(manager, 'Close table')).toBeVisible();
    await sitAtTable(manager, 'Main Game');
    await sitAtTable(player, 'Main Game');
    await checkDownToShowdown([manager, player]);
  });

  await test.step('the ledger adds up', async () => {
    await manager.goto(`${consoleUrl}/ledger`);
    const totalsText = await manager.getByTestId('chip-totals').innerText();
    const [issued, inWallets, onTables] = totalsText.replaceAll(',', '').match(/\d+/g).map(Number);
    expect([issued, inWallets + onTables]).toEqual([4000, 4000]);
    expect(onTables).toBeGreaterThan(0);
  });
});
