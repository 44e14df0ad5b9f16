import {expect, test} from '../support/fixtures';

test('Retry loads a screen whose script failed to download', async ({server, openApp}) => {
  const page = await openApp({user: await server.createUser(), path: '/play'});
  await expect(page.getByRole('tab', {name: 'Play', selected: true})).toBeVisible();
  await page.route('**/static/*.js', route => route.abort());
  await page.getByRole('tab', {name: 'Wallets'}).click();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByRole('heading', {name: 'Wallets', exact: true})).toBeVisible();
});

test('a truncated club link leads to Discover instead of offering Retry', async ({
  server,
  openApp,
}) => {
  const page = await openApp({user: await server.createUser(), path: '/clubs/4f9d'});
  await expect(page.getByRole('heading', {name: "We can't find this"})).toBeVisible();

  await page.getByRole('button', {name: 'Go to Discover'}).click();

  await expect(page).toHaveURL('/discover');
});
