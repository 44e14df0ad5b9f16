import {randomUUID} from 'node:crypto';
import {MAX_CASH_TABLES, type TableIntent} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {requireMember} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {RequestError} from '../requestError';
import {findEntryByRequestId, lockWallet} from '../wallets/ledger';
import {applyTableCommands} from './commands';
import type {StoredTable} from './runtime';
import {tables} from './schema';
import {loadTable, lockTable, matchSeatedTables} from './tableStore';
import {lockPlayerProfile} from './userSeats';

/** Intents that put chips or a player into play, which only an active member may do. */
type MemberIntent = Extract<TableIntent, {type: 'sit' | 'rebuy' | 'addChips' | 'sitIn'}>;

async function isRepeatedPurchase(
  transaction: TransactionContext,
  userId: string,
  intent: MemberIntent,
): Promise<boolean> {
  const entry =
    'requestId' in intent && (await findEntryByRequestId(transaction, intent.requestId));
  if (!entry) {
    return false;
  }
  const kind = intent.type === 'sit' ? 'buyin' : 'rebuy';
  if (entry.userId !== userId || entry.tableId !== intent.tableId || entry.kind !== kind) {
    throw new RequestError(
      'request_id_reused',
      `requestId ${entry.requestId} belongs to another request`,
    );
  }
  return true;
}

async function enforceCashTableLimit(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  const seatCount = await transaction.database.$count(
    tables,
    and(eq(tables.mode, 'cash'), matchSeatedTables(transaction, userId)),
  );
  if (seatCount > MAX_CASH_TABLES) {
    throw new RequestError('cash_table_limit', `A user may sit at ${MAX_CASH_TABLES} cash tables`);
  }
}

/** The debit comes later, but a top-up that is already too large is better refused now. */
async function requireCoveredTopUp(
  transaction: TransactionContext,
  {info, state}: StoredTable,
  userId: string,
): Promise<void> {
  const amount = state.players[userId]?.view.pendingTopUp ?? 0;
  const balance = await lockWallet(transaction, info.club.id, userId);
  if (amount > balance) {
    throw new RequestError('insufficient_chips', `amount ${amount} exceeds the balance ${balance}`);
  }
}

export async function applyMemberIntent(
  transaction: TransactionContext,
  userId: string,
  intent: MemberIntent,
): Promise<void> {
  const {info} =
    transaction.tables.cache.get(intent.tableId) ?? (await loadTable(transaction, intent.tableId));
  await requireMember(transaction, info.club.id, userId, {lock: 'share'});
  // The user's lock also keeps simultaneous buy-ins from passing the table limit together.
  const player = await lockPlayerProfile(transaction, userId);
  const table = await lockTable(transaction, intent.tableId);
  if (await isRepeatedPurchase(transaction, userId, intent)) {
    return;
  }
  if (intent.type === 'sit') {
    await applyTableCommands(transaction, table, [{...intent, player, sessionId: randomUUID()}]);
    await enforceCashTableLimit(transaction, userId);
    return;
  }
  const {table: nextTable} = await applyTableCommands(transaction, table, [{...intent, userId}]);
  if (intent.type === 'addChips') {
    await requireCoveredTopUp(transaction, nextTable, userId);
  }
}
