import {randomUUID} from 'node:crypto';
import {accountRoutes} from '@feltside/contract';
import {expect, test} from '../support/fixtures';
import {requestCode, signIn, submitProfile} from '../support/signInPage';

const getDiscoverTab = page => page.getByRole('tab', {name: 'Discover', selected: true});

test('a new user completes the profile and lands on Discover, with no bookings', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, server, ' Lucia@Example.com ');

  await submitProfile(page, '011 4321-5678');

  await expect(getDiscoverTab(page)).toBeVisible();
  await page.getByRole('tab', {name: 'Bookings'}).click();
  await expect(page.getByText('No bookings yet')).toBeVisible();
});

test('a phone number that the server refuses is marked at its field', async ({server, openApp}) => {
  const page = await openApp();
  await signIn(page, server, 'lucia@example.com');

  await submitProfile(page, '12345');

  await expect(page.getByText('Enter a full phone number')).toBeVisible();
  await expect(page.getByLabel('Phone')).toHaveValue('12345');
});

test('a wrong code is refused', async ({server, openApp}) => {
  const page = await openApp();
  const code = await requestCode(page, server, 'lucia@example.com');

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');

  await expect(page.getByText("That code isn't right")).toBeVisible();
});

test('a session survives a reload', async ({server, openApp}) => {
  const user = await server.createUser();
  const page = await openApp();
  await signIn(page, server, user.email);
  await expect(getDiscoverTab(page)).toBeVisible();

  await page.reload();

  await expect(getDiscoverTab(page)).toBeVisible();
});

test('a revoked session returns to Sign-in', async ({server, openApp}) => {
  const user = await server.createUser();
  const page = await openApp({user});
  await expect(getDiscoverTab(page)).toBeVisible();

  await user.call(accountRoutes.signOut);

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
});

test("the first run follows the device's language", async ({openApp}) => {
  const page = await openApp({locale: 'es-AR'});

  await expect(page.getByLabel('Correo electrónico')).toBeVisible();
});

test('Back from a deep link leads to the tabs', async ({server, openApp}) => {
  const page = await openApp({user: await server.createUser(), path: `/events/${randomUUID()}`});

  await page.getByRole('button', {name: 'Back', exact: true}).click();

  await expect(getDiscoverTab(page)).toBeVisible();
});
