import {formatInviteCode} from '@feltside/contract';
import {devices} from '@playwright/test';
import {createInvite, createTableInvite} from '../../support/inviteScenarios';
import {expect, test} from '../support/fixtures';
import {requestCode, signIn, submitProfile} from '../support/signInPage';
import {enterInvite, getButton, getHeading} from './invitePage';

const APP_STORE_URL = 'https://stores.feltside.test/ios';
const PLAY_STORE_URL = 'https://stores.feltside.test/android';

test.use({serverOptions: {environment: {APP_STORE_URL, PLAY_STORE_URL}}});

/** Closes the page and starts the app without a link, on the same device. */
async function restartApp(page) {
  const newPage = await page.context().newPage();
  await page.close();
  await newPage.goto('/');
  return newPage;
}

test('a link survives a restart, sign-in and the profile form, and opens once', async ({
  server,
  openApp,
}) => {
  const {invite} = await createTableInvite(server);
  let page = await openApp({path: invite.path});
  await expect(page.getByText('Marta invited you to a table at River Room')).toBeVisible();
  const code = await requestCode(page, server, 'lucia@example.com');

  page = await restartApp(page);
  await page.getByLabel('Six-digit code').fill(code);
  await submitProfile(page, '011 4321-5678');
  await getButton(page, 'Join and continue').click();

  await expect(getHeading(page, 'Main Game')).toBeVisible();
  page = await restartApp(page);
  await expect(page.getByRole('tab', {name: 'Discover', selected: true})).toBeVisible();
});

test('a code typed on Sign-in opens its event afterwards', async ({server, openApp}) => {
  const club = await server.createClub({isPrivate: true});
  const event = await server.createEvent(club);
  const invite = await createInvite(club.manager, 'event', event);
  const member = await server.createMember(club);
  const page = await openApp();

  await getButton(page, 'Have an invite?').click();
  await enterInvite(page, ` ${formatInviteCode(invite.code).toLowerCase()}. `);
  await expect(page.getByRole('dialog')).toBeHidden();
  await signIn(page, server, member.email);

  await expect(page).toHaveURL(`/events/${event.id}`);
});

for (const [deviceName, storeName, storeUrl] of [
  ['iPhone 13', 'App Store', APP_STORE_URL],
  ['Pixel 7', 'Google Play', PLAY_STORE_URL],
]) {
  test(`the browser of ${deviceName} offers the app and ${storeName}`, async ({
    server,
    openApp,
  }) => {
    const {invite} = await createTableInvite(server);
    const page = await openApp({path: invite.path, userAgent: devices[deviceName].userAgent});
    await expect(getButton(page, 'Open in app')).toBeVisible();
    await page.evaluate(() => {
      window.externalUrls = [];
      window.open = url => window.externalUrls.push(url);
      window.navigation.addEventListener('navigate', event => {
        if (!event.destination.sameDocument) {
          event.preventDefault();
          window.externalUrls.push(event.destination.url);
        }
      });
    });

    await page.getByRole('link', {name: storeName}).click();
    await getButton(page, 'Open in app').click();

    const externalUrls = await page.evaluate(() => window.externalUrls);
    expect(externalUrls).toEqual([storeUrl, `feltside://i/${invite.code}`]);
  });
}
