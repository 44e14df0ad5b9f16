import {notificationRoutes, PAGE_SIZE} from '@feltside/contract';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {createNotifications} from './notify';

const fetchPage = (user, cursor) => user.call(notificationRoutes.list, {query: {cursor}});
const getAmount = notification => notification.payload.values.amount;

/** A user whose notifications have the amounts 1 to `count`, oldest first. */
async function createNotifiedUser(server, count) {
  const user = await server.createUser();
  const drafts = Array.from({length: count}, (_, index) => ({
    userId: user.id,
    payload: {type: 'chips_approved', link: '/wallets', values: {amount: index + 1}},
  }));
  await createNotifications(server.context, drafts);
  return user;
}

test("the pages hold each of the user's own notifications once, newest first", async ({server}) => {
  const count = PAGE_SIZE + 2;
  const user = await createNotifiedUser(server, count);
  await createNotifiedUser(server, 1);

  const firstPage = await fetchPage(user);
  const secondPage = await fetchPage(user, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(getAmount)).toEqual(
    Array.from({length: count}, (_, index) => count - index),
  );
});

test('marking a range as read leaves the rest unread', async ({server}) => {
  const user = await createNotifiedUser(server, 4);
  const [newest, third, second] = (await fetchPage(user)).items;

  await user.call(notificationRoutes.markRead, {body: {firstId: second.id, lastId: third.id}});

  expect(await user.call(notificationRoutes.getUnread)).toEqual({count: 2, latest: newest});
});

test("a user cannot mark another's notifications as read", async ({server}) => {
  const user = await createNotifiedUser(server, 2);
  const otherUser = await server.createUser();

  await otherUser.call(notificationRoutes.markRead, {
    body: {firstId: 0, lastId: Number.MAX_SAFE_INTEGER},
  });

  expect(await user.call(notificationRoutes.getUnread)).toMatchObject({count: 2});
});

test('a batch that exceeds the parameter limit of one statement is stored', async ({server}) => {
  const user = await createNotifiedUser(server, 17_000);

  expect((await user.call(notificationRoutes.getUnread)).count).toBe(17_000);
});
