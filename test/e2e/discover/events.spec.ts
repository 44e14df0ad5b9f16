import {PAGE_SIZE} from '@feltside/contract';
import {DAY_MS, getDate, MINUTE_MS} from '../../../server/src/clock';
import {eventDays} from '../../../server/src/events/schema';
import {expect, test} from '../support/fixtures';

async function openEvents({server, openApp}) {
  const page = await openApp({
    user: await server.createUser(),
    path: '/discover',
    reducedMotion: 'reduce',
  });
  await page.getByRole('tab', {name: 'Events'}).click();
  return page;
}

function getEventCards(page) {
  return page.getByRole('button', {name: /seats? left/});
}

async function chooseFilters(page, names) {
  await page.getByRole('button', {name: /^Filters/}).click();
  for (const name of names) {
    await page.getByRole('radio', {name, exact: true}).click();
  }
  await page.getByRole('button', {name: 'Show events'}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('filtering by Omaha 5 and online lists only the matching event', async ({server, openApp}) => {
  await server.createEvent(await server.createClub(), {
    name: 'Five Card Frenzy',
    game: 'omaha5',
    mode: 'online',
  });
  await server.createEvent(await server.createClub({name: 'Doble Par'}), {
    game: 'holdem',
    mode: 'live',
  });
  const page = await openEvents({server, openApp});
  await expect(getEventCards(page)).toHaveCount(2);

  await chooseFilters(page, ['Omaha 5', 'Online']);

  await expect(getEventCards(page)).toHaveText([/Five Card Frenzy/]);
});

test("the country starts as the user's, and a change is remembered", async ({server, openApp}) => {
  await server.createEvent(await server.createClub(), {name: 'Porteño Open'});
  await server.createEvent(await server.createClub({country: 'AD'}), {name: 'Pyrenees Open'});
  const page = await openEvents({server, openApp});
  await expect(getEventCards(page)).toHaveText([/Porteño Open/]);

  await page.getByRole('button', {name: /^Filters/}).click();
  await page.getByRole('button', {name: 'Country: Argentina'}).click();
  await page.getByRole('radio', {name: 'Andorra'}).click();
  await page.reload();
  await page.getByRole('tab', {name: 'Events'}).click();

  await expect(getEventCards(page)).toHaveText([/Pyrenees Open/]);
});

test('Reset brings the events back when none match', async ({server, openApp}) => {
  await server.createEvent(await server.createClub());
  const page = await openEvents({server, openApp});
  await chooseFilters(page, ['Sit & Go']);
  await expect(page.getByText('No events match')).toBeVisible();

  await page.getByRole('button', {name: 'Reset'}).click();
  await expect(getEventCards(page)).toHaveCount(1);
});

test('events are grouped by date', async ({server, openApp}) => {
  const club = await server.createClub();
  await server.createEvent(club, {startAt: new Date('2090-03-05T23:30-03:00')});
  await server.createEvent(club, {startAt: new Date('2090-03-05T12:00-03:00')});
  await server.createEvent(club, {startAt: new Date('2090-03-06T12:00-03:00')});
  await server.createTable(club);
  const page = await openEvents({server, openApp});
  await expect(page.getByRole('heading')).toHaveText(['On now', 'Mar 5, 2090', 'Mar 6, 2090']);
});

test('scrolling loads the next page', async ({server, openApp}) => {
  const club = await server.createClub();
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await server.createEvent(club, {
      name: `Heat ${index}`,
      startAt: getDate(server.clock, DAY_MS + index * MINUTE_MS),
    });
  }
  const page = await openEvents({server, openApp});
  await page.getByText('Heat 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(`Heat ${PAGE_SIZE}`)).toBeVisible({timeout: 500});
  }).toPass();
});

test('an event page shows its fields and every day, in club time', async ({server, openApp}) => {
  const startTime = Date.parse('2090-03-05T20:00-03:00');
  const club = await server.createClub({currency: 'USD'});
  const event = await server.createEvent(club, {
    buyIn: 12_550,
    seatsTaken: 26,
    startAt: new Date(startTime),
  });
  await server.context.database.insert(eventDays).values(
    ['Day 1', 'Day 2', 'Final Table'].map((label, dayIndex) => ({
      eventId: event.id,
      label,
      dayIndex,
      startAt: new Date(startTime + dayIndex * DAY_MS),
    })),
  );
  const page = await openApp({user: await server.createUser(), path: `/events/${event.id}`});

  const expectedTexts = [
    'Registration open',
    'Tournament',
    "Hold'em",
    'Live',
    '$125.50',
    'US dollar',
    '14 seats left',
    'Day 1',
    'Day 2',
    'Final Table',
    'Mar 7, 2090, 8:00 PM',
  ];
  for (const text of expectedTexts) {
    await expect(page.getByText(text).first()).toBeVisible();
  }
});

test('a shared link opens the event for another member', async ({server, openApp}) => {
  const club = await server.createClub({isPrivate: true});
  const event = await server.createEvent(club);
  const page = await openApp({user: club.manager, path: `/events/${event.id}`});
  await page.getByRole('button', {name: 'Share'}).click();
  const link = await page.getByText(`${server.url}/i/`).textContent();

  const memberPage = await openApp({user: await server.createMember(club), path: link});

  await expect(memberPage).toHaveURL(`/events/${event.id}`);
  await expect(memberPage.getByRole('heading', {name: event.name})).toBeVisible();
});

test('an online cash event leads to its table', async ({server, openApp}) => {
  const table = await server.createTable(await server.createClub());
  const page = await openEvents({server, openApp});
  await getEventCards(page).click();
  await page.getByRole('button', {name: 'Go to table'}).click();
  await expect(page).toHaveURL(`/tables/${table.id}`);
});
