import {eq, sql} from 'drizzle-orm';
import {expect, onTestFinished, test} from 'vitest';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {startTestServer} from '../../../test/support/testServer';
import {
  createTournament,
  fetchBalances,
  fetchTournament,
  listSeatings,
  playAllIn,
  startTournament,
} from '../../../test/support/tournamentScenarios';
import {HOUR_MS, SECOND_MS} from '../clock';
import {startServer} from '../startServer';
import {tables as tableRows} from '../tables/schema';

/** Longer than the pause after a showdown. */
const SETTLEMENT_DELAY_MS = 5 * SECOND_MS;

async function startSilentServer() {
  const server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  onTestFinished(server.stop);
  return server;
}

/**
 * Notifications are written last, so refusing them aborts a start, move or payout after its other
 * writes, as a crash at that point would. The server then restarts, before and after the retry.
 */
async function advanceThroughCrash(server, durationMs) {
  const {database} = server.context;
  await database.execute(
    sql`ALTER TABLE notifications ADD CONSTRAINT crash CHECK (false) NOT VALID`,
  );
  await server.advanceClock(durationMs);
  await server.restart();
  await server.context.database.execute(sql`ALTER TABLE notifications DROP CONSTRAINT crash`);
  await server.advanceClock(0);
  await server.restart();
  await server.advanceClock(0);
}

async function advanceOnTwoNodes(server, durationMs) {
  const node = await startServer({...server.parts, settings: {...server.parts.settings, PORT: 0}});
  await Promise.all([server.advanceClock(durationMs), node.sweeper.runAll()]);
  await node.stop();
}

async function fetchNotificationTypes(user) {
  return (await fetchNotificationPayloads(user)).map(payload => payload.type);
}

const FAULTS = [
  {fault: 'a crash', advanceClock: advanceThroughCrash},
  {fault: 'two nodes', advanceClock: advanceOnTwoNodes},
];

test.for(FAULTS)('with $fault, a tournament starts once', async ({advanceClock}) => {
  const server = await startSilentServer();
  const {event, entrants} = await createTournament(server, 10);

  await advanceClock(server, HOUR_MS);

  expect(await server.context.database.$count(tableRows, eq(tableRows.eventId, event.id))).toBe(2);
  expect(await fetchNotificationTypes(entrants[0])).toEqual(['tournament_started']);
});

test.for(FAULTS)('with $fault, a table breaks once', async ({advanceClock}) => {
  const server = await startSilentServer();
  const {event, entrants, tables} = await startTournament(server, 10);
  const [winner, loser] = tables[0].entrants;
  await playAllIn(server, tables[0], winner, [loser]);

  await advanceClock(server, SETTLEMENT_DELAY_MS);

  const seatings = await listSeatings(server, event, entrants);
  expect(seatings.map(table => new Set(table.entrants).size)).toEqual([9]);
  expect(await fetchNotificationTypes(winner)).toEqual(['tournament_started', 'tournament_moved']);
});

test.for(FAULTS)('with $fault, prizes are paid once', async ({advanceClock}) => {
  const server = await startSilentServer();
  const {entrants, tables} = await startTournament(server, 4);
  await playAllIn(server, tables[0], entrants[0], entrants.slice(1));

  await advanceClock(server, SETTLEMENT_DELAY_MS);

  expect(await fetchBalances(entrants)).toEqual([1162, 946, 946, 946]);
});

test('the levels of a tournament that an outage delayed count from its real start', async () => {
  const server = await startSilentServer();
  const {event, entrants} = await createTournament(server, 2);

  await server.restart({downtimeMs: 3 * HOUR_MS});
  await server.advanceClock(0);

  expect((await fetchTournament(entrants[0], event)).event).toMatchObject({
    status: 'running',
    startAt: new Date(server.clock.now()).toISOString(),
  });
});
