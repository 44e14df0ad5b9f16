import type {LedgerEntry, Page, Wallet} from '@feltside/contract';
import {countSeatChips, listSeats} from '@feltside/poker';
import {and, desc, eq} from 'drizzle-orm';
import {clubReferenceColumns, toClubReference} from '../clubs/clubs';
import {matchActiveMember} from '../clubs/memberships';
import {clubs, memberships} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, filterBeforeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {loadSeatedTables} from '../tables/tableStore';
import {toChipRequest} from './chipRequests';
import {toLedgerEntry} from './ledger';
import {chipRequests, ledgerEntries, wallets} from './schema';

/** Tournament stacks are left out, because they never reach a wallet. */
async function countTableChipsByClubId(
  context: Context,
  userId: string,
): Promise<Map<string, number>> {
  const totals = new Map<string, number>();
  for (const {info, state} of await loadSeatedTables(context, userId)) {
    const seat = listSeats(state.table).find(candidate => candidate.userId === userId);
    if (seat && state.table.settings.mode === 'cash') {
      totals.set(info.club.id, (totals.get(info.club.id) ?? 0) + countSeatChips(state.table, seat));
    }
  }
  return totals;
}

export async function listWallets(context: Context, userId: string): Promise<Wallet[]> {
  const {database} = context;
  const rows = await database
    .select({club: clubReferenceColumns, role: memberships.role, balance: wallets.balance})
    .from(clubs)
    .innerJoin(memberships, matchActiveMember(clubs.id, userId))
    .leftJoin(wallets, and(eq(wallets.clubId, clubs.id), eq(wallets.userId, userId)))
    .orderBy(clubs.name);
  const latestRequests = await database
    .selectDistinctOn([chipRequests.clubId])
    .from(chipRequests)
    .where(eq(chipRequests.userId, userId))
    .orderBy(
      chipRequests.clubId,
      desc(eq(chipRequests.status, 'open')),
      desc(chipRequests.createdAt),
    );
  const requestsByClubId = new Map(latestRequests.map(row => [row.clubId, toChipRequest(row)]));
  const tableChipsByClubId = await countTableChipsByClubId(context, userId);

  return rows.map(({club, role, balance}) => ({
    club: toClubReference(club),
    role,
    balance: balance ?? 0,
    chipsOnTables: tableChipsByClubId.get(club.id) ?? 0,
    latestChipRequest: requestsByClubId.get(club.id) ?? null,
  }));
}

export async function listWalletEntries(
  {database}: Context,
  {clubId, userId, cursor}: {clubId: string; userId: string; cursor?: string},
): Promise<Page<LedgerEntry>> {
  const rows = await database
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.userId, userId),
        eq(ledgerEntries.clubId, clubId),
        filterBeforeCursor(ledgerEntries.id, cursor),
      ),
    )
    .orderBy(desc(ledgerEntries.id))
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows.map(toLedgerEntry), entry => entry.id);
}
