import {sql} from 'drizzle-orm';
import {expect, onTestFinished} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {runTransaction} from '../context';
import {openDatabase} from './connection';
import {runPooledTransaction} from './transaction';

test('a connection that is lost before BEGIN frees its slot in the pool', async ({server}) => {
  const {pool} = openDatabase(server.context.settings, server.context.logger);
  onTestFinished(() => pool.end());
  pool.once('acquire', client => client.end());

  await expect(runPooledTransaction(pool, async () => {})).rejects.toThrow('begin');

  expect(pool.totalCount).toBe(0);
});

test('a deadlocked transaction runs again, and its callbacks run once', async ({server}) => {
  const committedKeys = [];
  let attemptCount = 0;
  const lockInOrder = (firstKey, secondKey) =>
    runTransaction(server.context, async ({database, afterCommit}) => {
      afterCommit(() => committedKeys.push(firstKey));
      await database.execute(sql`SELECT pg_advisory_xact_lock(${firstKey})`);
      attemptCount += 1;
      await expect.poll(() => attemptCount, {timeout: 5000}).toBeGreaterThan(1);
      await database.execute(sql`SELECT pg_advisory_xact_lock(${secondKey})`);
    });

  await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);

  expect(attemptCount).toBe(3);
  expect(committedKeys.toSorted()).toEqual([1, 2]);
});
