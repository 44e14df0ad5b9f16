import {extractInviteCode} from '@feltside/contract';
import {and, desc, eq, sql, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {PAGE_QUERY_LIMIT} from '../database/paging';
import {events} from '../events/schema';
import {RequestError} from '../requestError';
import {tables} from '../tables/schema';
import {invites} from './schema';

/** One page of invites with their club, inviter and target, newest first. */
export function listInvites(context: Context, condition: SQL | undefined) {
  return context.database
    .select({
      invite: invites,
      club: clubs,
      inviter: {language: users.language, displayName: users.displayName},
      targetName: sql<string>`coalesce(${tables.name}, ${events.name}, ${clubs.name})`,
    })
    .from(invites)
    .innerJoin(clubs, eq(clubs.id, invites.clubId))
    .innerJoin(users, eq(users.id, invites.createdBy))
    .leftJoin(tables, and(eq(invites.targetType, 'table'), eq(tables.id, invites.targetId)))
    .leftJoin(events, and(eq(invites.targetType, 'event'), eq(events.id, invites.targetId)))
    .where(condition)
    .orderBy(desc(invites.id))
    .limit(PAGE_QUERY_LIMIT);
}

export type StoredInvite = Awaited<ReturnType<typeof listInvites>>[number];

/** `typedCode` may be in any case, and may carry the punctuation that followed its link. */
export async function findInvite(
  context: Context,
  typedCode: string,
): Promise<StoredInvite | undefined> {
  const code = extractInviteCode(typedCode);
  const [stored] = code === null ? [] : await listInvites(context, eq(invites.code, code));
  return stored;
}

export async function requireInvite(context: Context, typedCode: string): Promise<StoredInvite> {
  const stored = await findInvite(context, typedCode);
  if (!stored) {
    throw new RequestError('invite_unknown', 'No invite has this code');
  }
  return stored;
}

export async function requireActiveInvite(
  context: Context,
  typedCode: string,
): Promise<StoredInvite> {
  const stored = await requireInvite(context, typedCode);
  if (stored.club.closedAt) {
    throw new RequestError('invite_club_closed', "The invite's club is closed");
  }
  if (stored.invite.revokedAt) {
    throw new RequestError('invite_revoked', 'The invite is revoked');
  }
  return stored;
}
