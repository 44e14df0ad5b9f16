import {handRoutes, tournamentRoutes} from '@feltside/contract';
import {getMySeat} from '@feltside/poker';
import {expect} from 'vitest';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';
import {
  advanceToNextHand,
  playBettingRound,
  queueWinningHand,
  fetchBalances,
  fetchTournament,
  listSeatings,
  playAllIn,
  playToResult,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {MINUTE_MS} from '../clock';
import {runTableCommands} from '../tables/commands';
import {sumUnpaidPrizePools} from './prizePool';

async function fetchEntry(user, event) {
  return (await fetchTournament(user, event)).myEntry;
}

test('prizes reach the wallets, and tournament stacks do not', async ({server}) => {
  const {event, tables} = await startTournament(server, 4);
  const [first, second, third, fourth] = tables[0].entrants;

  for (const loser of [fourth, third, second]) {
    await playAllIn(server, tables[0], first, [loser]);
  }
  await advanceToNextHand(server, tables[0]);

  expect(await fetchBalances([first, second, third, fourth])).toEqual([1160, 1040, 900, 900]);
  expect((await fetchTournament(first, event)).event.status).toBe('finished');
});

test('a player who goes out is told the place and prize', async ({server}) => {
  const {event, entrants, tables} = await startTournament(server, 4);

  await playAllIn(server, tables[0], entrants[0], entrants.slice(1));
  await advanceToNextHand(server, tables[0]);

  expect((await fetchNotificationPayloads(entrants[1])).at(-1)).toEqual({
    type: 'tournament_prize',
    link: `/events/${event.id}`,
    values: {eventName: 'Sunday Major', place: 2, amount: 46},
  });
});

test('the unpaid pool falls by each prize as it is paid', async ({server}) => {
  const {club, entrants, tables} = await startTournament(server, 7);

  await playAllIn(server, tables[0], entrants[0], entrants.slice(2));
  await advanceToNextHand(server, tables[0]);

  expect(await sumUnpaidPrizePools(server.context, club.id)).toBe(700 - 140);
});

test('standings rank players by stack, above those who are out', async ({server}) => {
  const {event, entrants, tables} = await startTournament(server, 3);
  await playAllIn(server, tables[0], entrants[2], [entrants[0]]);
  await advanceToNextHand(server, tables[0]);

  const {items} = await entrants[1].call(tournamentRoutes.listEntrants, {
    params: {eventId: event.id},
  });

  expect(items).toMatchObject([
    {name: 'Player 3', rank: 1, place: null},
    {name: 'Player 2', rank: 2, place: null, isMe: true},
    {name: 'Player 1', rank: 3, place: 3, table: null},
  ]);
});

test('a registration is listed as past once the player is out', async ({server}) => {
  const {entrants, tables} = await startTournament(server, 3);
  await playAllIn(server, tables[0], entrants[0], [entrants[1]]);
  await advanceToNextHand(server, tables[0]);
  const listItems = async period =>
    (await entrants[1].call(tournamentRoutes.listRegistrations, {query: {period}})).items;

  expect(await listItems('upcoming')).toEqual([]);
  expect(await listItems('past')).toMatchObject([{place: 3}]);
});

test('a new level applies from the next hand', async ({server}) => {
  const {entrants, tables} = await startTournament(server, 2);
  const getBigBlind = () => entrants[0].player.views.get(tables[0].id).settings.bigBlind;
  await advanceToNextHand(server, tables[0]);

  await server.advanceClock(5 * MINUTE_MS);
  await entrants[0].player.flushMessages();
  expect(getBigBlind()).toBe(10);
  await advanceToNextHand(server, tables[0]);
  expect(getBigBlind()).toBe(20);
});

test('a player who leaves blinds off, and is never cashed out', async ({server}) => {
  const {entrants, tables} = await startTournament(server, 2, {startingStack: 10});
  const [absent, present] = entrants;
  await absent.player.leave(tables[0].id);

  for (let handCount = 0; handCount < 2; handCount += 1) {
    await advanceToNextHand(server, tables[0]);
    await playToResult(server, tables[0], [present]);
  }

  expect(getMySeat(absent.player.views.get(tables[0].id)).stack).toBe(10 - 1 - 2);
  expect(await fetchBalances([absent])).toEqual([900]);
});

test('a short table gets a player when a larger one finishes its hand', async ({server}) => {
  const {event, entrants, tables} = await startTournament(server, 12);
  const [winner, ...others] = tables[0].entrants;
  await playAllIn(server, tables[0], winner, others.slice(0, 2));
  await advanceToNextHand(server, tables[0]);

  await playToResult(server, tables[1]);
  await advanceToNextHand(server, tables[1]);

  // The first hand's button, small blind and big blind were the first three seats.
  const nextBigBlind = tables[1].entrants[3];
  const seatings = await listSeatings(server, event, entrants);
  expect(seatings.map(table => table.entrants.length)).toEqual([5, 5]);
  expect(seatings[0].entrants).toContain(nextBigBlind);
});

test('a player from a broken table keeps the stack and is told the new seat', async ({server}) => {
  const {tables} = await startTournament(server, 10);
  const [winner, loser] = tables[0].entrants;
  await playAllIn(server, tables[0], winner, [loser]);
  const {stack} = getMySeat(winner.player.views.get(tables[0].id));

  await advanceToNextHand(server, tables[0]);

  const seat = getMySeat(winner.player.views.get(tables[1].id));
  expect(seat.stack).toBe(stack);
  expect(winner.player.views.get(tables[0].id)).toMatchObject({status: 'closed', me: null});
  expect((await fetchNotificationPayloads(winner)).at(-1)).toMatchObject({
    type: 'tournament_moved',
    values: {tableNumber: 2, seatNumber: seat.seatIndex + 1},
  });
});

test('the hand history continues through a move', async ({server}) => {
  const {tables} = await startTournament(server, 10);
  const [winner, loser] = tables[0].entrants;
  await playAllIn(server, tables[0], winner, [loser]);

  await advanceToNextHand(server, tables[0]);

  const {sessionId} = winner.player.views.get(tables[1].id).me;
  expect(await winner.call(handRoutes.listBySession, {params: {sessionId}})).toMatchObject({
    session: {tableId: tables[1].id, handCount: 1},
    items: [{number: 1}],
  });
});

test('across tables, the hand that ends later ranks higher', async ({server}) => {
  const {event, tables} = await startTournament(server, 12);
  const [[earlyWinner, earlyLoser], [lateWinner, lateLoser]] = tables.map(table => table.entrants);
  await Promise.all([
    queueWinningHand(server, tables[0], earlyWinner),
    queueWinningHand(server, tables[1], lateWinner),
  ]);
  await advanceToNextHand(server, tables[0]);
  await playBettingRound(server, tables[0], [earlyWinner, earlyLoser]);
  await server.advanceTableUntil(tables[0].id, ({hand}) => hand.street === 'flop');
  await playToResult(server, tables[1], [lateWinner, lateLoser]);

  // Both hands are now overdue, and the later one is ticked first.
  server.clock.advance(MINUTE_MS);
  await runTableCommands(server.context, tables[1].id, [{type: 'tick'}]);
  await server.advanceTableUntil(tables[1].id, ({hand}) => hand.number === 2);

  expect((await fetchEntry(earlyLoser, event)).place).toBe(12);
  expect((await fetchEntry(lateLoser, event)).place).toBe(11);
});
