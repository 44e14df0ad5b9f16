import {accountRoutes} from '@feltside/contract';
import {expect, test} from '../support/fixtures';

async function chooseSetting(page, title, optionLabel) {
  await page.getByRole('button', {name: title}).click();
  await page.getByRole('radio', {name: optionLabel}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function leaveClub(page, clubName) {
  await page.getByRole('button', {name: clubName}).click();
  await page.getByRole('button', {name: 'Leave club'}).click();
  const confirmation = page.getByRole('dialog', {name: `Leave ${clubName}?`});
  await confirmation.getByRole('button', {name: 'Leave club'}).click();
}

test('the table settings survive a restart', async ({server, openApp}) => {
  const page = await openApp({user: await server.createUser(), path: '/profile'});
  for (const name of ['Sounds', 'Four-colour deck', 'Auto-switch tables']) {
    await page.getByRole('switch', {name}).click();
  }

  await page.reload();

  await expect(page.getByRole('switch', {name: 'Sounds'})).not.toBeChecked();
  await expect(page.getByRole('switch', {name: 'Four-colour deck'})).not.toBeChecked();
  await expect(page.getByRole('switch', {name: 'Auto-switch tables'})).toBeChecked();
});

test("the chosen theme overrides the system's", async ({server, openApp}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/profile',
    colorScheme: 'light',
  });

  await chooseSetting(page, 'Theme', 'Dark');

  await expect(page.getByRole('heading', {name: 'Profile'})).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test('the chosen currency is saved in the profile', async ({server, openApp}) => {
  const user = await server.createUser();
  const page = await openApp({user, path: '/profile'});

  await chooseSetting(page, 'My currency', 'AUD');

  await expect(page.getByRole('button', {name: 'My currency'})).toContainText('AUD');
  expect((await user.call(accountRoutes.getUser)).profile.currency).toBe('AUD');
});

test('prices follow the currency display', async ({server, openApp}) => {
  const event = await server.createEvent(await server.createClub({currency: 'EUR'}));
  const page = await openApp({user: await server.createUser(), path: '/profile'});

  await chooseSetting(page, 'Currency display', 'Code');

  await page.goto(`/events/${event.id}`);
  await expect(page.getByText('EUR 50').first()).toBeVisible();
});

test('a new language applies to open screens without a restart', async ({server, openApp}) => {
  const user = await server.createMember(await server.createClub(), {chips: 12_500});
  const page = await openApp({user, path: '/wallets'});
  await expect(page.getByTestId('wallet-balance')).toHaveText('12,500');
  await page.getByRole('tab', {name: 'Profile'}).click();

  await chooseSetting(page, 'Language', 'Português');

  await page.getByRole('tab', {name: 'Carteiras'}).click();
  await expect(page.getByRole('button', {name: 'River Room Saldo 12.500'})).toBeVisible();
});

test('a manager reaches the console from My clubs', async ({server, openApp}) => {
  const club = await server.createClub();
  const page = await openApp({user: club.manager, path: '/profile'});

  await page.getByRole('button', {name: 'River Room'}).click();
  await page.getByRole('button', {name: 'Manage club'}).click();

  await expect(page).toHaveURL(`/clubs/${club.id}/console`);
});

test('leaving a club removes it from My clubs', async ({server, openApp}) => {
  const user = await server.createMember(await server.createClub(), {chips: 1000});
  const page = await openApp({user, path: '/profile'});

  await leaveClub(page, 'River Room');

  await expect(page.getByText('River Room')).toHaveCount(0);
  await expect(page.getByRole('button', {name: 'Create a club'})).toBeVisible();
});

test('the last manager is told how to leave', async ({server, openApp}) => {
  const club = await server.createClub();
  const page = await openApp({user: club.manager, path: '/profile'});

  await leaveClub(page, 'River Room');

  await expect(page.getByText('Make another member a manager first')).toBeVisible();
});

test.describe('with legal pages in the server settings', () => {
  const environment = {
    TERMS_URL: 'https://feltside.test/terms',
    PRIVACY_URL: 'https://feltside.test/privacy',
  };
  test.use({serverOptions: {environment}});

  for (const [name, url] of [
    ['Terms of use', environment.TERMS_URL],
    ['Privacy policy', environment.PRIVACY_URL],
  ]) {
    test(`${name} opens its page`, async ({server, openApp}) => {
      const page = await openApp({user: await server.createUser(), path: '/profile'});
      await page
        .context()
        .route(url, route => route.fulfill({contentType: 'text/html', body: name}));
      const popup = page.context().waitForEvent('page');

      await page.getByRole('button', {name}).click();

      await expect(await popup).toHaveURL(url);
    });
  }
});
