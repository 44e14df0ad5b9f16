import {extractInviteCode} from '@feltside/contract';
import {eq} from 'drizzle-orm';
import {users} from '../accounts/schema';
import type {ClubRow} from '../clubs/clubs';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {requireRow} from '../database/rows';
import {RequestError} from '../requestError';
import {invites} from './schema';

export type InviteRow = typeof invites.$inferSelect;

interface StoredInvite {
  invite: InviteRow;
  club: ClubRow;
  inviterName: string | null;
}

/** `typedCode` may be in any case, and may carry the punctuation that followed its link. */
export async function requireInvite(context: Context, typedCode: string): Promise<StoredInvite> {
  const rows = await context.database
    .select({invite: invites, club: clubs, inviterName: users.displayName})
    .from(invites)
    .innerJoin(clubs, eq(clubs.id, invites.clubId))
    .innerJoin(users, eq(users.id, invites.createdBy))
    .where(eq(invites.code, extractInviteCode(typedCode) ?? ''));
  return requireRow(rows, 'The invite');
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
