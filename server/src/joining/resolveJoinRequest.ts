import {APP_PATHS, buildPath, type JoinDecision} from '@feltside/contract';
import {and, eq, isNull} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {requireClub} from '../clubs/clubs';
import {listManagerIds, requireManager, saveMembership} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context, TransactionContext} from '../context';
import {requireRow} from '../database/rows';
import {invites} from '../invites/schema';
import type {Mail} from '../mail/mailer';
import {renderMail} from '../mail/renderMail';
import {notifyUsers} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {moveChips} from '../wallets/ledger';

interface JoinResolution extends JoinDecision {
  clubId: string;
  userId: string;
  managerId: string;
}

async function lockJoinRequest(transaction: TransactionContext, clubId: string, userId: string) {
  const rows = await transaction.database
    .select({
      status: memberships.status,
      inviteCode: invites.code,
      email: users.email,
      language: users.language,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(invites, and(eq(invites.id, memberships.inviteId), isNull(invites.revokedAt)))
    .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)))
    .for('update', {of: memberships});
  const request = requireRow(rows, `The join request of user ${userId}`);
  if (request.status !== 'requested') {
    throw new RequestError(
      'request_already_resolved',
      `The membership of user ${userId} is already ${request.status}`,
    );
  }
  return request;
}

/** A mail server that is slow or down must not delay or undo the approval. */
function sendMailAfterCommit({afterCommit, mailer, logger}: Context, mail: Mail): void {
  afterCommit(() => {
    mailer.sendMail(mail).catch(error => logger.error({err: error}, 'Sending an approval failed'));
  });
}

/** Only the first decision counts, so two approvals credit `openingChips` once. */
export async function resolveJoinRequest(
  transaction: TransactionContext,
  {clubId, userId, managerId, decision, openingChips}: JoinResolution,
): Promise<void> {
  await requireManager(transaction, clubId, managerId);
  const {inviteCode, email, language} = await lockJoinRequest(transaction, clubId, userId);
  const {name: clubName} = await requireClub(transaction, clubId);
  const isApproved = decision === 'approved';

  const status = isApproved ? 'active' : 'rejected';
  await saveMembership(transaction, {clubId, userId, role: 'player', status});
  if (isApproved && openingChips) {
    await moveChips(transaction, {
      clubId,
      userId,
      kind: 'credit',
      amount: openingChips,
      actorId: managerId,
    });
  }

  const link = inviteCode
    ? buildPath(APP_PATHS.invite, {code: inviteCode})
    : buildPath(APP_PATHS.club, {clubId});
  await notifyUsers(transaction, [userId], {type: `join_${decision}`, link, values: {clubName}});
  if (isApproved && email) {
    const url = transaction.settings.PUBLIC_URL + link;
    const mail = renderMail('joinApproved', {email, language}, {clubName, url});
    sendMailAfterCommit(transaction, mail);
  }

  const managerIds = await listManagerIds(transaction, clubId);
  publishChange(transaction, managerIds, 'requests');
  publishChange(transaction, managerIds, 'console');
}
