import {Client} from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {DATABASE_URL, replaceDatabaseName} from '../../../dev/server/localDatabase';
import {waitForEvent} from '../../../test/support/connectSocket';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';
import {startTestServer} from '../../../test/support/testServer';

/** Runs `operation` while the test server's own database accepts no connections. */
async function runDuringOutage(server, operation) {
  const databaseName = new URL(server.context.settings.DATABASE_URL).pathname.slice(1);
  const client = new Client(replaceDatabaseName(DATABASE_URL, 'postgres'));
  await client.connect();
  try {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    await client.query(
      'SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1',
      [databaseName],
    );
    await operation();
  } finally {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
    await client.end();
  }
}

async function startSilentServer() {
  const server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  onTestFinished(server.stop);
  return server;
}

test('a database outage times nobody out', async () => {
  const server = await startSilentServer();
  const {tableId, ana} = await startHeadsUpHand(server);

  await runDuringOutage(server, async () => {
    await expect(ana.player.play(tableId, 'call')).rejects.toMatchObject({code: 'internal_error'});
    await server.advanceClock(60_000);
  });
  await server.advanceClock(0);

  const player = await server.connectPlayer(ana);
  expect(player.views.get(tableId).hand.turn).toMatchObject({
    number: 1,
    deadline: server.clock.now() + 20_000,
  });
});

test('a player whose action failed to commit gets a whole new turn', async () => {
  const server = await startSilentServer();
  const {tableId, ana} = await startHeadsUpHand(server);
  await server.sweeper.stop();
  const {driver} = server.context;

  await driver.query('ALTER TABLE tables ADD CONSTRAINT refuse_writes CHECK (false) NOT VALID');
  await expect(ana.player.play(tableId, 'call')).rejects.toMatchObject({code: 'internal_error'});
  await driver.query('ALTER TABLE tables DROP CONSTRAINT refuse_writes');
  await server.advanceClock(20_000);

  await ana.player.flushMessages();
  expect(ana.player.views.get(tableId).hand.turn).toMatchObject({
    number: 1,
    deadline: server.clock.now() + 20_000,
  });
});

test('a node without its database is alive but not ready', async () => {
  const server = await startSilentServer();

  await runDuringOutage(server, async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    expect((await fetch(`${server.url}/ready`)).status).toBe(503);
  });

  expect((await fetch(`${server.url}/ready`)).status).toBe(200);
});

test('a node without its database closes its sockets, so that they reconnect', async () => {
  const server = await startSilentServer();
  const player = await server.connectPlayer(await server.createUser());
  const disconnectReason = waitForEvent(player.socket, 'disconnect');

  await runDuringOutage(server, async () => {
    for (let sweepCount = 0; sweepCount < 3; sweepCount += 1) {
      await server.advanceClock(1000);
    }
  });

  expect(await disconnectReason).toBe('transport close');
});
