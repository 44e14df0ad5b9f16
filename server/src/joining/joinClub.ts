import {APP_PATHS, buildPath, type Membership} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {DAY_MS, getDate} from '../clock';
import {requireClub} from '../clubs/clubs';
import {lockClub} from '../clubs/lockClub';
import {enforceClubLimit, listManagerIds, saveMembership} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context, TransactionContext} from '../context';
import {requireActiveInvite} from '../invites/storedInvites';
import {notifyUsers} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';

/** Keeps a rejected user from filling the managers' inbox. */
const REQUEST_INTERVAL_MS = DAY_MS;

async function lockMembership({database}: TransactionContext, clubId: string, userId: string) {
  const [row] = await database
    .select()
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)))
    .for('update');
  return row;
}

async function getInviteId(context: Context, clubId: string, code: string): Promise<number> {
  const {invite} = await requireActiveInvite(context, code);
  if (invite.clubId !== clubId) {
    throw new RequestError('invite_unknown', `inviteCode does not belong to club ${clubId}`);
  }
  return invite.id;
}

/** Repeating a join or a request changes nothing. */
export async function joinClub(
  transaction: TransactionContext,
  {clubId, userId, inviteCode}: {clubId: string; userId: string; inviteCode?: string},
): Promise<Membership> {
  const {clock} = transaction;
  await lockClub(transaction, clubId);
  const previous = await lockMembership(transaction, clubId, userId);
  const club = await requireClub(transaction, clubId);
  if (previous?.status === 'active' || previous?.status === 'requested') {
    return previous;
  }
  const hasRecentRequest =
    !!previous?.requestedAt && previous.requestedAt > getDate(clock, -REQUEST_INTERVAL_MS);
  if (previous?.status === 'rejected' && hasRecentRequest) {
    throw new RequestError('join_request_too_soon', 'The rejected request is under 24 hours old');
  }

  await enforceClubLimit(transaction, userId);

  // A user who was removed or rejected needs approval, even at a public club.
  const needsApproval = club.isPrivate || previous !== undefined;
  const membership: Membership = {role: 'player', status: needsApproval ? 'requested' : 'active'};
  await saveMembership(transaction, {
    ...membership,
    clubId,
    userId,
    inviteId: inviteCode ? await getInviteId(transaction, club.id, inviteCode) : null,
    requestedAt: getDate(clock),
  });

  const managerIds = await listManagerIds(transaction, clubId);
  if (needsApproval) {
    await notifyUsers(transaction, managerIds, {
      type: 'join_requested',
      link: buildPath(APP_PATHS.requests, {clubId}),
      values: {clubName: club.name},
    });
    publishChange(transaction, managerIds, 'requests');
  }
  publishChange(transaction, managerIds, 'console');
  return membership;
}
