import type {Transition} from '@feltside/poker';
import {Pool} from 'pg';
import type {Context} from '../context';
import type {StoredTable} from './runtime';
import {writeState} from './stateStatement';

/**
 * The only write to a table's row. Returns false if the row is no longer at `table.version`.
 * Outside a transaction, tables share one statement and one commit; a table that the batch skips
 * is written on its own.
 */
export async function saveTableState(
  {driver, tables}: Context,
  table: StoredTable,
  {state, effects}: Transition,
): Promise<boolean> {
  const finishedHand = effects.find(effect => effect.type === 'handFinished')?.record;
  const write = {tableId: table.info.id, version: table.version, state, finishedHand};
  const savedIds = driver instanceof Pool ? await tables.addToBatch(write) : undefined;
  return savedIds?.has(write.tableId) || writeState(driver, write);
}
