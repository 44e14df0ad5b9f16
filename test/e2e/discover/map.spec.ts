import {WEEKDAYS} from '@feltside/contract';
import {seedLogo} from '../../../dev/server/seed/sampleLogos';
import {
  readLocalStorage,
  waitForServiceWorker,
  waitUntilPersisted,
} from '../account/offlineStorage';
import {expect, test} from '../support/fixtures';
import {dragMap, getMap, getMarker} from '../support/mapPage';

const ALWAYS_OPEN = Object.fromEntries(WEEKDAYS.map(day => [day, {open: '00:00', close: '00:00'}]));
/** 1.2 km north of the default club. */
const USER_POSITION = {latitude: -34.610012, longitude: -58.371456};
const WITH_LOCATION = {permissions: ['geolocation'], geolocation: USER_POSITION};
const PALERMO = {name: 'Palermo All-In', latitude: -34.5858, longitude: -58.4278};
const CORDOBA = {
  name: 'La Cañada',
  address: 'Belgrano 640, Córdoba',
  latitude: -31.42,
  longitude: -64.19,
};

async function openMap({server, openApp}, {country = 'AR', ...options} = {}) {
  return openApp({
    user: await server.createUser({country}),
    path: '/discover',
    reducedMotion: 'reduce',
    ...options,
  });
}

test("with location denied, the map centres on the profile's country and shows the banner", async ({
  server,
  openApp,
}) => {
  await server.createClub({name: 'Centre', latitude: 46.45, longitude: 2.2});
  await server.createClub({name: 'Brest', latitude: 48.39, longitude: -4.49});
  await server.createClub({name: 'Berlin', latitude: 52.52, longitude: 13.4});
  const page = await openMap({server, openApp}, {country: 'FR', permissions: []});

  await expect(page.getByText('Location is off in your settings.')).toBeVisible();
  await expect(getMarker(page, 'Brest')).toBeInViewport();
  await expect(getMarker(page, 'Berlin')).not.toBeInViewport();
  const {x, y, width} = await getMarker(page, 'Centre').boundingBox();
  expect(Math.abs(x + width / 2 - page.viewportSize().width / 2)).toBeLessThan(5);
  expect(Math.abs(y - page.viewportSize().height / 2)).toBeLessThan(60);

  await page.getByRole('button', {name: 'Enable location'}).click();
  await expect(page.getByRole('dialog', {name: 'Allow location for this site'})).toBeVisible();
});

test('enabling location moves to the user and the nearest clubs', async ({server, openApp}) => {
  await server.createClub();
  await server.createClub(PALERMO);
  const page = await openMap({server, openApp}, {geolocation: USER_POSITION});
  await expect(page.getByText('Find the clubs nearest to you.')).toBeVisible();

  await page.context().grantPermissions(['geolocation']);
  await page.getByRole('button', {name: 'Enable location'}).click();

  await expect(getMarker(page, 'River Room')).toBeInViewport();
  await expect(getMarker(page, PALERMO.name)).toBeInViewport();
  await expect(page.getByRole('img', {name: 'Your location'})).toBeInViewport();
});

test('the locate button returns to the user', async ({server, openApp}) => {
  await server.createClub();
  await server.createClub(PALERMO);
  const page = await openMap({server, openApp}, WITH_LOCATION);
  const userDot = page.getByRole('img', {name: 'Your location'});
  await expect(getMarker(page, 'River Room')).toBeInViewport();
  await dragMap(page, {x: 190, y: 0});
  await expect(userDot).not.toBeInViewport();

  await page.getByRole('button', {name: 'Show my location'}).click();
  await expect(userDot).toBeInViewport();
});

test("a pin carries the logo and opens the club's sheet", async ({server, openApp}) => {
  const logoId = await seedLogo(server.context, (await server.createUser()).id, 0);
  const club = await server.createClub({logoId, hours: ALWAYS_OPEN, ratingSum: 14, ratingCount: 3});
  await server.createEvent(club);
  await server.createTable(club);
  const page = await openMap({server, openApp}, WITH_LOCATION);
  const pin = getMarker(page, 'River Room, Game on now');
  await expect(pin.locator('img')).toHaveAttribute('src', new RegExp(logoId));

  await pin.click();

  const sheet = page.getByRole('dialog', {name: 'River Room'});
  for (const text of [
    '4.7 (3)',
    '1.2 km',
    'Open 24 hours',
    'Friday Deepstack',
    'Call',
    'View club',
  ]) {
    await expect(sheet.getByText(text)).toBeInViewport();
  }
});

