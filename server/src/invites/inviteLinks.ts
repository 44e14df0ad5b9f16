import {
  APP_PATHS,
  buildPath,
  type InviteLink,
  type InviteTarget,
  type Page,
} from '@feltside/contract';
import {and, desc, eq, isNull, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {getDate} from '../clock';
import {clubReferenceColumns, requireClub, toClubReference} from '../clubs/clubs';
import {listManagerIds, requireManager, requireMember} from '../clubs/memberships';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, filterBeforeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {requireRow} from '../database/rows';
import {events} from '../events/schema';
import {publishChange} from '../realtime/publishChange';
import {tables} from '../tables/schema';
import {generateInviteCode} from './generateInviteCode';
import {requireInvite} from './requireInvite';
import {invites} from './schema';

async function listActiveLinks(context: Context, condition: SQL | undefined) {
  const rows = await context.database
    .select({
      invite: invites,
      club: {...clubReferenceColumns, isPrivate: clubs.isPrivate},
      inviterName: users.displayName,
      tableName: tables.name,
      eventName: events.name,
    })
    .from(invites)
    .innerJoin(clubs, eq(clubs.id, invites.clubId))
    .innerJoin(users, eq(users.id, invites.createdBy))
    .leftJoin(tables, eq(tables.id, invites.targetId))
    .leftJoin(events, eq(events.id, invites.targetId))
    .where(and(isNull(invites.revokedAt), condition))
    .orderBy(desc(invites.id))
    .limit(PAGE_QUERY_LIMIT);
  return rows.map(({invite, club, inviterName, tableName, eventName}) => ({
    id: invite.id,
    code: invite.code,
    url: context.settings.PUBLIC_URL + buildPath(APP_PATHS.invite, {code: invite.code}),
    targetType: invite.targetType,
    targetName: tableName ?? eventName ?? club.name,
    club: {...toClubReference(club), isPrivate: club.isPrivate},
    inviterName,
    createdAt: invite.createdAt.toISOString(),
  }));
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
  const links = await listActiveLinks(
    context,
    and(
      eq(invites.createdBy, userId),
      eq(invites.targetType, target.type),
      eq(invites.targetId, target.id),
    ),
  );
  return requireRow(links, 'The invite');
}

export async function listClubInviteLinks(
  context: Context,
  {clubId, managerId, cursor}: {clubId: string; managerId: string; cursor?: string},
): Promise<Page<InviteLink>> {
  await requireManager(context, clubId, managerId);
  const links = await listActiveLinks(
    context,
    and(eq(invites.clubId, clubId), filterBeforeCursor(invites.id, cursor)),
  );
  return createPage(links, link => link.id);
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
