import {sql} from 'drizzle-orm';
import {runTransaction, type Context, type TransactionContext} from '../context';
import {requireClub, type ClubRow} from './clubs';
import {requireManager} from './memberships';

/**
 * Serializes changes to a club's profile, members and events, and comes before every other lock.
 * It is advisory because a club that is being created has no row to lock.
 */
export async function lockClub({database}: TransactionContext, clubId: string): Promise<void> {
  await database.execute(sql`SELECT pg_advisory_xact_lock(uuid_hash_extended(${clubId}, 0))`);
}

/** Runs `operation` in a transaction during which the user is certain to remain a manager. */
export function runAsManager<Result>(
  context: Context,
  {clubId, managerId}: {clubId: string; managerId: string},
  operation: (transaction: TransactionContext, club: ClubRow) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async transaction => {
    await lockClub(transaction, clubId);
    await requireManager(transaction, clubId, managerId);
    return operation(transaction, await requireClub(transaction, clubId));
  });
}