test('a cluster zooms in, and the map keeps that view after a visit to a club', async ({
  server,
  openApp,
}) => {
  await server.createClub();
  await server.createClub(PALERMO);
  const page = await openMap({server, openApp});
  await getMarker(page, '2 clubs').click();
  await getMarker(page, PALERMO.name).click();
  await expect(page.getByText('No events are planned yet.')).toBeInViewport();
  const expectedBox = await getMarker(page, PALERMO.name).boundingBox();

  await page.getByRole('button', {name: 'View club'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Events'}).click();
  await page.getByRole('tab', {name: 'Map'}).click();

  await expect(page.getByRole('button', {name: 'View club'})).toBeInViewport();
  expect(await getMarker(page, PALERMO.name).boundingBox()).toEqual(expectedBox);
});

test('each of the clubs at one address can be chosen', async ({server, openApp}) => {
  await server.createClub({name: 'Upstairs'});
  await server.createClub({name: 'Downstairs'});
  const page = await openMap({server, openApp});
  for (const name of ['Upstairs', 'Downstairs']) {
    await getMarker(page, '2 clubs here').press('Enter');
    await page.getByRole('dialog').getByRole('button', {name}).click();
    await expect(page.getByRole('dialog', {name})).toBeVisible();
  }
});

test('a search ignores case and accents, and leads to the pin', async ({server, openApp}) => {
  await server.createClub();
  await server.createClub(CORDOBA);
  const page = await openMap({server, openApp});
  await page.getByLabel('Club name or address').fill(' CORDOBA canada');
  await expect(page.getByRole('button', {name: 'Show on map'})).toHaveText([CORDOBA.address]);

  await page.getByRole('button', {name: 'Show on map'}).click();

  await expect(page.getByRole('dialog', {name: CORDOBA.name})).toBeVisible();
  await expect(getMarker(page, CORDOBA.name)).toBeInViewport();
});

test('Open now hides the clubs that are closed', async ({server, openApp}) => {
  await server.createClub({hours: ALWAYS_OPEN});
  await server.createClub(PALERMO);
  const page = await openMap({server, openApp});
  await expect(getMarker(page, '2 clubs')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Open now'}).click();
  await expect(getMap(page).getByRole('button')).toHaveAccessibleName('River Room');
});

test('the list runs from the nearest club to the farthest', async ({server, openApp}) => {
  for (const club of [CORDOBA, {}, PALERMO]) {
    await server.createClub(club);
  }
  const page = await openMap({server, openApp}, WITH_LOCATION);
  await page.getByRole('checkbox', {name: 'List'}).click();
  await expect(page.getByRole('button', {name: /km/})).toHaveText([
    /River Room.*1\.2 km/,
    /Palermo All-In.*5\.8 km/,
    /La Cañada.*648 km/,
  ]);
});

test('clubs on both sides of the 180th meridian show together', async ({server, openApp}) => {
  await server.createClub({name: 'Suva', latitude: -18.14, longitude: 178.44});
  await server.createClub({name: 'Lakeba', latitude: -18.2, longitude: -178.8});
  const page = await openMap({server, openApp}, {country: 'FJ'});
  await expect(getMarker(page, 'Suva')).toBeInViewport();
  await expect(getMarker(page, 'Lakeba')).toBeInViewport();
});

test('an empty area offers the nearest club', async ({server, openApp}) => {
  await server.createClub();
  await server.createClub(CORDOBA);
  const page = await openMap({server, openApp}, {country: 'MX'});
  await page.getByRole('button', {name: 'Show nearest'}).click();
  await expect(getMarker(page, CORDOBA.name)).toBeInViewport();
});

test('pins stay while the next area loads', async ({server, openApp}) => {
  await server.createClub();
  await server.createClub(PALERMO);
  const page = await openMap({server, openApp});
  await expect(getMarker(page, '2 clubs')).toBeVisible();
  await page.route('**/api/map/clubs?*', () => {});
  await getMarker(page, '2 clubs').click();
  await expect(getMarker(page, 'River Room')).toBeInViewport();
});

test("the clubs are saved for offline use, and the user's position is not", async ({
  server,
  openApp,
}) => {
  await server.createClub(PALERMO);
  const page = await openMap({server, openApp}, {...WITH_LOCATION, serviceWorkers: 'allow'});
  await expect(getMarker(page, PALERMO.name)).toBeVisible();
  await page.getByRole('checkbox', {name: 'List'}).click();
  await page.getByRole('button', {name: '5.8 km'}).click();
  await waitUntilPersisted(page, 'formattedPhone');
  expect(await readLocalStorage(page)).not.toMatch(/-34\.61|-58\.37/);
  await waitForServiceWorker(page);

  await page.context().setOffline(true);
  await page.goto('/discover');

  await expect(getMarker(page, PALERMO.name)).toBeInViewport();
  await page.getByRole('checkbox', {name: 'List'}).click();
  await expect(page.getByRole('button', {name: '5.8 km'})).toBeVisible();
});

test('the base map follows the theme', async ({server, openApp}) => {
  const page = await openMap({server, openApp}, {country: 'MN', colorScheme: 'light'});
  const getMedianGreen = () =>
    getMap(page)
      .locator('canvas')
      .first()
      .evaluate(canvas => {
        const {data} = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
        const greens = data.filter((_value, index) => index % 4 === 1).sort();
        return greens[greens.length / 2];
      });
  await expect.poll(getMedianGreen).toBe(0xed);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect.poll(getMedianGreen).toBe(0x2e);
});

test.describe('with a tile address', () => {
  const environment = {
    MAP_TILE_URL: 'https://tiles.feltside.test/{z}/{x}/{y}.png',
    MAP_TILE_ATTRIBUTION: 'Test Tiles',
  };
  test.use({serverOptions: {environment}});

  test("the map shows the operator's street tiles and their credit", async ({server, openApp}) => {
    const page = await openMap({server, openApp}, {path: null});
    await page.route('https://tiles.feltside.test/**', route =>
      route.fulfill({path: 'public/icon-192.png'}),
    );
    await page.goto('/discover');
    await expect(getMap(page).locator('img').first()).toHaveJSProperty('naturalWidth', 192);
    await expect(getMap(page)).toContainText('Test Tiles');
  });
});
