import {bookingRoutes} from '@feltside/contract';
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

/** Closes the app, removes the network, and returns a blank page on the same device. */
async function restartOffline(page) {
  const device = page.context();
  await waitForServiceWorker(page);
  await page.close();
  await device.setOffline(true);
  return device.newPage();
}

test('bookings, wallets and the profile are readable after an offline cold start', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub();
  const event = await server.createEvent(club);
  const user = await server.createMember(club, {chips: 1250, displayName: 'Lucía'});
  await user.call(bookingRoutes.reserve, {params: {eventId: event.id}});
  const onlinePage = await openApp({user, path: '/notifications', serviceWorkers: 'allow'});
  await waitUntilPersisted(onlinePage, event.name);
  await waitUntilPersisted(onlinePage, 'chipsOnTables');

  const page = await restartOffline(onlinePage);
  await page.goto('/play');

  const expectedTextByTab = {Bookings: event.name, Wallets: '1,250', Profile: 'Lucía'};
  for (const [name, text] of Object.entries(expectedTextByTab)) {
    await page.getByRole('tab', {name}).click();
    await expect(page.getByText(text, {exact: true})).toBeVisible();
    await expect(getOfflineBanner(page)).toBeVisible();
  }
});

async function browseToClub(page, event) {
  await page.goto('/');
  await expect(page.getByRole('button', {name: 'River Room'}).first()).toBeVisible();
  await page.getByRole('tab', {name: 'Events'}).click();
  await page.getByRole('button', {name: event.name}).click();
  await expect(page.getByText('Starting stack')).toBeVisible();
  await page.getByRole('button', {name: 'River Room'}).click();
  await expect(page.getByText('No reviews yet.')).toBeVisible();
}

test('the map, events and clubs are readable after an offline cold start', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent(await server.createClub());
  const onlinePage = await openApp({
    user: await server.createUser(),
    path: null,
    serviceWorkers: 'allow',
  });
  await browseToClub(onlinePage, event);
  await waitUntilPersisted(onlinePage, 'reviews');

  const page = await restartOffline(onlinePage);

  await browseToClub(page, event);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByRole('button', {name: 'Join'})).toBeDisabled();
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
