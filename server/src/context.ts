import type {FastifyBaseLogger} from 'fastify';
import {Pool, type PoolClient} from 'pg';
import type {Clock} from './clock';
import type {Database, Transaction} from './database/connection';
import {runPooledTransaction} from './database/transaction';
import type {Mailer} from './mail/mailer';
import type {PaymentGateway} from './payments/paymentGateway';
import type {SocketServer} from './realtime/socketTypes';
import type {Settings} from './settings';
import type {TableRuntime} from './tables/runtime';

/** The dependencies that every feature receives. */
export interface Context {
  settings: Settings;
  database: Database;
  /** The driver under `database`, for prepared statements that Drizzle cannot build. */
  driver: Pool | PoolClient;
  clock: Clock;
  mailer: Mailer;
  paymentGateway: PaymentGateway;
  logger: FastifyBaseLogger;
  io: SocketServer;
  tables: TableRuntime;
  /** Defers `callback` until the enclosing transaction commits. Outside one, runs it at once. */
  afterCommit(callback: () => void): void;
}

/** A function that takes this type must run inside `runTransaction`. */
export interface TransactionContext extends Context {
  database: Transaction;
}

/**
 * A nested call uses a savepoint. A rollback discards the `afterCommit` callbacks. `operation` runs
 * again after a deadlock, so any effect outside the database belongs in `afterCommit`.
 */
export async function runTransaction<Result>(
  context: Context,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  async function runOperation(database: Transaction, driver = context.driver) {
    const callbacks: (() => void)[] = [];
    const afterCommit = (callback: () => void) => callbacks.push(callback);
    return {result: await operation({...context, database, driver, afterCommit}), callbacks};
  }

  const {result, callbacks} = await (context.driver instanceof Pool
    ? runPooledTransaction(context.driver, runOperation)
    : context.database.transaction(runOperation));
  for (const callback of callbacks) {
    context.afterCommit(callback);
  }
  return result;
}
