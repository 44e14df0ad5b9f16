import {eq} from 'drizzle-orm';
import {cancelUnpaidBookings} from '../bookings/cancellations';
import {lockClub} from '../clubs/lockClub';
import {listManagerIds} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import {leaveClub} from '../console/members';
import type {TransactionContext} from '../context';
import {IS_CURRENT_EVENT} from '../events/eventQueries';
import {publishChange} from '../realtime/publishChange';
import {refreshSeatedProfile} from '../tables/userSeats';
import {lockEnteredTournaments} from '../tournaments/tournamentStore';
import {revokeUserAuthSessions, type SignedInUser} from './authSessions';
import {erasePersonalData} from './erasePersonalData';

async function deleteInactiveMemberships(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  const deletedRows = await transaction.database
    .delete(memberships)
    .where(eq(memberships.userId, userId))
    .returning();
  for (const {clubId} of deletedRows.filter(row => row.status === 'requested')) {
    publishChange(transaction, await listManagerIds(transaction, clubId), 'requests');
  }
}

/**
 * Ends the user's memberships, seats and sessions, and erases their personal data. Wallets, ledger
 * entries and hands stay, without a name. Fails with `last_manager` while a club depends on the user.
 */
export async function deleteAccount(
  transaction: TransactionContext,
  user: SignedInUser,
): Promise<void> {
  const userId = user.id;
  const userMemberships = await transaction.database
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.clubId);
  const managedClubIds = userMemberships
    .filter(row => row.role === 'manager')
    .map(row => row.clubId);

  for (const {clubId} of userMemberships) {
    await lockClub(transaction, clubId);
  }
  // Otherwise a concurrent start or table move could copy the user's name to another table.
  await lockEnteredTournaments(transaction, userId, IS_CURRENT_EVENT);
  await cancelUnpaidBookings(transaction, {userId});
  for (const {clubId} of userMemberships) {
    await leaveClub(transaction, {clubId, userId});
  }
  await deleteInactiveMemberships(transaction, userId);

  await erasePersonalData(transaction, user, managedClubIds);
  await refreshSeatedProfile(transaction, userId);
  await revokeUserAuthSessions(transaction, userId);
}
