import {expect, onTestFinished} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {runTransaction} from '../context';
import {saveTableState} from './saveTableState';
import {loadTable, lockTable} from './tableStore';

async function createTwoTables(server) {
  const club = await server.createClub();
  const summaries = [await server.createTable(club), await server.createTable(club)];
  return Promise.all(summaries.map(({id}) => loadTable(server.context, id)));
}

function saveHandCount(server, table, handCount) {
  return saveTableState(server.context, table, {state: {...table.state, handCount}, effects: []});
}

test('simultaneous saves share one commit', async ({server}) => {
  const [first, second] = await createTwoTables(server);

  await Promise.all([saveHandCount(server, first, 1), saveHandCount(server, second, 2)]);

  const {rows} = await server.context.driver.query(
    `SELECT id, xmin, state -> 'handCount' AS "handCount" FROM tables WHERE club_id = $1`,
    [first.info.club.id],
  );
  const {xmin} = rows[0];
  expect(rows).toContainEqual({id: first.info.id, xmin, handCount: 1});
  expect(rows).toContainEqual({id: second.info.id, xmin, handCount: 2});
});

test('a version conflict fails only its own table', async ({server}) => {
  const [stale, current] = await createTwoTables(server);
  await saveHandCount(server, stale, 1);

  const results = [saveHandCount(server, stale, 2), saveHandCount(server, current, 2)];

  expect(await Promise.all(results)).toEqual([false, true]);
});

test('a locked row waits without stalling the rest of its batch', async ({server}) => {
  const [locked, unlocked] = await createTwoTables(server);
  let lockedResult;

  await runTransaction(server.context, async transaction => {
    await lockTable(transaction, locked.info.id);
    lockedResult = saveHandCount(server, locked, 1);
    expect(await saveHandCount(server, unlocked, 1)).toBe(true);
  });

  expect(await lockedResult).toBe(true);
});

test('a row that PostgreSQL rejects does not fail the rest of its batch', async ({server}) => {
  const [rejected, accepted] = await createTwoTables(server);
  const {driver} = server.context;
  await driver.query(
    `ALTER TABLE tables ADD CONSTRAINT refuse_13 CHECK (state ->> 'handCount' <> '13')`,
  );
  onTestFinished(() => driver.query('ALTER TABLE tables DROP CONSTRAINT refuse_13'));

  const results = [saveHandCount(server, rejected, 13), saveHandCount(server, accepted, 1)];

  expect(await Promise.allSettled(results)).toMatchObject([{status: 'rejected'}, {value: true}]);
});
