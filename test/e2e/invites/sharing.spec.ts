import {inviteRoutes} from '@feltside/contract';
import {createInvite, createTableInvite} from '../../support/inviteScenarios';
import {expect, test} from '../support/fixtures';
import {getButton, getHeading} from './invitePage';

function fetchInvitation(server, url) {
  return server.call(inviteRoutes.get, {params: {code: url.split('/').at(-1)}});
}

async function revokeLink(page) {
  await getButton(page, 'Revoke link').click();
  await getButton(page, 'Revoke').click();
}

test("a table's link can be copied, and revoking it gives a new one", async ({server, openApp}) => {
  const {club, table, invite} = await createTableInvite(server);
  const page = await openApp({
    user: club.manager,
    path: `/tables/${table.id}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getButton(page, 'Invite friends').click();
  await expect(page.getByRole('img', {name: 'QR code'}).locator('svg')).toBeVisible();

  await getButton(page, 'Copy link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(invite.url);
  await revokeLink(page);

  await expect(page.getByText(`${server.url}/i/`)).not.toHaveText(invite.url);
  await expect(fetchInvitation(server, invite.url)).rejects.toMatchObject({code: 'invite_revoked'});
});

test("an event's link goes to the system share sheet with a message", async ({server, openApp}) => {
  const event = await server.createEvent(await server.createClub());
  const page = await openApp({user: await server.createUser(), path: null});
  await page.addInitScript(() => {
    navigator.share = async content => Object.assign(window, {sharedContent: content});
  });
  await page.goto(`/events/${event.id}`);

  await getButton(page, 'Share').click();
  await getButton(page, 'Share link').click();

  const {text, url} = await page.evaluate(() => window.sharedContent);
  expect(text).toBe('Join me for Friday Deepstack at River Room on Feltside.');
  expect(await fetchInvitation(server, url)).toMatchObject({destination: {event: {id: event.id}}});
});

test("a manager revokes a member's link", async ({server, openApp}) => {
  const club = await server.createClub();
  const invite = await createInvite(await server.createMember(club), 'club', club);
  const page = await openApp({user: club.manager, path: `/clubs/${club.id}/requests`});

  await getButton(page, 'Invite links').click();
  await revokeLink(page);

  await expect(getHeading(page, 'No active links')).toBeVisible();
  await expect(fetchInvitation(server, invite.url)).rejects.toMatchObject({code: 'invite_revoked'});
});
