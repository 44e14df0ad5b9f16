import {normalizeSearchText, type Membership} from '@feltside/contract';
import {and, eq, inArray, type Column, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {getDate} from '../clock';
import type {Context} from '../context';
import {getOnlyRow} from '../database/rows';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {memberships} from './schema';

/** Bounds a user's lists of wallets and tables, which are not paged. */
export const MAX_CLUBS_PER_USER = 100;

interface LockOptions {
  /** Keeps the membership from changing until the transaction ends. */
  lock?: 'share';
}

/** A join or filter condition: `userId` is an active member of `clubId`. */
export function matchActiveMember(
  clubId: Column | string,
  userId: Column | string,
): SQL | undefined {
  return and(
    eq(memberships.clubId, clubId),
    eq(memberships.userId, userId),
    eq(memberships.status, 'active'),
  );
}

export async function findMembership(
  context: Context,
  clubId: string,
  userId: string,
  {lock}: LockOptions = {},
): Promise<Membership | null> {
  const query = context.database
    .select({role: memberships.role, status: memberships.status})
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.userId, userId)));
  const [membership] = await (lock ? query.for(lock) : query);
  return membership ?? null;
}

export async function requireMember(
  context: Context,
  clubId: string,
  userId: string,
  options?: LockOptions,
): Promise<Membership> {
  const membership = await findMembership(context, clubId, userId, options);
  if (membership?.status !== 'active') {
    throw new RequestError(
      'membership_required',
      `User ${userId} is not an active member of the club`,
    );
  }
  return membership;
}

export async function requireManager(
  context: Context,
  clubId: string,
  userId: string,
): Promise<void> {
  const membership = await findMembership(context, clubId, userId);
  if (membership?.status !== 'active' || membership.role !== 'manager') {
    throw new RequestError('manager_required', `User ${userId} is not a manager of the club`);
  }
}

/** Call this before the user creates, joins or asks to join a club. */
export async function enforceClubLimit({database}: Context, userId: string): Promise<void> {
  const clubCount = await database.$count(
    memberships,
    and(eq(memberships.userId, userId), inArray(memberships.status, ['active', 'requested'])),
  );
  if (clubCount >= MAX_CLUBS_PER_USER) {
    throw new RequestError('club_limit', `User ${userId} has ${clubCount} clubs and join requests`);
  }
}

async function listMemberIdsWhere(
  {database}: Context,
  clubId: string,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await database
    .select({userId: memberships.userId})
    .from(memberships)
    .where(and(eq(memberships.clubId, clubId), eq(memberships.status, 'active'), condition));
  return rows.map(row => row.userId);
}

export function listManagerIds(context: Context, clubId: string): Promise<string[]> {
  return listMemberIdsWhere(context, clubId, eq(memberships.role, 'manager'));
}

/** With `userIds`, lists only the members among those users. */
export function listActiveMemberIds(
  context: Context,
  clubId: string,
  userIds?: string[],
): Promise<string[]> {
  return listMemberIdsWhere(context, clubId, userIds && inArray(memberships.userId, userIds));
}

/** Invalidates everything that a membership gives access to. */
export function publishMembershipChange(context: Context, userIds: string[]): void {
  for (const resource of ['clubs', 'events', 'invites', 'tables', 'wallets'] as const) {
    publishChange(context, userIds, resource);
  }
}

export async function saveMembership(
  context: Context,
  values: Omit<typeof memberships.$inferInsert, 'searchName' | 'createdAt'>,
): Promise<void> {
  const {database, clock} = context;
  const user = getOnlyRow(await database.select().from(users).where(eq(users.id, values.userId)));
  const searchName = normalizeSearchText(user.displayName ?? '');
  await database
    .insert(memberships)
    .values({...values, searchName, createdAt: getDate(clock)})
    .onConflictDoUpdate({target: [memberships.clubId, memberships.userId], set: values});
  publishMembershipChange(context, [values.userId]);
}

export async function renameMember(
  {database}: Context,
  userId: string,
  displayName: string,
): Promise<void> {
  await database
    .update(memberships)
    .set({searchName: normalizeSearchText(displayName)})
    .where(eq(memberships.userId, userId));
}
