import {randomBytes} from 'node:crypto';
import type {Profile, Session, User} from '@feltside/contract';
import {and, eq, gt, lte} from 'drizzle-orm';
import {DAY_MS, getDate, HOUR_MS} from '../clock';
import type {Context} from '../context';
import {getAuthSessionRoom, getUserRoom} from '../realtime/rooms';
import {RequestError} from '../requestError';
import {hashSecret} from './hashSecret';
import {authSessions, users} from './schema';
import {findOrCreateUser, toUser} from './users';

const IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** Updating `lastUsedAt` on every request would make each read a write. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export interface SignedInUser extends User {
  authSessionId: string;
}

/** A signed-in user with a completed profile. */
export interface Player extends SignedInUser {
  profile: Profile;
}

/** The caller must have verified that the client controls `email`. */
export async function createAuthSession(context: Context, email: string): Promise<Session> {
  const user = await findOrCreateUser(context, email);
  const token = randomBytes(32).toString('base64url');
  await context.database
    .insert(authSessions)
    .values({userId: user.id, tokenHash: hashSecret(token), lastUsedAt: getDate(context.clock)});
  return {token, user};
}

export async function authenticateToken(context: Context, token: string): Promise<SignedInUser> {
  const {database, clock} = context;
  const [session] = await database
    .select({id: authSessions.id, lastUsedAt: authSessions.lastUsedAt, user: users})
    .from(authSessions)
    .innerJoin(users, eq(users.id, authSessions.userId))
    .where(
      and(
        eq(authSessions.tokenHash, hashSecret(token)),
        gt(authSessions.lastUsedAt, getDate(clock, -IDLE_TIMEOUT_MS)),
      ),
    );
  if (!session) {
    throw new RequestError('unauthenticated', 'The bearer token is unknown or expired');
  }
  if (session.lastUsedAt < getDate(clock, -LAST_USED_RESOLUTION_MS)) {
    await database
      .update(authSessions)
      .set({lastUsedAt: getDate(clock)})
      .where(eq(authSessions.id, session.id));
  }
  return {...toUser(session.user), authSessionId: session.id};
}

export function requirePlayer(user: SignedInUser): Player {
  if (user.profile === null) {
    throw new RequestError('profile_required', `User ${user.id} has not saved a profile`);
  }
  return {...user, profile: user.profile};
}

export async function revokeAuthSession(context: Context, authSessionId: string): Promise<void> {
  await context.database.delete(authSessions).where(eq(authSessions.id, authSessionId));
  context.afterCommit(() =>
    context.io.in(getAuthSessionRoom(authSessionId)).disconnectSockets(true),
  );
}

export async function revokeUserAuthSessions(context: Context, userId: string): Promise<void> {
  await context.database.delete(authSessions).where(eq(authSessions.userId, userId));
  context.afterCommit(() => context.io.in(getUserRoom(userId)).disconnectSockets(true));
}

export async function deleteExpiredAuthSessions(context: Context): Promise<void> {
  await context.database
    .delete(authSessions)
    .where(lte(authSessions.lastUsedAt, getDate(context.clock, -IDLE_TIMEOUT_MS)));
}
