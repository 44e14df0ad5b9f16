import {
  ADJUSTMENT_KINDS,
  type ChipTotals,
  type ClubLedgerEntry,
  type Page,
} from '@feltside/contract';
import {listSeats, type PublicTable} from '@feltside/poker';
import {and, desc, eq, inArray, ne} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {userReferenceColumns, toUserReference} from '../accounts/userReference';
import {runTransaction, type Context} from '../context';
import {createPage, filterBeforeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {getOnlyRow} from '../database/rows';
import {tables} from '../tables/schema';
import {loadTables} from '../tables/tableStore';
import {sumChips} from '../tournaments/entryStore';
import {sumUnpaidPrizePools} from '../tournaments/prizePool';
import {toLedgerEntry} from '../wallets/ledger';
import {ledgerEntries, wallets} from '../wallets/schema';

const actors = alias(users, 'actors');

function countTableChips(table: PublicTable): number {
  // Once a hand has a result, the stacks include its pots.
  const pot = table.hand && !table.hand.result ? table.hand.totalPot : 0;
  return listSeats(table).reduce((total, seat) => total + seat.stack, pot);
}

async function countChips(context: Context, clubId: string): Promise<ChipTotals> {
  const issuedRows = await context.database
    .select({total: sumChips(ledgerEntries.amount)})
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.clubId, clubId), inArray(ledgerEntries.kind, ADJUSTMENT_KINDS)));
  const walletRows = await context.database
    .select({total: sumChips(wallets.balance)})
    .from(wallets)
    .where(eq(wallets.clubId, clubId));
  const cashTables = await loadTables(
    context,
    and(eq(tables.clubId, clubId), eq(tables.mode, 'cash'), ne(tables.status, 'closed')),
  );
  return {
    issued: getOnlyRow(issuedRows).total,
    inWallets: getOnlyRow(walletRows).total,
    onTables: cashTables.reduce((total, {state}) => total + countTableChips(state.table), 0),
    inPrizePools: await sumUnpaidPrizePools(context, clubId),
  };
}

/** Each total comes from its own source. One snapshot makes them add up while games go on. */
export function getChipTotals(context: Context, clubId: string): Promise<ChipTotals> {
  return runTransaction(context, async transaction => {
    await transaction.database.setTransaction({isolationLevel: 'repeatable read'});
    return countChips(transaction, clubId);
  });
}

export async function listClubLedgerEntries(
  {database}: Context,
  {clubId, cursor}: {clubId: string; cursor?: string},
): Promise<Page<ClubLedgerEntry>> {
  const rows = await database
    .select({entry: ledgerEntries, user: userReferenceColumns, actorName: actors.displayName})
    .from(ledgerEntries)
    .innerJoin(users, eq(users.id, ledgerEntries.userId))
    .leftJoin(actors, eq(actors.id, ledgerEntries.actorId))
    .where(and(eq(ledgerEntries.clubId, clubId), filterBeforeCursor(ledgerEntries.id, cursor)))
    .orderBy(desc(ledgerEntries.id))
    .limit(PAGE_QUERY_LIMIT);
  const entries = rows.map(({entry, user, actorName}) => ({
    ...toLedgerEntry(entry),
    player: toUserReference(user),
    actorName,
  }));
  return createPage(entries, entry => entry.id);
}
