import {reviewRoutes} from '@feltside/contract';
import {expect, test} from '../support/fixtures';

function openClub(openApp, club, user) {
  return openApp({user, path: `/clubs/${club.id}`, reducedMotion: 'reduce'});
}

test('a club page shows its contact details, hours, events and tables', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub({hours: {fri: {open: '20:00', close: '04:00'}}});
  await server.createEvent(club);
  await server.createTable(club);
  const page = await openClub(openApp, club, await server.createUser());
  await page.getByRole('button', {name: 'Opening hours'}).click();

  await expect(page.getByText('Friday8:00 PM – 4:00 AM')).toBeVisible();
  for (const text of [club.address, '+54 11 5555 0120', 'Friday Deepstack', 'Main Game']) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('joining a public club opens its wallet and tables at once', async ({server, openApp}) => {
  const club = await server.createClub();
  await server.createTable(club);
  const page = await openClub(openApp, club, await server.createUser());

  await page.getByRole('button', {name: 'Join', exact: true}).click();

  await expect(page.getByRole('button', {name: 'Sit at Main Game'})).toBeVisible();
  await page.getByRole('button', {name: 'Wallet'}).click();
  await expect(page).toHaveURL(`/wallets/${club.id}`);
});

test('a private club takes a request and shows no events or tables', async ({server, openApp}) => {
  const club = await server.createClub({isPrivate: true});
  await server.createEvent(club);
  await server.createTable(club);
  const page = await openClub(openApp, club, await server.createUser());

  await page.getByRole('button', {name: 'Request to join'}).click();

  await expect(page.getByText('Request sent.')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Private club'})).toBeVisible();
  await expect(page.getByText(/Friday Deepstack|Main Game/)).toHaveCount(0);
});

test('a member writes a review and edits it', async ({server, openApp}) => {
  const club = await server.createClub();
  const page = await openClub(openApp, club, await server.createMember(club));
  await page.getByRole('button', {name: 'Write review'}).click();
  await page.getByLabel('Comment').fill('Great <b>dealers</b>');
  await page.getByRole('button', {name: 'Publish', exact: true}).click();
  await expect(page.getByText('Choose from 1 to 5 stars.')).toBeVisible();
  await page.getByRole('radio', {name: '5 stars'}).click();
  await page.getByRole('button', {name: 'Publish', exact: true}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Great <b>dealers</b>')).toBeVisible();

  await page.getByRole('button', {name: 'Edit review'}).click();
  await expect(page.getByLabel('Comment')).toHaveValue('Great <b>dealers</b>');
  await page.getByRole('radio', {name: '3 stars'}).click();
  await page.getByRole('button', {name: 'Publish', exact: true}).click();
  await expect(page.getByRole('img', {name: 'Rated 3.0 out of 5, 1 review'})).toBeVisible();
});

test('a reported review disappears for the reader', async ({server, openApp}) => {
  const club = await server.createClub();
  const author = await server.createMember(club, {displayName: 'Nico'});
  await author.call(reviewRoutes.save, {params: {clubId: club.id}, body: {stars: 1, text: 'Spam'}});
  const page = await openClub(openApp, club, await server.createUser());

  await page.getByRole('button', {name: 'Report the review by Nico'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Report'}).click();

  await expect(page.getByText('No reviews yet.')).toBeVisible();
});
