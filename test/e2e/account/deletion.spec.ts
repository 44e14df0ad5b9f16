import {memberRoutes} from '@feltside/contract';
import {findColumnsContaining} from '../../support/searchDatabase';
import {startHeadsUpHand} from '../../support/tableScenarios';
import {expect, test} from '../support/fixtures';

test('a player deletes their account during a hand', async ({server, openApp}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const {sessionId} = ben.player.views.get(tableId).me;
  const page = await openApp({user: ana, path: '/profile/delete'});
  await expect(page.getByText('You will lose these chips')).toBeVisible();
  await expect(page.getByText('1,000')).toBeVisible();

  await page.getByRole('button', {name: 'Delete my account'}).click();
  await page.getByRole('button', {name: 'Delete for good'}).click();

  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  expect(await findColumnsContaining(server, [ana.email])).toEqual([]);
  await server.advanceTableUntil(tableId, table => !table.hand);
  const historyPage = await openApp({user: ben, path: `/sessions/${sessionId}`});
  await expect(historyPage.getByText('Former player').first()).toBeVisible();
});

test('the last manager must hand over the club first', async ({server, openApp}) => {
  const club = await server.createClub();
  const member = await server.createMember(club);
  const page = await openApp({user: club.manager, path: '/profile'});
  const deleteButton = page.getByRole('button', {name: 'Delete my account'});
  await page.getByRole('button', {name: 'Delete account'}).click();
  await expect(page.getByText("You're the only manager of this club")).toBeVisible();
  await expect(deleteButton).toBeDisabled();

  await club.manager.call(memberRoutes.setRole, {
    params: {clubId: club.id, userId: member.id},
    body: {role: 'manager'},
  });

  await expect(deleteButton).toBeEnabled();
});
