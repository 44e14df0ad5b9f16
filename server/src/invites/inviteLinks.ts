import {
  APP_PATHS,
  buildPath,
  type InviteLink,
  type InviteTarget,
  type Page,
} from '@feltside/contract';
import {and, eq, isNull} from 'drizzle-orm';
import {getDate} from '../clock';
import {requireClub, toClubReference} from '../clubs/clubs';
import {listManagerIds, requireManager, requireMember} from '../clubs/memberships';
import type {Context} from '../context';
import {createPage, filterBeforeCursor} from '../database/paging';
import {requireRow} from '../database/rows';
import {events} from '../events/schema';
import {publishChange} from '../realtime/publishChange';
import {tables} from '../tables/schema';
import {generateInviteCode} from './generateInviteCode';
import {invites} from './schema';
import {listInvites, requireInvite, type StoredInvite} from './storedInvites';

function toInviteLink(
  {settings}: Context,
  {invite, club, inviter, targetName}: StoredInvite,
): InviteLink {
  return {
    code: invite.code,
    url: settings.PUBLIC_URL + buildPath(APP_PATHS.invite, {code: invite.code}),
    targetType: invite.targetType,
    targetName,
    club: {...toClubReference(club), isPrivate: club.isPrivate},
    inviterName: inviter.displayName,
    createdAt: invite.createdAt.toISOString(),
  };
}

async function getTargetClubId(context: Context, target: InviteTarget): Promise<string> {
  if (target.type === 'club') {
    return target.id;
  }
  const source = target.type === 'table' ? tables : events;
  const rows = await context.database
    .select({clubId: source.clubId})
    .from(source)
    .where(eq(source.id, target.id));
  return requireRow(rows, `The ${target.type} ${target.id}`).clubId;
}

/** A user has one active link to each target. Only members can link into a private club. */
export async function findOrCreateInviteLink(
  context: Context,
  userId: string,
  target: InviteTarget,
): Promise<InviteLink> {
  const club = await requireClub(context, await getTargetClubId(context, target));
  if (club.isPrivate) {
    await requireMember(context, club.id, userId);
  }
  await context.database
    .insert(invites)
    .values({
      code: generateInviteCode(),
      clubId: club.id,
      targetType: target.type,
      targetId: target.id,
      createdBy: userId,
      createdAt: getDate(context.clock),
    })
    .onConflictDoNothing();
  const rows = await listInvites(
    context,
    and(
      isNull(invites.revokedAt),
      eq(invites.createdBy, userId),
      eq(invites.targetType, target.type),
      eq(invites.targetId, target.id),
    ),
  );
  return toInviteLink(context, requireRow(rows, 'The invite'));
}

export async function listClubInviteLinks(
  context: Context,
  {clubId, managerId, cursor}: {clubId: string; managerId: string; cursor?: string},
): Promise<Page<InviteLink>> {
  await requireManager(context, clubId, managerId);
  const rows = await listInvites(
    context,
    and(
      isNull(invites.revokedAt),
      eq(invites.clubId, clubId),
      filterBeforeCursor(invites.id, cursor),
    ),
  );
  const page = createPage(rows, row => row.invite.id);
  return {...page, items: page.items.map(row => toInviteLink(context, row))};
}

export async function revokeInviteLink(
  context: Context,
  code: string,
  userId: string,
): Promise<void> {
  const {invite} = await requireInvite(context, code);
  if (invite.createdBy !== userId) {
    await requireManager(context, invite.clubId, userId);
  }
  await context.database
    .update(invites)
    .set({revokedAt: getDate(context.clock)})
    .where(and(eq(invites.id, invite.id), isNull(invites.revokedAt)));
  const managerIds = await listManagerIds(context, invite.clubId);
  publishChange(context, [invite.createdBy, ...managerIds], 'invites');
}
