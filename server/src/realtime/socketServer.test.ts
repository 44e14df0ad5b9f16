import {eq} from 'drizzle-orm';
import {expect} from 'vitest';
import {waitForEvent} from '../../../test/support/connectSocket';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';
import {authSessions} from '../accounts/schema';
import {MESSAGE_RATE_LIMIT} from './messageRateLimit';

function exhaustRateLimit({socket}) {
  const {max} = MESSAGE_RATE_LIMIT;
  return Promise.all(Array.from({length: max}, () => socket.emitWithAck('connection:check')));
}

test('an intent over the rate limit is refused and changes nothing', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  await exhaustRateLimit(ana.player);

  await expect(ana.player.play(tableId, 'call')).rejects.toMatchObject({code: 'rate_limited'});

  await ben.player.watch(tableId);
  expect(ben.player.views.get(tableId).hand.turn.number).toBe(1);
});

test('the rate limit resets with the next window', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);
  await exhaustRateLimit(ana.player);

  await server.advanceClock(MESSAGE_RATE_LIMIT.windowMs);
  await ana.player.play(tableId, 'call');

  expect(ana.player.views.get(tableId).hand.turn.number).toBe(2);
});

test('an oversized message closes the connection with code 1009', async ({server}) => {
  const {socket} = await server.connectPlayer(await server.createUser());
  const closeEvent = new Promise(resolve =>
    socket.once('disconnect', (_reason, details) => resolve(details.context)),
  );

  socket.emit('table:intent', {type: 'watch', tableId: 'x'.repeat(5000)});

  expect((await closeEvent).code).toBe(1009);
});

test('the poll disconnects a socket whose sign-out was never relayed', async ({server}) => {
  const [signedOutUser, otherUser] = [await server.createUser(), await server.createUser()];
  const signedOutPlayer = await server.connectPlayer(signedOutUser);
  const otherPlayer = await server.connectPlayer(otherUser);
  const disconnectReason = waitForEvent(signedOutPlayer.socket, 'disconnect');

  await server.context.database
    .delete(authSessions)
    .where(eq(authSessions.userId, signedOutUser.id));
  await server.advanceClock(0);

  expect(await disconnectReason).toBe('io server disconnect');
  await expect(otherPlayer.flushMessages()).resolves.toBeUndefined();
});
