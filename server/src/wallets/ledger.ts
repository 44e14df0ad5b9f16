import type {LedgerEntry, LedgerKind} from '@feltside/contract';
import {and, eq, sql} from 'drizzle-orm';
import {getDate} from '../clock';
import type {Context, TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {ledgerEntries, wallets} from './schema';

/** Applies to credits only, so that a cash-out or a prize is never refused. */
const MAX_BALANCE_AFTER_CREDIT = 1_000_000_000_000;

const SIGN_BY_KIND: Record<LedgerKind, 1 | -1> = {
  credit: 1,
  cashout: 1,
  prize: 1,
  refund: 1,
  debit: -1,
  buyin: -1,
  rebuy: -1,
};

type LedgerRow = typeof ledgerEntries.$inferSelect;

/** `amount` is positive; `kind` gives the direction. */
type ChipMovement = Omit<typeof ledgerEntries.$inferInsert, 'balanceAfter' | 'createdAt'>;

export function toLedgerEntry(row: LedgerRow): LedgerEntry {
  const {id, kind, amount, balanceAfter, tableId, sessionId, eventId, subjectName, note} = row;
  const createdAt = row.createdAt.toISOString();
  return {
    id,
    kind,
    amount,
    balanceAfter,
    tableId,
    sessionId,
    eventId,
    subjectName,
    note,
    createdAt,
  };
}

export async function findEntryByRequestId(
  context: Context,
  requestId: string,
): Promise<LedgerRow | undefined> {
  const [row] = await context.database
    .select()
    .from(ledgerEntries)
    .where(eq(ledgerEntries.requestId, requestId));
  return row;
}

/** Creates the wallet if it is missing, locks it and returns its balance. */
export async function lockWallet(
  transaction: TransactionContext,
  clubId: string,
  userId: string,
): Promise<number> {
  const rows = await transaction.database
    .insert(wallets)
    .values({clubId, userId, balance: 0})
    .onConflictDoUpdate({
      target: [wallets.clubId, wallets.userId],
      set: {balance: sql`${wallets.balance}`},
    })
    .returning({balance: wallets.balance});
  return getOnlyRow(rows).balance;
}

function isSameMovement(row: LedgerRow, movement: ChipMovement): boolean {
  return (
    row.clubId === movement.clubId &&
    row.userId === movement.userId &&
    row.kind === movement.kind &&
    Math.abs(row.amount) === movement.amount
  );
}

/**
 * The only function that changes a balance.
 *
 * A repeated `requestId` moves nothing and returns the first entry with `isRepeat` set. The
 * caller must then skip its side of the movement too, or it would create chips.
 */
export async function moveChips(
  transaction: TransactionContext,
  movement: ChipMovement,
): Promise<{entry: LedgerEntry; isRepeat: boolean}> {
  const {clubId, userId, kind, amount, requestId} = movement;
  if (!Number.isSafeInteger(amount) || amount <= 0) {
    throw new RangeError(`amount must be a positive integer, received ${amount}`);
  }
  const balance = await lockWallet(transaction, clubId, userId);

  const earlierRow = requestId ? await findEntryByRequestId(transaction, requestId) : undefined;
  if (earlierRow) {
    if (!isSameMovement(earlierRow, movement)) {
      throw new RequestError(
        'request_id_reused',
        `requestId ${requestId} belongs to another request`,
      );
    }
    return {entry: toLedgerEntry(earlierRow), isRepeat: true};
  }

  const signedAmount = SIGN_BY_KIND[kind] * amount;
  const balanceAfter = balance + signedAmount;
  if (balanceAfter < 0) {
    throw new RequestError('insufficient_chips', `amount ${amount} exceeds the balance ${balance}`);
  }
  if (kind === 'credit' && balanceAfter > MAX_BALANCE_AFTER_CREDIT) {
    throw new RequestError('balance_limit', `The balance would exceed ${MAX_BALANCE_AFTER_CREDIT}`);
  }

  await transaction.database
    .update(wallets)
    .set({balance: balanceAfter})
    .where(and(eq(wallets.clubId, clubId), eq(wallets.userId, userId)));
  const rows = await transaction.database
    .insert(ledgerEntries)
    .values({
      ...movement,
      amount: signedAmount,
      balanceAfter,
      createdAt: getDate(transaction.clock),
    })
    .returning();
  publishChange(transaction, [userId], 'wallets');
  return {entry: toLedgerEntry(getOnlyRow(rows)), isRepeat: false};
}
