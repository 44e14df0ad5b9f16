import {createInvite, createTableInvite, resolveJoinRequest} from '../../support/inviteScenarios';
import {fetchBalance} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';
import {getButton, getHeading} from './invitePage';

async function requestToJoin(page) {
  await getButton(page, 'Request to join').click();
  await expect(getHeading(page, 'Waiting for a manager')).toBeVisible();
}

test('a non-member requests to join, and the table opens on approval', async ({
  server,
  openApp,
}) => {
  const {club, invite} = await createTableInvite(server, {isPrivate: true});
  const guest = await server.createUser({displayName: 'Sam'});
  const managerPage = await openApp({user: club.manager, path: '/play'});
  const guestPage = await openApp({user: guest, path: invite.path});
  await expect(getHeading(guestPage, 'Marta invited you to a table at River Room')).toBeVisible();
  await expect(guestPage.getByText('Main Game')).toHaveCount(0);

  await requestToJoin(guestPage);
  await getButton(managerPage, 'Notifications, 1 unread').click();
  await managerPage.getByRole('button', {name: /New join request.*Today/}).click();
  await expect(managerPage.getByRole('group', {name: 'Sam'})).toContainText('Invited by Marta');
  await getButton(managerPage, 'Approve').click();
  await managerPage.getByLabel('Opening chips').fill('1,500');
  await getButton(managerPage, 'Add to club').click();

  await expect(getHeading(guestPage, 'Main Game')).toBeVisible();
  await expect(getHeading(managerPage, 'All caught up')).toBeVisible();
  await expect(managerPage.getByRole('dialog')).toBeHidden();
  expect(await fetchBalance(guest)).toBe(1500);
});

test('a rejection is shown on the waiting screen', async ({server, openApp}) => {
  const {club, invite} = await createTableInvite(server, {isPrivate: true});
  const managerPage = await openApp({user: club.manager, path: `/clubs/${club.id}/requests`});
  const guestPage = await openApp({user: await server.createUser(), path: invite.path});
  await requestToJoin(guestPage);

  await getButton(managerPage, 'Reject').click();
  await managerPage.getByRole('dialog').getByRole('button', {name: 'Reject'}).click();

  await expect(getHeading(guestPage, 'Your request was declined')).toBeVisible();
});

test('a guest who has left gets an e-mail and a notification that opens the event', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub({isPrivate: true});
  const event = await server.createEvent(club);
  const invite = await createInvite(club.manager, 'event', event);
  const guest = await server.createUser();
  const page = await openApp({user: guest, path: invite.path});
  await requestToJoin(page);
  await page.goto('about:blank');

  await resolveJoinRequest(club, guest, 'approved');
  await page.goto('/notifications');
  await page.getByRole('button', {name: /You're in/}).click();

  await expect(page).toHaveURL(`/events/${event.id}`);
  expect(server.outbox.mails).toMatchObject([
    {to: guest.email, text: expect.stringContaining(invite.url)},
  ]);
});
