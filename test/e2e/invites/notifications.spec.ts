import {joinClub} from '../../support/inviteScenarios';
import {installFakeNotifications, interceptSocket} from '../support/device';
import {expect, test} from '../support/fixtures';
import {getButton, getHeading} from './invitePage';

test('a notification sent while the socket is down arrives on reconnecting', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub({isPrivate: true});
  const page = await openApp({user: club.manager, path: null});
  const socket = await interceptSocket(page);
  await page.goto('/play');
  await expect.poll(() => server.context.io.sockets.sockets.size).toBe(1);
  await socket.dropConnection();
  await expect(page.getByText("We can't reach Feltside")).toBeVisible();
  await joinClub(await server.createUser(), club);

  socket.restoreConnection();
  await page.getByRole('alert').getByText('New join request').click();

  await expect(getHeading(page, 'Join requests')).toBeVisible();
});

test('opening the list clears the count, and explains a denied permission', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub({isPrivate: true});
  await joinClub(await server.createUser(), club);
  await joinClub(await server.createUser(), club);
  const page = await openApp({user: club.manager, path: null});
  await installFakeNotifications(page, 'denied');
  await page.goto('/play');

  await getButton(page, 'Notifications, 2 unread').click();

  await expect(page.getByText('New', {exact: true})).toHaveCount(2);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});
