import {APP_PATHS, buildPath, type ChipRequest, type Decision} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {getDate} from '../clock';
import {requireClub} from '../clubs/clubs';
import {listManagerIds, requireManager, requireMember} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {requireRow} from '../database/rows';
import {notifyUsers} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {moveChips} from './ledger';
import {chipRequests} from './schema';

export function toChipRequest(row: typeof chipRequests.$inferSelect): ChipRequest {
  return {
    id: row.id,
    amount: row.amount,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function createChipRequest(
  transaction: TransactionContext,
  {clubId, userId, amount}: {clubId: string; userId: string; amount: number},
): Promise<ChipRequest> {
  await requireMember(transaction, clubId, userId, {lock: 'share'});
  const [row] = await transaction.database
    .insert(chipRequests)
    .values({clubId, userId, amount, status: 'open', createdAt: getDate(transaction.clock)})
    .onConflictDoNothing()
    .returning();
  if (!row) {
    throw new RequestError(
      'chip_request_open',
      `User ${userId} has an open chip request at club ${clubId}`,
    );
  }

  const club = await requireClub(transaction, clubId);
  const managerIds = await listManagerIds(transaction, clubId);
  await notifyUsers(transaction, managerIds, {
    type: 'chips_requested',
    link: buildPath(APP_PATHS.requests, {clubId}),
    values: {clubName: club.name, amount},
  });
  publishChange(transaction, managerIds, 'requests');
  publishChange(transaction, [userId], 'wallets');
  return toChipRequest(row);
}

interface ChipRequestDecision {
  clubId: string;
  chipRequestId: string;
  managerId: string;
  decision: Decision;
}

/** Repeating a decision changes nothing, so two approvals credit the wallet once. */
export async function resolveChipRequest(
  transaction: TransactionContext,
  {clubId, chipRequestId, managerId, decision}: ChipRequestDecision,
): Promise<ChipRequest> {
  const {database} = transaction;
  await requireManager(transaction, clubId, managerId);
  const rows = await database
    .select()
    .from(chipRequests)
    .where(and(eq(chipRequests.id, chipRequestId), eq(chipRequests.clubId, clubId)))
    .for('update');
  const row = requireRow(rows, `Chip request ${chipRequestId}`);
  if (row.status === decision) {
    return toChipRequest(row);
  }
  if (row.status !== 'open') {
    throw new RequestError(
      'request_already_resolved',
      `Chip request ${chipRequestId} is already ${row.status}`,
    );
  }

  const {userId, amount} = row;
  await database
    .update(chipRequests)
    .set({status: decision})
    .where(eq(chipRequests.id, chipRequestId));
  if (decision === 'approved') {
    await requireMember(transaction, clubId, userId, {lock: 'share'});
    await moveChips(transaction, {clubId, userId, kind: 'credit', amount, actorId: managerId});
  }

  const club = await requireClub(transaction, clubId);
  await notifyUsers(transaction, [userId], {
    type: decision === 'approved' ? 'chips_approved' : 'chips_rejected',
    link: buildPath(APP_PATHS.wallet, {clubId}),
    values: {clubName: club.name, amount},
  });
  publishChange(transaction, await listManagerIds(transaction, clubId), 'requests');
  publishChange(transaction, [userId], 'wallets');
  return toChipRequest({...row, status: decision});
}

/** Closes one member's open request or, without `userId`, all of a club's. */
export async function rejectOpenChipRequests(
  {database}: TransactionContext,
  {clubId, userId}: {clubId: string; userId?: string},
): Promise<void> {
  const hasUser = userId === undefined ? undefined : eq(chipRequests.userId, userId);
  await database
    .update(chipRequests)
    .set({status: 'rejected'})
    .where(and(eq(chipRequests.clubId, clubId), eq(chipRequests.status, 'open'), hasUser));
}
