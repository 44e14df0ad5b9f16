import {expect, test} from '../support/fixtures';
import {readLocalStorage, waitForServiceWorker, waitUntilPersisted} from './offlineStorage';

const getOfflineBanner = page => page.getByRole('status').filter({hasText: "You're offline"});

async function openWallet(server, openApp) {
  const club = await server.createClub();
  const user = await server.createMember(club, {chips: 1000});
  const page = await openApp({user, path: `/wallets/${club.id}`});
  await expect(page.getByTestId('wallet-entry')).toBeVisible();
  return page;
}

test('saved data is readable after a cold start with no network', async ({server, openApp}) => {
  const club = await server.createClub();
  const user = await server.createMember(club, {chips: 1250, displayName: 'Lucía'});
  const expectedTextByPath = {
    '/profile': 'Lucía',
    '/wallets': '1,250',
    [`/wallets/${club.id}`]: '+1,250',
  };
  const onlinePage = await openApp({user, path: null, serviceWorkers: 'allow'});
  for (const [path, text] of Object.entries(expectedTextByPath)) {
    await onlinePage.goto(path);
    await expect(onlinePage.getByText(text).first()).toBeVisible();
  }
  await waitForServiceWorker(onlinePage);
  const device = onlinePage.context();
  await onlinePage.close();

  await device.setOffline(true);

  const page = await device.newPage();
  for (const [path, text] of Object.entries(expectedTextByPath)) {
    await page.goto(path);
    await expect(page.getByText(text).first()).toBeVisible();
    await expect(getOfflineBanner(page)).toBeVisible();
  }
});

test('writes are disabled until the network returns', async ({server, openApp}) => {
  const page = await openWallet(server, openApp);
  const requestButton = page.getByRole('button', {name: 'Request chips'});

  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(requestButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(requestButton).toBeEnabled();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a slow server shows saved data under a retry banner', async ({server, openApp}) => {
  const page = await openWallet(server, openApp);
  const banner = page.getByRole('status').filter({hasText: 'Feltside is slow to answer'});
  await waitUntilPersisted(page, 'balanceAfter');
  let isServerSlow = true;
  await page.route('**/api/**', route => (isServerSlow ? undefined : route.continue()));
  await page.reload();
  await expect(banner).toBeVisible();
  await expect(page.getByTestId('wallet-balance')).toHaveText('1,000');

  await banner.getByRole('button', {name: 'Retry'}).hover();
  await page.mouse.down();
  isServerSlow = false;
  const response = page.waitForResponse('**/api/wallets');
  await page.mouse.up();

  expect((await response).ok()).toBe(true);
  await expect(banner).toBeHidden();
});

test("signing out leaves none of the user's data on the device", async ({server, openApp}) => {
  const user = await server.createMember(await server.createClub(), {displayName: 'Lucía'});
  const page = await openApp({user, path: '/profile'});
  await waitUntilPersisted(page, 'River Room');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  for (const text of [user.token, user.id, user.email, 'Lucía', 'River Room']) {
    await expect.poll(() => readLocalStorage(page)).not.toContain(text);
  }
});
