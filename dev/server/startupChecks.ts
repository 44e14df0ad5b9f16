import {once} from 'node:events';
import {createServer} from 'node:net';
import {createDatabaseIfMissing} from './localDatabase';

/** A problem with the developer's machine. Its message is one line that says what to do. */
export class StartupError extends Error {}

export async function checkPortIsFree(host: string, port: number): Promise<void> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    throw new StartupError(
      `Port ${port} is not available. Stop the program that uses it, or set PORT to a free port.`,
    );
  }
  await once(server.close(), 'close');
}

export async function checkDatabaseIsReachable(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot open the database (${error.message || error.code}). Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
    );
  });
}
