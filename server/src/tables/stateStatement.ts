import {getNextDeadline, type HandRecord, type TableState} from '@feltside/poker';
import {DatabaseError, type Pool, type PoolClient} from 'pg';

export interface StateWrite {
  tableId: string;
  /** The version that the row must still have. */
  version: number;
  state: TableState;
  finishedHand: HandRecord | undefined;
}

/**
 * Updates any number of tables, and stores their finished hands with each session's totals. The
 * `= ANY` conditions keep the generic plan on the primary keys.
 */
function buildStatement(lockClause: string): string {
  return `
    WITH saved AS (
      UPDATE tables
      SET state = input.state::json, status = input.status, deadline = input.deadline,
        version = tables.version + 1
      FROM unnest(
        $1::uuid[], $2::integer[], $3::text[], $4::timestamptz[],
        string_to_array($5, chr(10)), string_to_array($6, chr(10), '')
      ) AS input (id, version, status, deadline, state, record)
      WHERE tables.id = input.id AND tables.version = input.version
        AND tables.id = ANY (ARRAY(SELECT id FROM tables WHERE id = ANY ($1) ${lockClause}))
      RETURNING tables.id, input.record::json
    ), hand AS (
      INSERT INTO hands (table_id, number, record)
      SELECT id, (record ->> 'number')::integer, record FROM saved WHERE record IS NOT NULL
      RETURNING id, record -> 'players' AS players
    ), result AS (
      SELECT hand.id AS hand_id, player."sessionId" AS session_id, player.net
      FROM hand, json_to_recordset(hand.players) AS player ("sessionId" uuid, net bigint)
    ), link AS (
      INSERT INTO session_hands (session_id, hand_id) SELECT session_id, hand_id FROM result
    ), total AS (
      UPDATE table_sessions
      SET hand_count = hand_count + 1, net = table_sessions.net + result.net
      FROM result
      WHERE id = result.session_id AND id = ANY (ARRAY(SELECT session_id FROM result))
    )
    SELECT id FROM saved
  `;
}

const WAITING_STATEMENT = {name: 'write_state', text: buildStatement('')};
const SKIPPING_STATEMENT = {
  name: 'write_unlocked_states',
  text: buildStatement('FOR NO KEY UPDATE SKIP LOCKED'),
};

/** JSON holds no raw line break, and an array parameter would need every quote escaped. */
function toJsonLines(values: (object | undefined)[]): string {
  return values.map(value => (value ? JSON.stringify(value) : '')).join('\n');
}

function listParameters(writes: StateWrite[]): unknown[] {
  const deadlines = writes.map(write => getNextDeadline(write.state));
  return [
    writes.map(write => write.tableId),
    writes.map(write => write.version),
    writes.map(write => write.state.table.status),
    deadlines.map(deadline => (deadline === null ? null : new Date(deadline).toISOString())),
    toJsonLines(writes.map(write => write.state)),
    toJsonLines(writes.map(write => write.finishedHand)),
  ];
}

/** Waits for the row's lock. Returns false on a version conflict. */
export async function writeState(driver: Pool | PoolClient, write: StateWrite): Promise<boolean> {
  const {rowCount} = await driver.query({...WAITING_STATEMENT, values: listParameters([write])});
  return rowCount === 1;
}

/**
 * Returns the ids of the tables that were saved. It skips locked rows and version conflicts, and
 * saves none if PostgreSQL rejects the statement, so one table can neither stall nor fail the rest.
 */
export async function writeUnlockedStates(pool: Pool, writes: StateWrite[]): Promise<Set<string>> {
  try {
    const values = listParameters(writes);
    const {rows} = await pool.query<{id: string}>({...SKIPPING_STATEMENT, values});
    return new Set(rows.map(row => row.id));
  } catch (error) {
    if (error instanceof DatabaseError && error.severity === 'ERROR') {
      return new Set();
    }
    throw error;
  }
}
