import {clubProfileRoutes, walletRoutes} from '@feltside/contract';
import {fetchBalance} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';
import {
  chooseOption,
  chooseTimeZone,
  fillFields,
  getButton,
  getField,
  getText,
  openCashTable,
  pressAndConfirm,
} from './consolePage';

async function openConsole({server, openApp}, subpath = '', contextOptions = {}) {
  const club = await server.createClub({hours: {mon: {open: '16:00', close: '04:00'}}});
  const member = await server.createMember(club, {displayName: 'Tomás', chips: 500});
  const path = `/clubs/${club.id}/console${subpath}`;
  return {club, member, page: await openApp({user: club.manager, path, ...contextOptions})};
}

async function openMember(fixtures) {
  const scenario = await openConsole(fixtures, '/members');
  await getField(scenario.page, 'Search by name').fill('tomas');
  await expect(getButton(scenario.page, /Marta/)).toBeHidden();
  await getButton(scenario.page, /Tomás/).click();
  return scenario;
}

test('a player is refused the console', async ({server, openApp}) => {
  const club = await server.createClub();

  const page = await openApp({
    user: await server.createMember(club),
    path: `/clubs/${club.id}/console`,
  });

  await expect(getText(page, "Only the club's managers can do this.")).toBeVisible();
});

test('the profile form saves the logo, pin, hours and time zone', async ({server, openApp}) => {
  const geolocation = {latitude: 40.4168, longitude: -3.7038};
  const {club, page} = await openConsole({server, openApp}, '/profile', {
    geolocation,
    permissions: ['geolocation'],
  });

  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add logo').click();
  await (await fileChooser).setFiles('public/icon-192.png');
  await getButton(page, /^Pin on the map/).click();
  await expect(getButton(page, 'Place pin here')).toBeEnabled();
  await getButton(page, 'Use my location').click();
  await getButton(page, 'Place pin here').click();
  await chooseTimeZone(page, 'Madrid');
  await page.getByRole('switch', {name: 'Friday'}).click();
  await page.getByRole('switch', {name: 'Monday'}).click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Club profile')).toBeVisible();
  const {profile} = await club.manager.call(clubProfileRoutes.get, {params: {clubId: club.id}});
  expect(profile).toMatchObject({
    logoId: expect.any(String),
    location: {latitude: expect.closeTo(40.4168, 3), longitude: expect.closeTo(-3.7038, 3)},
    timeZone: 'Europe/Madrid',
  });
  expect(profile.hours).toEqual({fri: {open: '16:00', close: '04:00'}});
});

test('a debit above the balance is refused, and the form keeps its text', async ({
  server,
  openApp,
}) => {
  const {page} = await openMember({server, openApp});
  await chooseOption(page, 'Debit');
  await fillFields(page, {Chips: '501', Note: 'Correction'});

  await getButton(page, 'Debit chips').click();

  await expect(getText(page, "There aren't enough chips in the wallet.")).toBeVisible();
  await expect(getField(page, 'Note')).toHaveValue('Correction');
});

test('a credit that is retried after a lost reply is made once', async ({server, openApp}) => {
  const {member, page} = await openMember({server, openApp});
  await page.route('**/adjustments', route => route.fetch().then(() => route.abort()), {times: 1});
  await fillFields(page, {Chips: '1 000', Note: 'Weekly chips'});
  await getButton(page, 'Credit chips').click();
  await expect(getText(page, /^No connection/)).toBeVisible();

  await getButton(page, 'Credit chips').click();

  await expect(getField(page, 'Chips')).toHaveValue('');
  expect(await fetchBalance(member)).toBe(1500);
});

test('a member is promoted', async ({server, openApp}) => {
  const {page} = await openMember({server, openApp});

  await pressAndConfirm(page, 'Make manager');

  await expect(getText(page, 'Manager')).toBeVisible();
});

test('a removed member leaves the list', async ({server, openApp}) => {
  const {page} = await openMember({server, openApp});

  await pressAndConfirm(page, 'Remove from club');

  await expect(getText(page, 'No member matches')).toBeVisible();
});

test('a cash table is opened and closed', async ({server, openApp}) => {
  const {page} = await openConsole({server, openApp}, '/tables');

  await openCashTable(page, 'Main Game');
  await expect(getButton(page, /^Main Game Hold'em · 5 \/ 10/)).toBeVisible();

  await pressAndConfirm(page, 'Close table');
  await expect(getText(page, 'No open tables')).toBeVisible();
});

test('Invite players shows the invite link of the club', async ({server, openApp}) => {
  const {page} = await openConsole({server, openApp});

  await getButton(page, 'Invite players').click();

  await expect(page.getByRole('dialog')).toContainText('/i/');
});

test('closing the club ends its memberships and leaves the console', async ({server, openApp}) => {
  const {member, page} = await openConsole({server, openApp});

  await pressAndConfirm(page, 'Close club');

  await expect(page.getByRole('tab', {name: 'Discover'})).toBeVisible();
  expect(await member.call(walletRoutes.list)).toEqual([]);
});
