import {
  applyCommands,
  RuleError,
  type TableCommand,
  type TableEffect,
  type Transition,
} from '@feltside/poker';
import {runTransaction, type Context, type TransactionContext} from '../context';
import {listActiveMemberIds} from '../clubs/memberships';
import {RequestError} from '../requestError';
import {publishCommit} from './delivery';
import {saveEffects, WalletError} from './effects';
import {cacheTable, type StoredTable} from './runtime';
import {saveTableState} from './saveTableState';
import {loadTable} from './tableStore';

function applyRules(context: Context, table: StoredTable, commands: TableCommand[]): Transition {
  try {
    return applyCommands(table.state, commands, {
      now: context.clock.now(),
      shuffleDeck: () => context.tables.shuffleDeck(table.info.id),
    });
  } catch (error) {
    throw error instanceof RuleError ? new RequestError(error.code, error.message) : error;
  }
}

function getNextTable(table: StoredTable, {state}: Transition): StoredTable {
  return {info: table.info, version: table.version + 1, state};
}

/** Needs no transaction. Returns false on a version conflict. */
async function commitState(
  context: Context,
  table: StoredTable,
  transition: Transition,
): Promise<boolean> {
  const isSaved = await saveTableState(context, table, transition);
  if (isSaved) {
    publishCommit(context, getNextTable(table, transition), transition, []);
  }
  return isSaved;
}

/** Returns false on a version conflict, having written nothing. */
async function commitStateAndEffects(
  transaction: TransactionContext,
  table: StoredTable,
  transition: Transition,
): Promise<boolean> {
  if (!(await saveTableState(transaction, table, transition))) {
    return false;
  }
  const nextTable = getNextTable(table, transition);
  await saveEffects(transaction, nextTable, transition.effects);
  // A tournament also seats entrants who have been removed from the club. They see nothing.
  const seatedIds = transition.effects
    .filter(effect => effect.type === 'sessionStarted')
    .map(effect => effect.userId);
  const arrivalIds =
    seatedIds.length > 0
      ? await listActiveMemberIds(transaction, table.info.club.id, seatedIds)
      : [];
  publishCommit(transaction, nextTable, transition, arrivalIds);
  return true;
}

/**
 * Applies commands as part of a larger transaction. `table` must come from `lockTable`,
 * `lockTables` or an earlier call in the same transaction.
 */
export async function applyTableCommands(
  transaction: TransactionContext,
  table: StoredTable,
  commands: TableCommand[],
): Promise<{table: StoredTable; effects: TableEffect[]}> {
  const transition = applyRules(transaction, table, commands);
  if (transition.state === table.state) {
    return {table, effects: []};
  }
  if (!(await commitStateAndEffects(transaction, table, transition))) {
    throw new Error(`Table ${table.info.id} is not locked at version ${table.version}`);
  }
  return {table: getNextTable(table, transition), effects: transition.effects};
}

async function commitTransition(
  context: Context,
  table: StoredTable,
  transition: Transition,
): Promise<boolean> {
  if (transition.effects.every(effect => effect.type === 'handFinished')) {
    return commitState(context, table, transition);
  }
  const settlement = transition.effects.find(effect => effect.type === 'tournamentHandSettled');
  if (settlement) {
    return context.tables.settleTournamentHand(context, table, settlement.eliminations);
  }
  return runTransaction(context, transaction =>
    commitStateAndEffects(transaction, table, transition),
  );
}

/**
 * Applies commands to the cached state and commits with a version check. The cache can be stale,
 * so a conflict, a refusal and a no-op are all tried again on a reloaded row. Call this from the
 * table's queue.
 */
export async function runTableCommands(
  context: Context,
  tableId: string,
  commands: TableCommand[],
): Promise<void> {
  const cached = context.tables.cache.get(tableId);
  const table = cached ?? cacheTable(context.tables, await loadTable(context, tableId));
  try {
    const transition = applyRules(context, table, commands);
    const isDone =
      transition.state === table.state
        ? !cached
        : await commitTransition(context, table, transition);
    if (isDone) {
      return;
    }
  } catch (error) {
    if (!(error instanceof RequestError)) {
      context.tables.interruptedTableIds.add(tableId);
      throw error;
    }
    // A top-up that the wallet no longer covers must not hold up the next hand.
    if (error instanceof WalletError && table.state.players[error.userId]?.view.pendingTopUp) {
      await runTableCommands(context, tableId, [{type: 'cancelTopUp', userId: error.userId}]);
    } else if (!cached) {
      throw error;
    }
  }
  context.tables.cache.delete(tableId);
  return runTableCommands(context, tableId, commands);
}
