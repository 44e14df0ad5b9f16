import type {FastifyBaseLogger} from 'fastify';
import type {Clock} from './clock';
import type {Database, Transaction} from './database/connection';
import type {Mailer} from './mail/mailer';
import type {PaymentGateway} from './payments/paymentGateway';
import type {SocketServer} from './realtime/socketTypes';
import type {Settings} from './settings';
import type {TableRuntime} from './tables/runtime';

/** The dependencies that every feature receives. */
export interface Context {
  settings: Settings;
  database: Database;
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

/** A nested call uses a savepoint. A rollback discards the `afterCommit` callbacks. */
export async function runTransaction<Result>(
  context: Context,
  operation: (transaction: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await context.database.transaction(database =>
    operation({...context, database, afterCommit: callback => callbacks.push(callback)}),
  );
  for (const callback of callbacks) {
    context.afterCommit(callback);
  }
  return result;
}
