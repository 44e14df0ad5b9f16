import type {Field, TableSize} from '@feltside/poker';
import {and, count, eq, sql, type Column, type SQL} from 'drizzle-orm';
import type {Context, TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {tournamentEntries} from './schema';

interface TournamentTable extends TableSize {
  tableNumber: number;
}

interface EntrySeat {
  userId: string;
  tableId: string;
  tableNumber: number;
  stack: number;
}

export function matchEntry(eventId: Column | string, userId: string): SQL | undefined {
  return and(eq(tournamentEntries.eventId, eventId), eq(tournamentEntries.userId, userId));
}

export function sumChips(chips: Column | SQL): SQL<number> {
  return sql`coalesce(sum(${chips}), 0)`.mapWith(Number);
}

export async function loadField({database}: Context, eventId: string): Promise<Field> {
  const {place, buyIn, prize} = tournamentEntries;
  const rows = await database
    .select({
      entrantCount: count(),
      remainingCount: sql`count(*) - count(${place})`.mapWith(Number),
      prizePool: sumChips(buyIn),
      paidPrizeTotal: sumChips(prize),
    })
    .from(tournamentEntries)
    .where(eq(tournamentEntries.eventId, eventId));
  return getOnlyRow(rows);
}

/** Lists the tables in play by number, without reading their states. */
export async function listTournamentTables(
  {database}: Context,
  eventId: string,
): Promise<TournamentTable[]> {
  const {tableId, tableNumber} = tournamentEntries;
  const rows = await database
    .select({tableId, tableNumber, playerCount: count()})
    .from(tournamentEntries)
    .where(eq(tournamentEntries.eventId, eventId))
    .groupBy(tableNumber, tableId)
    .orderBy(tableNumber);
  return rows.filter((row): row is TournamentTable => row.tableId !== null);
}

/** One statement, however many seats. */
export async function saveEntrySeats(
  transaction: TransactionContext,
  eventId: string,
  seats: EntrySeat[],
): Promise<void> {
  const listValues = (key: keyof EntrySeat) => sql.param(seats.map(seat => seat[key]));
  await transaction.database.execute(sql`
    UPDATE ${tournamentEntries} AS entry
    SET table_id = seat.table_id, table_number = seat.table_number, stack = seat.stack
    FROM unnest(
      ${listValues('userId')}::uuid[], ${listValues('tableId')}::uuid[],
      ${listValues('tableNumber')}::integer[], ${listValues('stack')}::bigint[]
    ) AS seat (user_id, table_id, table_number, stack)
    WHERE entry.event_id = ${eventId} AND entry.user_id = seat.user_id
  `);
}
