import {
  INBOX_SECTION_LIMIT,
  type Inbox,
  type InboxChipRequest,
  type InboxJoinRequest,
} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';
import {userReferenceColumns, toUserReference} from '../accounts/userReference';
import {requireClub, toClubReference} from '../clubs/clubs';
import {matchActiveMember, requireManager} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context} from '../context';
import {invites} from '../invites/schema';
import {listClubPayments} from '../payments/paymentQueries';
import {chipRequests, wallets} from '../wallets/schema';

const inviters = alias(users, 'inviters');

async function listJoinRequests(context: Context, clubId: string): Promise<InboxJoinRequest[]> {
  const rows = await context.database
    .select({
      membership: memberships,
      user: userReferenceColumns,
      inviterName: inviters.displayName,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(invites, eq(invites.id, memberships.inviteId))
    .leftJoin(inviters, eq(inviters.id, invites.createdBy))
    .where(and(eq(memberships.clubId, clubId), eq(memberships.status, 'requested')))
    .orderBy(memberships.requestedAt, memberships.userId)
    .limit(INBOX_SECTION_LIMIT);
  return rows.map(({membership, user, inviterName}) => ({
    user: toUserReference(user),
    inviterName,
    createdAt: (membership.requestedAt ?? membership.createdAt).toISOString(),
  }));
}

async function listChipRequests(context: Context, clubId: string): Promise<InboxChipRequest[]> {
  const rows = await context.database
    .select({request: chipRequests, user: userReferenceColumns, balance: wallets.balance})
    .from(chipRequests)
    .innerJoin(users, eq(users.id, chipRequests.userId))
    .innerJoin(memberships, matchActiveMember(clubId, chipRequests.userId))
    .leftJoin(wallets, and(eq(wallets.clubId, clubId), eq(wallets.userId, chipRequests.userId)))
    .where(and(eq(chipRequests.clubId, clubId), eq(chipRequests.status, 'open')))
    .orderBy(chipRequests.createdAt, chipRequests.id)
    .limit(INBOX_SECTION_LIMIT);
  return rows.map(({request, user, balance}) => ({
    id: request.id,
    user: toUserReference(user),
    amount: request.amount,
    balance: balance ?? 0,
    createdAt: request.createdAt.toISOString(),
  }));
}

export async function getInbox(
  context: Context,
  clubId: string,
  managerId: string,
): Promise<Inbox> {
  await requireManager(context, clubId, managerId);
  return {
    club: toClubReference(await requireClub(context, clubId)),
    sections: {
      joinRequests: await listJoinRequests(context, clubId),
      chipRequests: await listChipRequests(context, clubId),
      paymentsToConfirm: await listClubPayments(context, clubId, 'created'),
      refundsDue: await listClubPayments(context, clubId, 'refund_due'),
    },
  };
}
