import {createTableState, type TableSettings} from '@feltside/poker';
import {and, eq, inArray, isNull, type SQL} from 'drizzle-orm';
import {getDate} from '../clock';
import {clubReferenceColumns, toClubReference} from '../clubs/clubs';
import {matchActiveMember} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import type {Context, TransactionContext} from '../context';
import {getOnlyRow, requireRow} from '../database/rows';
import type {StoredTable} from './runtime';
import {tables, tableSessions} from './schema';

function selectTables(context: Context) {
  const {id, name, eventId, version, state} = tables;
  return context.database
    .select({id, name, eventId, version, state, club: clubReferenceColumns})
    .from(tables)
    .innerJoin(clubs, eq(clubs.id, tables.clubId));
}

type TableRow = Awaited<ReturnType<typeof selectTables>>[number];

function toStoredTable({id, name, eventId, club, version, state}: TableRow): StoredTable {
  return {info: {id, name, eventId, club: toClubReference(club)}, version, state};
}

export async function loadTables(
  context: Context,
  condition: SQL | undefined,
): Promise<StoredTable[]> {
  const rows = await selectTables(context).where(condition);
  return rows.map(toStoredTable);
}

export async function loadTable(context: Context, tableId: string): Promise<StoredTable> {
  return requireRow(await loadTables(context, eq(tables.id, tableId)), `Table ${tableId}`);
}

/** Locks in order of id. */
export async function lockTables(
  transaction: TransactionContext,
  condition: SQL | undefined,
): Promise<StoredTable[]> {
  const rows = await selectTables(transaction)
    .where(condition)
    .orderBy(tables.id)
    .for('no key update', {of: tables});
  return rows.map(toStoredTable);
}

export async function lockTable(
  transaction: TransactionContext,
  tableId: string,
): Promise<StoredTable> {
  return requireRow(await lockTables(transaction, eq(tables.id, tableId)), `Table ${tableId}`);
}

export function pickTable(storedTables: StoredTable[], tableId: string): StoredTable {
  return getOnlyRow(storedTables.filter(table => table.info.id === tableId));
}

/** A condition on `tables`: the user has a seat there. */
export function matchSeatedTables(context: Context, userId: string): SQL {
  const seatedTableIds = context.database
    .select({tableId: tableSessions.tableId})
    .from(tableSessions)
    .where(and(eq(tableSessions.userId, userId), isNull(tableSessions.endedAt)));
  return inArray(tables.id, seatedTableIds);
}

/** Leaves out seats that remain after removal from their club. */
export async function loadSeatedTables(context: Context, userId: string): Promise<StoredTable[]> {
  const rows = await selectTables(context)
    .innerJoin(memberships, matchActiveMember(tables.clubId, userId))
    .where(matchSeatedTables(context, userId));
  return rows.map(toStoredTable);
}

export interface NewTable {
  id: string;
  clubId: string;
  eventId: string;
  name: string;
  settings: TableSettings;
}

export async function insertTables(context: Context, newTables: NewTable[]): Promise<void> {
  await context.database.insert(tables).values(
    newTables.map(({settings, ...identity}) => ({
      ...identity,
      mode: settings.mode,
      status: 'open' as const,
      state: createTableState(settings),
      createdAt: getDate(context.clock),
    })),
  );
}
