import {expect, onTestFinished} from 'vitest';
import {waitForEvent} from '../../../test/support/connectSocket';
import {test} from '../../../test/support/serverTest';
import {connectMember, startHeadsUpHand} from '../../../test/support/tableScenarios';
import {saveMembership} from '../clubs/memberships';
import {startServer} from '../startServer';
import {loadTable} from './tableStore';

/** Connects `user` to a second node that shares only the database, so that no message is relayed. */
async function connectToSecondNode(server, user) {
  const node = await startServer({...server.parts, settings: {...server.parts.settings, PORT: 0}});
  const player = await server.connectPlayer(user, node.url);
  onTestFinished(async () => {
    player.socket.disconnect();
    await node.stop();
  });
  return player;
}

test('a restart mid-hand continues that hand with the same cards', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 'call');
  await ben.player.play(tableId, 'check');
  const viewBefore = ben.player.views.get(tableId);

  await server.restart();

  const players = [await server.connectPlayer(ana), await server.connectPlayer(ben)];
  expect(players[1].views.get(tableId)).toEqual(viewBefore);
  players.forEach(player => onTestFinished(player.startAutoPlay()));
  const {hand} = await players[0].waitForView(tableId, view => view.hand.result);
  expect(hand).toMatchObject({number: 1, board: ['2c', '7d', '9h', 'Js', '3s']});
  expect(hand.result.pots[0].winners).toMatchObject([{userId: ana.id, amount: 20}]);
});

test('the player to act gets a whole new turn after an outage', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);

  await server.restart({downtimeMs: 60_000});
  await server.advanceClock(0);

  const player = await server.connectPlayer(ana);
  expect(player.views.get(tableId).hand.turn).toMatchObject({
    number: 1,
    deadline: server.clock.now() + 20_000,
  });
});

test('a stale cache does not refuse a legal action', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const remoteAna = await connectToSecondNode(server, ana);
  await remoteAna.play(tableId, 'call');

  await ben.player.sendIntent({
    type: 'act',
    tableId,
    handNumber: 1,
    turnNumber: 2,
    action: {type: 'check'},
  });

  await ben.player.watch(tableId);
  expect(ben.player.views.get(tableId).hand.street).toBe('flop');
});

test('of two different actions for one turn on two nodes, one is applied', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);
  const remoteAna = await connectToSecondNode(server, ana);

  const results = await Promise.allSettled([
    ana.player.play(tableId, 30),
    remoteAna.play(tableId, 50),
  ]);

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(['stale_turn']);
});

test('the poll delivers a commit that was never relayed', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const remoteAna = await connectToSecondNode(server, ana);

  await remoteAna.play(tableId, 30);
  await server.advanceClock(0);

  await ben.player.flushMessages();
  expect(ben.player.views.get(tableId).hand.currentBet).toBe(30);
});

test('the poll delivers a seat that was never relayed', async ({server}) => {
  const club = await server.createClub();
  const table = await server.createTable(club);
  const ana = await connectMember(server, club);
  const remoteAna = await connectToSecondNode(server, ana);

  await remoteAna.sit(table.id, 400);
  await server.advanceClock(0);

  await ana.player.flushMessages();
  expect(ana.player.views.get(table.id).me.seatIndex).toBe(0);
});

test('the poll evicts a former member whose eviction was never relayed', async ({server}) => {
  const {club, tableId} = await startHeadsUpHand(server);
  const watcher = await connectMember(server, club);
  await watcher.player.watch(tableId);
  const eviction = waitForEvent(watcher.player.socket, 'table:evicted');

  await saveMembership(server.context, {
    clubId: club.id,
    userId: watcher.id,
    role: 'player',
    status: 'removed',
  });
  await server.advanceClock(0);

  expect(await eviction).toEqual({tableId});
});

test('a late relay of a private update does not replace a newer one', async ({server}) => {
  const {tableId, ben} = await startHeadsUpHand(server);
  const intent = {type: 'setPreAction', tableId, handNumber: 1, street: 'preflop'};
  const firstUpdate = waitForEvent(ben.player.socket, 'table:update');
  await ben.player.sendIntent({...intent, preAction: {type: 'check_fold'}});
  const {version: rowVersion} = await loadTable(server.context, tableId);
  await ben.player.sendIntent({...intent, preAction: null});

  const {me, ...publicUpdate} = await firstUpdate;
  const [handleRelay] = server.context.io.listeners('table:commit');
  handleRelay({
    rowVersion,
    publicUpdate,
    privateUpdates: {[ben.id]: {...publicUpdate, me}},
    arrivals: {},
  });

  await ben.player.flushMessages();
  expect(ben.player.views.get(tableId).me.preAction).toBeNull();
});
