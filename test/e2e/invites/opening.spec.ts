import {inviteRoutes, tableRoutes} from '@feltside/contract';
import {createInvite, createTableInvite, fillTable} from '../../support/inviteScenarios';
import {connectMember, fetchBalance} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';
import {getSeat} from '../support/tablePage';
import {enterInvite, getButton, getHeading} from './invitePage';

test('a member lands on the table without a buy-in, and Back leads to Play', async ({
  server,
  openApp,
}) => {
  const {club, invite} = await createTableInvite(server, {isPrivate: true});
  const member = await server.createMember(club, {chips: 1000});

  const page = await openApp({user: member, path: `${invite.path}?utm_source=chat`});

  await expect(getButton(page, 'Sit down')).toBeVisible();
  expect(await fetchBalance(member)).toBe(1000);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', {name: 'Play', selected: true})).toBeVisible();
});

test('the link wins over a seat elsewhere, which becomes a bubble', async ({server, openApp}) => {
  const {club, invite} = await createTableInvite(server);
  const sideTable = await server.createTable(club, {name: 'Side Game'});
  const member = await connectMember(server, club);
  await member.player.sit(sideTable.id, 400);

  const page = await openApp({user: member, path: invite.path});

  await expect(page.getByRole('button', {name: /^Side Game.*stack 400/})).toBeVisible();
  await expect(getHeading(page, 'Main Game')).toBeVisible();
});

test('a guest joins a public club in one tap, and gets chips at the table', async ({
  server,
  openApp,
}) => {
  const {club, invite} = await createTableInvite(server);
  const managerPage = await openApp({user: club.manager, path: `/clubs/${club.id}/requests`});
  const guestPage = await openApp({user: await server.createUser(), path: invite.path});

  await getButton(guestPage, 'Join and continue').click();
  await getButton(guestPage, 'Request chips').click();
  await getButton(guestPage, 'Send request').click();
  await getButton(managerPage, 'Approve').click();
  await getButton(guestPage, 'Sit down').click();
  await guestPage
    .getByRole('dialog')
    .getByRole('button', {name: /^Buy in/})
    .click();

  await expect(getSeat(guestPage, 'You')).toBeVisible();
});

test('a full table says so, and can be watched', async ({server, openApp}) => {
  const {club, table, invite} = await createTableInvite(server);
  await fillTable(server, club, table);
  const page = await openApp({user: club.manager, path: invite.path});
  await expect(getHeading(page, 'This table is full')).toBeVisible();

  await getButton(page, 'Watch the table').click();

  await expect(getHeading(page, 'Main Game')).toBeVisible();
});

test("a closed table offers the club's other tables", async ({server, openApp}) => {
  const {club, table, invite} = await createTableInvite(server);
  await server.createTable(club, {name: 'Side Game'});
  await club.manager.call(tableRoutes.close, {params: {tableId: table.id}});
  const page = await openApp({user: club.manager, path: invite.path});
  await expect(getHeading(page, 'This table has closed')).toBeVisible();

  await page.getByRole('button', {name: /^Side Game/}).click();

  await expect(getHeading(page, 'Side Game')).toBeVisible();
});

test('an event that is over leads to its club', async ({server, openApp}) => {
  const club = await server.createClub();
  const event = await server.createEvent(club, {status: 'finished'});
  const invite = await createInvite(club.manager, 'event', event);
  const page = await openApp({user: await server.createUser(), path: invite.path});
  await expect(getHeading(page, 'This event is over')).toBeVisible();

  await getButton(page, 'View club').click();

  await expect(page).toHaveURL(`/clubs/${club.id}`);
});

test('a revoked link leads to Discover', async ({server, openApp}) => {
  const {club, invite} = await createTableInvite(server);
  await club.manager.call(inviteRoutes.revoke, {params: {code: invite.code}});
  const page = await openApp({user: club.manager, path: invite.path});
  await expect(getHeading(page, 'This link was revoked')).toBeVisible();

  await getButton(page, 'Find a club').click();

  await expect(page.getByRole('tab', {name: 'Discover', selected: true})).toBeVisible();
});

test('an unknown link lets the user enter the code', async ({server, openApp}) => {
  const {club, invite} = await createTableInvite(server);
  const page = await openApp({user: club.manager, path: invite.path.slice(0, -3)});
  await expect(getHeading(page, "We can't find this invite")).toBeVisible();

  await getButton(page, 'Enter a code').click();
  await enterInvite(page, invite.code);

  await expect(getHeading(page, 'Main Game')).toBeVisible();
});

test('Play opens an event from a pasted message, after refusing a wrong code', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub();
  const event = await server.createEvent(club);
  const invite = await createInvite(club.manager, 'event', event);
  const page = await openApp({user: await server.createMember(club), path: '/play'});
  await getButton(page, 'Have an invite?').click();
  await enterInvite(page, '0000 0000 0000');
  await expect(page.getByText('No invite has this code')).toBeVisible();

  await enterInvite(page, `Come along! ${invite.url.toLowerCase()}?fbclid=abc123.`);

  await expect(page).toHaveURL(`/events/${event.id}`);
  await expect(page.getByText('Friday Deepstack')).toBeVisible();
});
