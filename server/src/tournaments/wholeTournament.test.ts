import {tournamentRoutes} from '@feltside/contract';
import {getLegalActions, listSeats} from '@feltside/poker';
import {and, eq} from 'drizzle-orm';
import {expect, onTestFinished} from 'vitest';
import {createSeededRandom} from '../../../test/support/seededRandom';
import {test} from '../../../test/support/serverTest';
import {chooseRandomAction} from '../../../test/support/simulateTable';
import {fetchBalances, startTournament} from '../../../test/support/tournamentScenarios';
import {countChips, sumValues} from '../../../test/support/TournamentSimulation';
import {SECOND_MS} from '../clock';
import {startServer} from '../startServer';
import {tables} from '../tables/schema';
import {loadTables} from '../tables/tableStore';

const ENTRANT_COUNT = 24;

async function loadOpenTables(server, event) {
  const isOpen = and(eq(tables.eventId, event.id), eq(tables.status, 'open'));
  return (await loadTables(server.context, isOpen)).map(({state}) => state.table);
}

test('random play, swept by two nodes, loses no chip, player or place', async ({server}) => {
  const values = {game: 'omaha6', startingStack: 20, blindMinutes: 1};
  const {event, entrants} = await startTournament(server, ENTRANT_COUNT, values);
  const node = await startServer({...server.parts, settings: {...server.parts.settings, PORT: 0}});
  onTestFinished(node.stop);
  const random = createSeededRandom(1);
  for (const {player} of entrants) {
    player.startAutoPlay(view => chooseRandomAction(getLegalActions(view), random));
  }

  let openTables = await loadOpenTables(server, event);
  while (openTables.length > 0) {
    const userIds = openTables.flatMap(listSeats).map(seat => seat.userId);
    expect(new Set(userIds).size).toBe(userIds.length);
    expect(sumValues(openTables.map(countChips))).toBe(ENTRANT_COUNT * values.startingStack);
    await Promise.all([server.advanceClock(4 * SECOND_MS), node.sweeper.runAll()]);
    openTables = await loadOpenTables(server, event);
  }

  const {items} = await entrants[0].call(tournamentRoutes.listEntrants, {
    params: {eventId: event.id},
  });
  const places = items.map(entrant => entrant.place);
  expect(places).toEqual(places.map(place => places.indexOf(place) + 1));
  expect(sumValues(await fetchBalances(entrants))).toBe(ENTRANT_COUNT * 1000);
});
