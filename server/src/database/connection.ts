import {sql} from 'drizzle-orm';
import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import type {FastifyBaseLogger} from 'fastify';
import {Pool, type PoolClient} from 'pg';
import {SECOND_MS} from '../clock';
import type {Settings} from '../settings';

export type Database = PgDatabase<NodePgQueryResultHKT>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createDatabase(driver: Pool | PoolClient): Database {
  return drizzle(driver, {casing: 'snake_case'});
}

export function openDatabase(
  settings: Settings,
  logger: FastifyBaseLogger,
): {database: Database; pool: Pool} {
  const pool = new Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10 * SECOND_MS,
    // A network partition closes no connection, so a query could otherwise wait for minutes.
    query_timeout: 15 * SECOND_MS,
    // A frozen node must not keep a table's row locked.
    idle_in_transaction_session_timeout: 10 * SECOND_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits one for idle clients
  // only, so each client needs its own listener for the time it is checked out.
  const logError = (error: Error) => logger.warn(`PostgreSQL connection lost: ${error.message}`);
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));

  return {database: createDatabase(pool), pool};
}

export function isDatabaseReachable(database: Database): Promise<boolean> {
  return database.execute(sql`SELECT 1`).then(
    () => true,
    () => false,
  );
}
