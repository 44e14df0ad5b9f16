import type {TableSummary} from '@feltside/contract';
import {listSeats} from '@feltside/poker';
import {and, eq, exists, sql, type SQL} from 'drizzle-orm';
import {requireClub} from '../clubs/clubs';
import {matchActiveMember, requireMember} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context} from '../context';
import type {StoredTable} from './runtime';
import {tables} from './schema';
import {loadTable, loadTables} from './tableStore';

export const IS_OPEN_CASH_TABLE = sql`${tables.status} = 'open' AND ${tables.mode} = 'cash'`;

export function toTableSummary({info, state: {table}}: StoredTable): TableSummary {
  return {...info, ...table.settings, status: table.status, seatsTaken: listSeats(table).length};
}

function compareTables(first: TableSummary, second: TableSummary): number {
  return (
    first.club.name.localeCompare(second.club.name) ||
    first.bigBlind - second.bigBlind ||
    first.name.localeCompare(second.name) ||
    first.id.localeCompare(second.id)
  );
}

async function listOpenCashTables(context: Context, condition: SQL): Promise<TableSummary[]> {
  const openTables = await loadTables(context, and(IS_OPEN_CASH_TABLE, condition));
  return openTables.map(toTableSummary).sort(compareTables);
}

async function requireTableAccess(context: Context, clubId: string, userId: string): Promise<void> {
  const club = await requireClub(context, clubId);
  if (club.isPrivate) {
    await requireMember(context, clubId, userId);
  }
}

export function listUserTables(context: Context, userId: string): Promise<TableSummary[]> {
  const membership = context.database
    .select()
    .from(memberships)
    .where(matchActiveMember(tables.clubId, userId));
  return listOpenCashTables(context, exists(membership));
}

export async function listClubTables(
  context: Context,
  clubId: string,
  userId: string,
): Promise<TableSummary[]> {
  await requireTableAccess(context, clubId, userId);
  return listOpenCashTables(context, eq(tables.clubId, clubId));
}

export async function getTableSummary(
  context: Context,
  tableId: string,
  userId: string,
): Promise<TableSummary> {
  const table = await loadTable(context, tableId);
  await requireTableAccess(context, table.info.club.id, userId);
  return toTableSummary(table);
}
