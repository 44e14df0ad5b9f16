import {randomInt} from 'node:crypto';
import {
  listArrivals,
  listFinishes,
  listSettlementCommands,
  listSurvivors,
  planMoves,
  type Elimination,
} from '@feltside/poker';
import {and, eq, inArray, lt} from 'drizzle-orm';
import {runTransaction, type Context, type TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {applyTableCommands} from '../tables/commands';
import {enqueueTableTask, type StoredTable} from '../tables/runtime';
import {tables} from '../tables/schema';
import {pickTable, loadTables, lockTable, lockTables} from '../tables/tableStore';
import {listTournamentTables, loadField, saveEntrySeats} from './entryStore';
import {awardFinishes} from './prizePool';
import {seatEntrants} from './seatEntrants';
import {
  getStakesAt,
  lockTournament,
  saveTournamentStatus,
  type TournamentRow,
} from './tournamentStore';

/** Whether another table's hand ended before this one and has yet to eliminate its players. */
async function hasEarlierElimination(
  context: Context,
  {info, state}: StoredTable,
): Promise<boolean> {
  const endedAt = new Date(state.dealerDeadline ?? context.clock.now());
  const overdueTables = await loadTables(
    context,
    and(eq(tables.eventId, info.eventId), lt(tables.deadline, endedAt)),
  );
  return overdueTables.some(
    ({state: {table}}) => table.hand?.result && table.seats.some(seat => seat?.stack === 0),
  );
}

async function awardPlaces(
  transaction: TransactionContext,
  tournament: TournamentRow,
  {state}: StoredTable,
  eliminations: Elimination[],
): Promise<void> {
  const survivorIds = listSurvivors(state).map(seat => seat.userId);
  const field = await loadField(transaction, tournament.id);
  const finishes = listFinishes(field, eliminations, survivorIds);
  await awardFinishes(transaction, tournament, finishes);
  if (finishes.length === field.remainingCount) {
    await saveTournamentStatus(transaction, tournament, {status: 'finished'});
  }
}

/** Clears the hand, moves players and deals again. Returns false if `source` is stale. */
async function advanceTable(
  transaction: TransactionContext,
  tournament: TournamentRow,
  source: StoredTable,
): Promise<boolean> {
  const sourceId = source.info.id;
  const tournamentTables = await listTournamentTables(transaction, tournament.id);
  const otherTables = tournamentTables.filter(({tableId}) => tableId !== sourceId);
  const plan = planMoves(source.state, otherTables, randomInt);
  const destinationIds = plan.moves.map(move => move.tableId);
  const lockedTables = await lockTables(
    transaction,
    inArray(tables.id, [sourceId, ...destinationIds]),
  );
  if (pickTable(lockedTables, sourceId).version !== source.version) {
    return false;
  }

  const stakes = getStakesAt(tournament, transaction.clock.now());
  await applyTableCommands(transaction, source, listSettlementCommands(plan, stakes));
  const {tableNumber} = getOnlyRow(tournamentTables.filter(({tableId}) => tableId === sourceId));
  await saveEntrySeats(
    transaction,
    tournament.id,
    listSurvivors(source.state).map(seat => ({...seat, tableId: sourceId, tableNumber})),
  );

  if (plan.moves.length > 0) {
    const seatings = otherTables
      .filter(({tableId}) => destinationIds.includes(tableId))
      .map(destination => {
        const table = pickTable(lockedTables, destination.tableId);
        const arrivals = listArrivals(plan, destination.tableId, table.state, randomInt);
        return {table, tableNumber: destination.tableNumber, arrivals};
      });
    await seatEntrants(transaction, tournament, seatings, 'tournament_moved');
  }
  return true;
}

async function commitSettlement(
  transaction: TransactionContext,
  table: StoredTable,
  eliminations: Elimination[],
): Promise<boolean> {
  const tournament = await lockTournament(transaction, table.info.eventId);
  if (tournament.status !== 'running') {
    // The last hand of a cancelled tournament decides nothing.
    const lockedTable = await lockTable(transaction, table.info.id);
    await applyTableCommands(transaction, lockedTable, [{type: 'tick'}]);
    return true;
  }
  const hasEliminations = eliminations.length > 0;
  if (hasEliminations && (await hasEarlierElimination(transaction, table))) {
    // Places follow the order in which hands end. The next sweep repeats this tick.
    return true;
  }
  const isAdvanced = await advanceTable(transaction, tournament, table);
  if (isAdvanced && hasEliminations) {
    await awardPlaces(transaction, tournament, table, eliminations);
  }
  return isAdvanced;
}

/**
 * Commits everything that follows a hand in one transaction: places, prizes, moves and the next
 * deal. A tournament's hands queue in memory, so that those waiting for its lock hold no connection.
 */
export function settleTournamentHand(
  context: Context,
  table: StoredTable,
  eliminations: Elimination[],
): Promise<boolean> {
  return enqueueTableTask(context.tables, table.info.eventId, () =>
    runTransaction(context, transaction => commitSettlement(transaction, table, eliminations)),
  );
}
