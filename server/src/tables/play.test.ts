import {handRoutes, walletRoutes} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {connectMember, fetchBalance, startHeadsUpHand} from '../../../test/support/tableScenarios';
import {users} from '../accounts/schema';

function fetchHands(user, tableId, query = {}) {
  const {sessionId} = user.player.views.get(tableId).me;
  return user.call(handRoutes.listBySession, {params: {sessionId}, query});
}

/** Ana bets the river and shows her aces. Ben calls and mucks his kings. */
async function playToMuck({tableId, ana, ben}) {
  const stopBen = ben.player.startAutoPlay();
  for (const move of ['call', 'check', 'check', 20]) {
    await ana.player.play(tableId, move);
  }
  await ana.player.waitForView(tableId, view => view.hand.result);
  stopBen();
}

test('a wallet of 1000 that buys in for 400 and leaves with 650 holds 1250', async ({server}) => {
  const {club, tableId, ana, ben} = await startHeadsUpHand(server, {buyIns: [400, 250]});
  await ana.player.play(tableId, 400);
  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => table.hand.result);

  await ana.player.leave(tableId);

  const entries = await ana.call(walletRoutes.listEntries, {params: {clubId: club.id}});
  expect(await fetchBalance(ana)).toBe(1250);
  expect(entries.items).toMatchObject([
    {kind: 'cashout', amount: 650, tableId, subjectName: 'Main Game'},
    {kind: 'buyin', amount: -400, tableId, subjectName: 'Main Game'},
    {kind: 'credit', amount: 1000},
  ]);
});

test('a repeated action is acknowledged and applied once', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);
  const intent = {
    type: 'act',
    tableId,
    handNumber: 1,
    turnNumber: 1,
    action: {type: 'raise', to: 30},
  };

  await Promise.all([ana.player.sendIntent(intent), ana.player.sendIntent(intent)]);

  expect(ana.player.views.get(tableId).hand).toMatchObject({totalPot: 40, turn: {number: 2}});
});

test.for([
  ['stale_turn', {turnNumber: 2}],
  ['stale_turn', {handNumber: 2}],
  ['illegal_action', {action: {type: 'raise', to: 15}}],
  ['invalid_input', {action: {type: 'raise', to: 20.5}}],
  ['invalid_input', {type: 'tick'}],
  ['not_found', {tableId: '7d444840-9dc0-41d1-b245-5ffdce74fad2'}],
])('refuses with %s and changes nothing: %j', async ([code, overrides], {server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);
  const before = ana.player.views.get(tableId);
  const intent = {type: 'act', tableId, handNumber: 1, turnNumber: 1, action: {type: 'call'}};

  await expect(ana.player.sendIntent({...intent, ...overrides})).rejects.toMatchObject({code});

  await ana.player.watch(tableId);
  expect(ana.player.views.get(tableId)).toEqual(before);
});

test('an intent cannot act for another user', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const intent = {type: 'act', tableId, handNumber: 1, turnNumber: 1, action: {type: 'fold'}};

  await expect(ben.player.sendIntent({...intent, userId: ana.id})).rejects.toMatchObject({
    code: 'stale_turn',
  });
});

test('the sweep folds a player whose turn has expired', async ({server}) => {
  const {tableId, ben} = await startHeadsUpHand(server);

  await server.advanceClock(20_000);

  const view = await ben.player.waitForView(tableId, ({hand}) => hand.result);
  expect(view.seats.slice(0, 2)).toMatchObject([{stack: 395, handStatus: 'folded'}, {stack: 405}]);
});

test('a choice made ahead sends nothing to other viewers', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const messages = ana.player.recordMessages();
  const preAction = {type: 'check_fold'};

  await ben.player.sendIntent({
    type: 'setPreAction',
    tableId,
    handNumber: 1,
    street: 'preflop',
    preAction,
  });
  await server.advanceClock(0);
  await ana.player.flushMessages();

  expect(ben.player.views.get(tableId).me.preAction).toEqual(preAction);
  expect(messages).toEqual([]);
});

test('mucked cards reach no opponent, watcher or manager', async ({server}) => {
  const scenario = await startHeadsUpHand(server);
  const {club, tableId, ana} = scenario;
  const watcher = await connectMember(server, club);
  const viewers = [ana.player, watcher.player, await server.connectPlayer(club.manager)];
  const recordings = viewers.map(viewer => viewer.recordMessages());
  await Promise.all(viewers.map(viewer => viewer.watch(tableId)));

  await playToMuck(scenario);
  await Promise.all(viewers.map(viewer => viewer.watch(tableId)));

  for (const traffic of [...recordings, await fetchHands(ana, tableId)]) {
    expect(JSON.stringify(traffic)).toContain('"Ah"');
    expect(JSON.stringify(traffic)).not.toMatch(/"K[hd]"/);
  }
});

test("history holds the user's own cards, the best five and the session's net", async ({
  server,
}) => {
  const scenario = await startHeadsUpHand(server);
  await playToMuck(scenario);

  const {session, items} = await fetchHands(scenario.ben, scenario.tableId);

  expect(session).toMatchObject({tableName: 'Main Game', handCount: 1, net: -30});
  expect(items[0].players).toMatchObject([
    {name: 'Ana', isMe: false, net: 30, cards: ['Ah', 'Ad']},
    {name: 'Ben', isMe: true, net: -30, cards: ['Kh', 'Kd']},
  ]);
  expect(items[0].pots[0].winners[0].hand.bestFive.sort()).toEqual(['7d', '9h', 'Ad', 'Ah', 'Js']);
});

test('history has no name for a deleted account', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 'fold');

  await server.context.database.update(users).set({displayName: null}).where(eq(users.id, ana.id));

  const {items} = await fetchHands(ben, tableId);
  expect(items[0].players.map(player => player.name)).toEqual([null, 'Ben']);
});

test("another user's session is not found", async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);

  await expect(fetchHands({...ben, player: ana.player}, tableId)).rejects.toMatchObject({
    code: 'not_found',
  });
});
