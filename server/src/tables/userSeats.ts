import {getImageUrl} from '@feltside/contract';
import type {PlayerProfile, TableCommand} from '@feltside/poker';
import {and, eq} from 'drizzle-orm';
import {users} from '../accounts/schema';
import type {TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {applyTableCommands} from './commands';
import {publishEviction} from './delivery';
import type {Eviction} from './relayMessages';
import {tables} from './schema';
import {lockTables, matchSeatedTables} from './tableStore';

/** A deleted account has an empty name. */
export function toPlayerProfile(
  user: Pick<typeof users.$inferSelect, 'id' | 'displayName' | 'photoId'>,
): PlayerProfile {
  return {userId: user.id, name: user.displayName ?? '', photoUrl: getImageUrl(user.photoId)};
}

export async function lockPlayerProfile(
  transaction: TransactionContext,
  userId: string,
): Promise<PlayerProfile> {
  const rows = await transaction.database
    .select({id: users.id, displayName: users.displayName, photoId: users.photoId})
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return toPlayerProfile(getOnlyRow(rows));
}

async function applyToUserSeats(
  transaction: TransactionContext,
  {userId, clubId}: {userId: string; clubId?: string},
  command: TableCommand,
): Promise<void> {
  const inClub = clubId === undefined ? undefined : eq(tables.clubId, clubId);
  const lockedTables = await lockTables(
    transaction,
    and(matchSeatedTables(transaction, userId), inClub),
  );
  // A seat can be freed while this transaction waits for its table's lock.
  for (const table of lockedTables.filter(({state}) => userId in state.players)) {
    await applyTableCommands(transaction, table, [command]);
  }
}

/**
 * Call this after ending a membership. The user's sockets stop getting table updates at once, cash
 * seats are cashed out when their hands finish, and tournament seats blind off.
 */
export async function releaseUserSeats(
  transaction: TransactionContext,
  eviction: Eviction,
): Promise<void> {
  await applyToUserSeats(transaction, eviction, {type: 'removePlayer', userId: eviction.userId});
  publishEviction(transaction, eviction);
}

/** Copies the user's current name and photo to their seats. */
export async function refreshSeatedProfile(
  transaction: TransactionContext,
  userId: string,
): Promise<void> {
  const player = await lockPlayerProfile(transaction, userId);
  await applyToUserSeats(transaction, {userId}, {type: 'updateProfile', player});
}
