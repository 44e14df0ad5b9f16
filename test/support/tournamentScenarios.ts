import {tournamentRoutes} from '@feltside/contract';
import {getLegalActions, getView, listSurvivors, ORDERED_DECK} from '@feltside/poker';
import {getDate, HOUR_MS} from '../../server/src/clock';
import {loadTable} from '../../server/src/tables/tableStore';
import {listTournamentTables} from '../../server/src/tournaments/entryStore';
import {connectMember, fetchBalance} from './tableScenarios';
import type {TestServer} from './testServer';

const WINNING_CARDS = 'Ah Ad';
const BOARD = 'Ac As Kd 9h 5c';
const LOSING_CARDS = ORDERED_DECK.filter(card => !`${WINNING_CARDS} ${BOARD}`.includes(card));

export function registerUser(user, event) {
  const request = {params: {eventId: event.id}, body: {buyIn: event.buyIn}};
  return user.call(tournamentRoutes.register, request);
}

export function fetchTournament(user, event) {
  return user.call(tournamentRoutes.get, {params: {eventId: event.id}});
}

export function fetchBalances(users) {
  return Promise.all(users.map(fetchBalance));
}

/**
 * A Hold'em tournament an hour ahead, with stacks of 1,000 and blinds from 5/10. Each entrant is
 * connected, and has paid 100 of 1,000 chips. `values` override the event's columns.
 */
export async function createTournament(server: TestServer, entrantCount: number, values = {}) {
  const club = await server.createClub();
  const event = await server.createEvent(club, {
    name: 'Sunday Major',
    mode: 'online',
    buyIn: 100,
    startingStack: 1000,
    blindMinutes: 5,
    startAt: getDate(server.clock, HOUR_MS),
    ...values,
  });
  const entrants = [];
  for (let number = 1; number <= entrantCount; number += 1) {
    const entrant = await connectMember(server, club, {displayName: `Player ${number}`});
    await registerUser(entrant, event);
    entrants.push(entrant);
  }
  return {club, event, entrants};
}

/** Lists the tables in play by number, each with those of `entrants` who sit there, in seat order. */
export async function listSeatings(server: TestServer, event, entrants) {
  const tables = await listTournamentTables(server.context, event.id);
  return Promise.all(
    tables.map(async ({tableId}) => {
      const {seats} = (await loadTable(server.context, tableId)).state.table;
      return {
        id: tableId,
        entrants: seats.flatMap(seat => entrants.find(({id}) => id === seat?.userId) ?? []),
      };
    }),
  );
}

/** Seats the entrants. No hand has been dealt yet. */
export async function startTournament(server: TestServer, entrantCount: number, values = {}) {
  const {club, event, entrants} = await createTournament(server, entrantCount, values);
  await server.advanceClock(HOUR_MS);
  return {club, event, entrants, tables: await listSeatings(server, event, entrants)};
}

/** `allInEntrants` go all-in and the others fold. */
export async function playBettingRound(server: TestServer, table, allInEntrants) {
  let {state} = await loadTable(server.context, table.id);
  while (state.table.hand.turn) {
    const {userId} = state.table.seats[state.table.hand.turn.seatIndex];
    const entrant = table.entrants.find(({id}) => id === userId);
    const allInMove = getLegalActions(getView(state, userId)).raise?.maxTo ?? 'call';
    await entrant.player.play(table.id, allInEntrants.includes(entrant) ? allInMove : 'fold');
    ({state} = await loadTable(server.context, table.id));
  }
}

export async function playToResult(server: TestServer, table, allInEntrants = []) {
  await playBettingRound(server, table, allInEntrants);
  await server.advanceTableUntil(table.id, ({hand}) => hand.result);
}

/** Clears a finished hand, which decides places and moves, and deals the next if there is one. */
export async function advanceToNextHand(server: TestServer, table) {
  const {state} = await loadTable(server.context, table.id);
  await server.advanceTableUntil(table.id, ({hand}) => hand?.number !== state.table.hand?.number);
}

/** Gives `winner` the best cards of the table's next hand. */
export async function queueWinningHand(server: TestServer, table, winner) {
  const {state} = await loadTable(server.context, table.id);
  const holeCards = listSurvivors(state)
    .sort((first, second) => first.seatIndex - second.seatIndex)
    .map(({userId}, index) =>
      userId === winner.id ? WINNING_CARDS : LOSING_CARDS.slice(2 * index, 2 * index + 2).join(' '),
    );
  server.queueDeal(table.id, {holeCards, board: BOARD});
}

/** Deals the next hand and plays it up to its result: `winner` beats `losers`, who are all-in. */
export async function playAllIn(server: TestServer, table, winner, losers) {
  await queueWinningHand(server, table, winner);
  await advanceToNextHand(server, table);
  await playToResult(server, table, [winner, ...losers]);
}
