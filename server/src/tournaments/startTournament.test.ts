import {expect} from 'vitest';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';
import {
  createTournament,
  fetchBalances,
  fetchTournament,
  registerUser,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {DAY_MS, HOUR_MS} from '../clock';

async function fetchStatus(user, event) {
  return (await fetchTournament(user, event)).event.status;
}

test('a sit & go starts with the registration that fills it', async ({server}) => {
  const {club, event} = await createTournament(server, 2, {type: 'sitgo', seatsTotal: 3});
  const tournament = await registerUser(await server.createMember(club, {chips: 100}), event);
  expect(tournament).toMatchObject({
    event: {status: 'running', startAt: new Date(server.clock.now()).toISOString()},
    myEntry: {table: {number: 1}, stack: 1000},
  });
});

test('a sit & go with a free seat waits past its listed time', async ({server}) => {
  const {event, entrants} = await createTournament(server, 2, {type: 'sitgo', seatsTotal: 3});
  await server.advanceClock(DAY_MS);
  expect(await fetchStatus(entrants[0], event)).toBe('registering');
});

test('a full tournament starts on time and no sooner', async ({server}) => {
  const {event, entrants} = await createTournament(server, 2, {seatsTotal: 2});

  await server.advanceClock(HOUR_MS - 1);
  expect(await fetchStatus(entrants[0], event)).toBe('registering');
  await server.advanceClock(1);
  expect(await fetchStatus(entrants[0], event)).toBe('running');
});

test('a tournament with one entrant is cancelled and refunded', async ({server}) => {
  const {event, entrants} = await startTournament(server, 1);
  expect(await fetchStatus(entrants[0], event)).toBe('cancelled');
  expect(await fetchBalances(entrants)).toEqual([1000]);
});

test('eight Omaha 6 entrants need two tables', async ({server}) => {
  const {tables} = await startTournament(server, 8, {game: 'omaha6'});
  expect(tables.map(table => table.entrants.length)).toEqual([4, 4]);
});

test('each entrant is notified of the table and seat that their device receives', async ({
  server,
}) => {
  const {tables} = await startTournament(server, 10);

  for (const [tableIndex, table] of tables.entries()) {
    for (const entrant of table.entrants) {
      const {me} = await entrant.player.waitForView(table.id);
      expect(await fetchNotificationPayloads(entrant)).toEqual([
        {
          type: 'tournament_started',
          link: `/tables/${table.id}`,
          values: {
            eventName: 'Sunday Major',
            tableNumber: tableIndex + 1,
            seatNumber: me.seatIndex + 1,
          },
        },
      ]);
    }
  }
  expect.assertions(10);
});
