import {walletRoutes} from '@feltside/contract';
import {HOUR_MS} from '../../../server/src/clock';
import {createTournament, registerUser} from '../../support/tournamentScenarios';
import {expect, test} from '../support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', {name, exact: true});
}

test('a player short of chips requests them, and registers once approved', async ({
  server,
  openApp,
}) => {
  const {club, event} = await createTournament(server, 2);
  const user = await server.createUser();
  const page = await openApp({user, path: `/events/${event.id}`});

  await getButton(page, 'Join the club').click();
  await getButton(page, 'Request chips').click();
  await getButton(page, 'Send request').click();
  await expect(page.getByText('Request sent to the club.')).toBeVisible();
  const [{latestChipRequest}] = await user.call(walletRoutes.list);
  await club.manager.call(walletRoutes.resolveChipRequest, {
    params: {clubId: club.id, chipRequestId: latestChipRequest.id},
    body: {decision: 'approved'},
  });
  await getButton(page, 'Register for 100').click();
  await page.getByRole('tab', {name: 'Entrants'}).click();

  await expect(page.getByTestId('entrants')).toContainText('Alex (you)');
});

test('a registration is listed on Play and in My bookings until it is given up', async ({
  server,
  openApp,
}) => {
  const {club, event} = await createTournament(server, 0);
  const user = await server.createMember(club, {chips: 1000});
  await registerUser(user, event);
  const page = await openApp({user, path: '/play'});
  const card = page.getByRole('button', {name: /Sunday Major.*Registered/});

  await expect(card).toBeVisible();
  await page.getByRole('tab', {name: 'Bookings'}).click();
  await expect(page.getByRole('heading', {name: 'My bookings'})).toBeVisible();
  await card.click();
  await getButton(page, 'Unregister').click();
  await getButton(page.getByRole('dialog'), 'Unregister').click();
  await expect(page.getByText('Chips in your club wallet: 1,000')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', {name: 'My bookings'})).toBeVisible();
  await expect(card).toBeHidden();
});

test('the table opens by itself at the start, with a notice of table and seat', async ({
  server,
  openApp,
}) => {
  const {club, event} = await createTournament(server, 1);
  const user = await server.createMember(club, {chips: 1000});
  const page = await openApp({user, path: `/events/${event.id}`});
  await getButton(page, 'Register for 100').click();
  await expect(page.getByText("You're registered")).toBeVisible();

  await server.advanceClock(HOUR_MS);

  await expect(page.getByText(/Sunday Major: table 1, seat [12]\./)).toBeVisible();
  await expect(page.getByTestId('felt')).toBeVisible();
});

test("the wallet's buy-in entry opens its tournament", async ({server, openApp}) => {
  const {club, event} = await createTournament(server, 0);
  const user = await server.createMember(club, {chips: 1000});
  await registerUser(user, event);
  const page = await openApp({user, path: `/wallets/${club.id}`});

  await page.getByRole('button', {name: /Buy-in.*Sunday Major/}).click();

  await expect(page.getByText("You're registered")).toBeVisible();
});
