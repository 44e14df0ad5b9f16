import type {Locator, Page} from '@playwright/test';
import {BUBBLE_ROW_HEIGHT} from '../../../src/theme/tableLayout';
import {EIGHT_TABLES, startTables, TWO_TABLES} from '../../support/multiTableScenario';
import {connectMember} from '../../support/tableScenarios';
import {registerUser} from '../../support/tournamentScenarios';
import {getBubbles, switchToTable} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {getTableHeading, leaveTable} from '../support/tablePage';

const viewport = {width: 360, height: 640};
const CONTENT_SELECTOR = 'button, input, h1, [role=group], [role=img], [role=tab], [dir=auto]';

/** The labels of the controls, cards, seats, texts and other bubbles that lie under a bubble. */
function listCoveredElements(scope: Page | Locator) {
  return scope.locator(CONTENT_SELECTOR).evaluateAll(elements => {
    const bubbles = [...document.querySelectorAll('[data-testid=bubble]')];
    const overlaps = (first: DOMRect, second: DOMRect) =>
      Math.min(first.right, second.right) > Math.max(first.left, second.left) &&
      Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top);
    return elements
      .filter(element => !element.parentElement.closest('[data-testid=bubble]'))
      .filter(element =>
        bubbles.some(
          bubble =>
            bubble !== element &&
            overlaps(bubble.getBoundingClientRect(), element.getBoundingClientRect()),
        ),
      )
      .map(element => element.ariaLabel ?? element.textContent);
  });
}

async function startSitAndGo(server, club, entrants) {
  const event = await server.createEvent(club, {
    type: 'sitgo',
    mode: 'online',
    seatsTotal: entrants.length,
    buyIn: 100,
    startingStack: 1000,
    blindMinutes: 5,
  });
  for (const entrant of entrants) {
    await registerUser(entrant, event);
  }
}

// Tournament seats have no limit, so they can fill a second row of bubbles.
for (const {cashCount, tournamentCount} of [
  {cashCount: 2, tournamentCount: 0},
  {cashCount: 7, tournamentCount: 0},
  {cashCount: 7, tournamentCount: 3},
]) {
  const bubbleCount = cashCount + tournamentCount;
  test(`${bubbleCount} bubbles cover nothing at a full nine-seat table`, async ({
    server,
    openApp,
  }) => {
    const {club, ana, ben} = await startTables(server, EIGHT_TABLES.slice(0, cashCount));
    for (let index = 0; index < tournamentCount; index += 1) {
      await startSitAndGo(server, club, [ana, ben]);
    }
    const table = await server.createTable(club, {name: 'Nine Seats', maxSeats: 9});
    await ana.player.sit(table.id, 400);
    for (let seatIndex = 1; seatIndex < 9; seatIndex += 1) {
      const {player} = await connectMember(server, club);
      await player.sit(table.id, 400);
    }
    await server.advanceTableUntil(table.id, ({hand}) => hand);

    const page = await openApp({user: ana, path: `/tables/${table.id}`, viewport});

    await expect(getTableHeading(page, 'Nine Seats')).toBeVisible();
    await expect(getBubbles(page)).toHaveCount(bubbleCount);
    await expect.poll(() => listCoveredElements(page)).toEqual([]);
  });
}

test('eight bubbles cover nothing on a list screen', async ({server, openApp}) => {
  const {ana} = await startTables(server, EIGHT_TABLES);

  const page = await openApp({user: ana, path: '/play', viewport});

  await expect(getBubbles(page)).toHaveCount(8);
  await expect(page.getByRole('heading', {name: 'My seats'})).toBeVisible();
  await expect.poll(() => listCoveredElements(page)).toEqual([]);
});

test('bubbles move clear of a sheet, and stay usable above it', async ({server, openApp}) => {
  const {club, ana} = await startTables(server, TWO_TABLES);
  await server.createTable(club, {name: 'Big Game'});
  const page = await openApp({user: ana, path: '/play', viewport});

  await page.getByRole('button', {name: 'Sit at Big Game'}).click();
  await page.getByRole('button', {name: /^Buy in/}).click({trial: true});

  await expect.poll(() => listCoveredElements(page.getByRole('dialog'))).toEqual([]);
  await switchToTable(page, 'Omaha Night');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tall sheet stays clear of two rows of bubbles', async ({server, openApp}) => {
  const {club, ana, ben, tableIds} = await startTables(server, EIGHT_TABLES);
  await startSitAndGo(server, club, [ana, ben]);
  await startSitAndGo(server, club, [ana, ben]);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`, viewport});
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', {name: 'Hand history'}).click();
  await sheet.getByRole('button', {name: 'Close'}).click({trial: true});

  await expect(getBubbles(page)).toHaveCount(9);
  expect((await sheet.boundingBox()).y).toBeGreaterThanOrEqual(2 * BUBBLE_ROW_HEIGHT);
});

test('a toast appears clear of the bubbles', async ({server, openApp}) => {
  const {ana, tableIds} = await startTables(server, EIGHT_TABLES.slice(0, 5));
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`, viewport});

  await leaveTable(page);

  const toast = page.getByRole('alert');
  await toast.getByRole('button').click({trial: true});
  expect(await listCoveredElements(toast)).toEqual([]);
});

test('a bubble is usable above a dialog', async ({server, openApp}) => {
  const {ana, tableIds} = await startTables(server, TWO_TABLES);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`, viewport});
  await page.getByRole('button', {name: 'Leave table'}).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await switchToTable(page, 'Omaha Night');

  await expect(page.getByRole('dialog')).toBeHidden();
});
