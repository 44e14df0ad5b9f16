import {DrizzleQueryError} from 'drizzle-orm';
import {DatabaseError, type Pool, type PoolClient} from 'pg';
import {RequestError} from '../requestError';
import {createDatabase, type Transaction} from './connection';

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPTS = 3;

function isDeadlock(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError && cause.code === DEADLOCK_DETECTED;
}

/**
 * Checks the client out here, because Drizzle never releases one whose BEGIN fails: each outage
 * would shrink the pool until the node stalled.
 */
export async function runPooledTransaction<Result>(
  pool: Pool,
  operation: (transaction: Transaction, client: PoolClient) => Promise<Result>,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    const client = await pool.connect();
    let isReusable = true;
    try {
      return await createDatabase(client).transaction(transaction =>
        operation(transaction, client),
      );
    } catch (error) {
      // After any other error the rollback may have timed out, leaving the transaction open.
      isReusable = error instanceof RequestError;
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) {
        throw error;
      }
    } finally {
      client.release(!isReusable);
    }
  }
}
