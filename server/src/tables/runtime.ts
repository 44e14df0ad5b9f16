import type {TableInfo} from '@feltside/contract';
import type {Card, Elimination, TableState} from '@feltside/poker';
import type {Pool} from 'pg';
import type {Context} from '../context';
import {createBatcher, type Batcher} from '../database/batcher';
import {writeUnlockedStates, type StateWrite} from './stateStatement';

export interface StoredTable {
  info: TableInfo;
  /** The row's version. */
  version: number;
  state: TableState;
}

export type ShuffleDeck = (tableId: string) => Card[];

interface WatchedTable {
  clubId: string;
  /** The row version that every socket of this node has received. */
  deliveredVersion: number;
}

interface TableDependencies {
  shuffleDeck: ShuffleDeck;
  /**
   * Takes over a `tick` that would clear a tournament hand. It must lock the tournament and then
   * apply that tick with `applyTableCommands`. Returns false on a version conflict.
   */
  settleTournamentHand(
    context: Context,
    table: StoredTable,
    eliminations: Elimination[],
  ): Promise<boolean>;
}

/** What one node holds in memory about tables. All of it can be rebuilt from the database. */
export interface TableRuntime extends TableDependencies {
  cache: Map<string, StoredTable>;
  /** The last task in each table's queue. */
  queues: Map<string, Promise<unknown>>;
  watched: Map<string, WatchedTable>;
  /** Tables whose players could not act. Their clocks restart before their next tick. */
  interruptedTableIds: Set<string>;
  /** Resolves with the ids of the tables that the batch saved. */
  addToBatch: Batcher<StateWrite, Set<string>>;
}

export function createTableRuntime(pool: Pool, dependencies: TableDependencies): TableRuntime {
  return {
    ...dependencies,
    cache: new Map(),
    queues: new Map(),
    watched: new Map(),
    interruptedTableIds: new Set(),
    addToBatch: createBatcher(writes => writeUnlockedStates(pool, writes)),
  };
}

/**
 * Runs one task at a time for each table. Never await this inside a transaction: an earlier task
 * may be waiting for a lock that the transaction holds.
 */
export function enqueueTableTask<Result>(
  {queues}: TableRuntime,
  tableId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = queues.get(tableId)?.then(task) ?? task();
  const release = () => queues.get(tableId) === tail && queues.delete(tableId);
  const tail: Promise<unknown> = result.then(release, release);
  queues.set(tableId, tail);
  return result;
}

export async function drainTableQueues({queues}: TableRuntime): Promise<void> {
  await Promise.all(queues.values());
}

/** Returns the newer of `table` and the cached copy, since a commit can overtake a read. */
export function cacheTable({cache}: TableRuntime, table: StoredTable): StoredTable {
  const cached = cache.get(table.info.id);
  const newest = cached && cached.version > table.version ? cached : table;
  cache.set(table.info.id, newest);
  return newest;
}
