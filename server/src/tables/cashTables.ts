import type {OpenTableRequest, TableSummary} from '@feltside/contract';
import {getBuyInRange} from '@feltside/poker';
import {and, eq} from 'drizzle-orm';
import {getDate} from '../clock';
import {listActiveMemberIds} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {events} from '../events/schema';
import {publishChange} from '../realtime/publishChange';
import {createInputError, RequestError} from '../requestError';
import {applyTableCommands} from './commands';
import {tables} from './schema';
import {IS_OPEN_CASH_TABLE, toTableSummary} from './tableQueries';
import {insertTables, loadTable, loadTables, lockTables} from './tableStore';

/** Keeps the lists of open tables, which are not paged, short. */
const MAX_OPEN_TABLES_PER_CLUB = 100;

async function publishTableListChange(
  transaction: TransactionContext,
  clubId: string,
): Promise<void> {
  const memberIds = await listActiveMemberIds(transaction, clubId);
  publishChange(transaction, memberIds, 'tables');
  publishChange(transaction, memberIds, 'events');
}

async function requireUnusedId({database}: TransactionContext, tableId: string): Promise<void> {
  const eventCount = await database.$count(events, eq(events.id, tableId));
  const tableCount = await database.$count(tables, eq(tables.id, tableId));
  if (eventCount + tableCount > 0) {
    throw createInputError([{path: 'tableId', message: 'Expected an id that is not in use'}]);
  }
}

/**
 * The client chooses `tableId`, so a retried request returns the table that it already opened.
 * The table is also listed as an online cash event, which has the same id.
 */
export async function openCashTable(
  transaction: TransactionContext,
  {clubId, tableId}: {clubId: string; tableId: string},
  {name, ...settings}: OpenTableRequest,
): Promise<TableSummary> {
  const {database, clock} = transaction;
  const [openedTable] = await loadTables(
    transaction,
    and(eq(tables.id, tableId), eq(tables.eventId, tableId), eq(tables.clubId, clubId)),
  );
  if (openedTable) {
    return toTableSummary(openedTable);
  }
  await requireUnusedId(transaction, tableId);

  const openCount = await database.$count(
    tables,
    and(IS_OPEN_CASH_TABLE, eq(tables.clubId, clubId)),
  );
  if (openCount >= MAX_OPEN_TABLES_PER_CLUB) {
    throw new RequestError('open_table_limit', `Club ${clubId} has ${openCount} open tables`);
  }

  await database.insert(events).values({
    id: tableId,
    clubId,
    name,
    type: 'cash',
    mode: 'online',
    game: settings.game,
    status: 'running',
    buyIn: getBuyInRange(settings).min,
    seatsTotal: settings.maxSeats,
    startAt: getDate(clock),
    createdAt: getDate(clock),
  });
  await insertTables(transaction, [
    {id: tableId, clubId, eventId: tableId, name, settings: {...settings, mode: 'cash'}},
  ]);
  await publishTableListChange(transaction, clubId);
  return toTableSummary(await loadTable(transaction, tableId));
}

/** Closes one cash table, or all of a club's. Each finishes its hand and then cashes out. */
export async function closeCashTables(
  transaction: TransactionContext,
  {clubId, tableId}: {clubId: string; tableId?: string},
): Promise<void> {
  const hasId = tableId === undefined ? undefined : eq(tables.id, tableId);
  const openTables = await lockTables(
    transaction,
    and(IS_OPEN_CASH_TABLE, eq(tables.clubId, clubId), hasId),
  );
  for (const table of openTables) {
    await transaction.database
      .update(events)
      .set({status: 'finished'})
      .where(eq(events.id, table.info.eventId));
    await applyTableCommands(transaction, table, [{type: 'close'}]);
  }
  await publishTableListChange(transaction, clubId);
}
