import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import type {FastifyBaseLogger} from 'fastify';
import {Pool} from 'pg';
import {SECOND_MS} from '../clock';
import type {Settings} from '../settings';

export type Database = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(
  settings: Settings,
  logger: FastifyBaseLogger,
): {database: Database; pool: Pool} {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // A frozen node must not keep a table's row locked.
    idle_in_transaction_session_timeout: 10 * SECOND_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits one for idle clients
  // only, so each client needs its own listener for the time it is checked out.
  const logError = (error: Error) => logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));

  return {database: drizzle(pool, {casing: 'snake_case'}), pool};
}
