import {Client} from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {DATABASE_URL, replaceDatabaseName} from '../../../dev/server/localDatabase';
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

test('a database outage times nobody out', async () => {
  const server = await startTestServer({environment: {LOG_LEVEL: 'silent'}});
  onTestFinished(server.stop);
  const {tableId, ana} = await startHeadsUpHand(server);

  await runDuringOutage(server, async () => {
    await expect(ana.player.play(tableId, 'call')).rejects.toMatchObject({code: 'internal_error'});
    await server.advanceClock(60_000);
  });
  await server.advanceClock(0);

  await ana.player.flushMessages();
  expect(ana.player.views.get(tableId).hand.turn).toMatchObject({
    number: 1,
    deadline: server.clock.now() + 20_000,
  });
});
