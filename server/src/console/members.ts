import {
  APP_PATHS,
  buildPath,
  type LedgerEntry,
  type MemberRole,
  type Membership,
  type WalletAdjustment,
} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {cancelUnpaidBookings} from '../bookings/cancellations';
import type {ClubRow} from '../clubs/clubs';
import {lockClub} from '../clubs/lockClub';
import {findMembership, listManagerIds, requireMember, saveMembership} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context, TransactionContext} from '../context';
import {notifyUsers} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {releaseUserSeats} from '../tables/userSeats';
import {lockRegistrations, withdrawRegistrations} from '../tournaments/registration';
import {rejectOpenChipRequests} from '../wallets/chipRequests';
import {moveChips} from '../wallets/ledger';

interface MemberKey {
  clubId: string;
  userId: string;
}

async function requireAnotherManager(
  context: Context,
  clubId: string,
  {role}: Membership,
): Promise<void> {
  if (role === 'manager' && (await listManagerIds(context, clubId)).length === 1) {
    throw new RequestError('last_manager', `Club ${clubId} would have no manager`);
  }
}

async function publishMemberChange(context: Context, {clubId, userId}: MemberKey): Promise<void> {
  const userIds = [userId, ...(await listManagerIds(context, clubId))];
  publishChange(context, userIds, 'console');
  publishChange(context, userIds, 'requests');
}

/** Paid bookings and the wallet's balance stay. The steps follow the lock order. */
async function endMembership(transaction: TransactionContext, member: MemberKey): Promise<void> {
  await cancelUnpaidBookings(transaction, member);
  await lockRegistrations(transaction, member);
  await rejectOpenChipRequests(transaction, member);
  await saveMembership(transaction, {...member, role: 'player', status: 'removed'});
  await releaseUserSeats(transaction, member);
  await withdrawRegistrations(transaction, member);
  await publishMemberChange(transaction, member);
}

/** Does nothing unless the user is an active member. */
export async function leaveClub(transaction: TransactionContext, member: MemberKey): Promise<void> {
  const {clubId, userId} = member;
  await lockClub(transaction, clubId);
  const membership = await findMembership(transaction, clubId, userId);
  if (membership?.status !== 'active') {
    return;
  }
  await requireAnotherManager(transaction, clubId, membership);
  await endMembership(transaction, member);
  // Without a row, the user can join a public club again without approval.
  await transaction.database
    .delete(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)));
}

export async function removeMember(
  transaction: TransactionContext,
  {id: clubId, name: clubName}: ClubRow,
  userId: string,
): Promise<void> {
  const membership = await findMembership(transaction, clubId, userId);
  if (membership?.status !== 'active') {
    return;
  }
  await requireAnotherManager(transaction, clubId, membership);
  await endMembership(transaction, {clubId, userId});
  const link = buildPath(APP_PATHS.club, {clubId});
  await notifyUsers(transaction, [userId], {type: 'member_removed', link, values: {clubName}});
}

export async function setMemberRole(
  transaction: TransactionContext,
  {id: clubId, name: clubName}: ClubRow,
  {userId, role}: {userId: string; role: MemberRole},
): Promise<void> {
  const membership = await requireMember(transaction, clubId, userId);
  if (membership.role === role) {
    return;
  }
  await requireAnotherManager(transaction, clubId, membership);
  await saveMembership(transaction, {clubId, userId, role, status: 'active'});
  await publishMemberChange(transaction, {clubId, userId});
  if (role === 'manager') {
    const link = buildPath(APP_PATHS.console, {clubId});
    await notifyUsers(transaction, [userId], {type: 'member_promoted', link, values: {clubName}});
  }
}

export async function adjustWallet(
  transaction: TransactionContext,
  {id: clubId, name: clubName}: ClubRow,
  adjustment: WalletAdjustment & {userId: string; actorId: string},
): Promise<LedgerEntry> {
  const {userId, kind, amount} = adjustment;
  await requireMember(transaction, clubId, userId);
  const {entry, isRepeat} = await moveChips(transaction, {...adjustment, clubId});
  if (!isRepeat) {
    await notifyUsers(transaction, [userId], {
      type: kind === 'credit' ? 'wallet_credited' : 'wallet_debited',
      link: buildPath(APP_PATHS.wallet, {clubId}),
      values: {clubName, amount},
    });
    await publishMemberChange(transaction, {clubId, userId});
  }
  return entry;
}
