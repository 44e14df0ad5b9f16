import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client} from 'pg';
import {createUnusableSettingError} from '../settings';

async function runMigrations(databaseUrl: string, migrationsDirectory: string): Promise<void> {
  const client = new Client({connectionString: databaseUrl, connectionTimeoutMillis: 10_000});
  await client.connect();
  try {
    // Nodes that start together migrate one at a time. Disconnecting releases the lock.
    await client.query("SELECT pg_advisory_lock(hashtext('feltside_migrations'))");
    await migrate(drizzle(client), {migrationsFolder: migrationsDirectory});
  } finally {
    await client.end();
  }
}

export function migrateDatabase(databaseUrl: string, migrationsDirectory: string): Promise<void> {
  return runMigrations(databaseUrl, migrationsDirectory).catch(error => {
    throw createUnusableSettingError('DATABASE_URL', error);
  });
}
