import {sql} from 'drizzle-orm';
import {authSessions} from '../accounts/schema';
import {SECOND_MS} from '../clock';
import type {Context} from '../context';
import {isDatabaseReachable} from '../database/connection';
import {toUuidArray} from '../database/uuidArray';
import type {SweepTask} from '../sweeper';
import {getAuthSessionRoom} from './rooms';

const SESSION_POLL_INTERVAL_MS = 5 * SECOND_MS;
const MAX_FAILED_DATABASE_CHECKS = 3;

/** A sign-out reaches sockets through Redis, so it is lost while Redis is down. */
async function disconnectSignedOutSockets({io, database}: Context): Promise<void> {
  const sessionIds = [...io.sockets.sockets.values()].map(socket => socket.data.authSessionId);
  const {rows} = await database.execute<{id: string}>(sql`
    SELECT id FROM unnest(${toUuidArray(sessionIds)}) AS connected (id)
    WHERE NOT EXISTS (SELECT FROM ${authSessions} WHERE ${authSessions.id} = connected.id)
  `);
  for (const {id} of rows) {
    io.local.in(getAuthSessionRoom(id)).disconnectSockets(true);
  }
}

/**
 * Other nodes may still reach the database and run the turn timers. Closing the transports sends
 * this node's players to one of them while they have time to act.
 */
function createDatabaseCheck({io, database}: Context): SweepTask {
  let failureCount = 0;

  async function run(): Promise<void> {
    failureCount = (await isDatabaseReachable(database)) ? 0 : failureCount + 1;
    if (failureCount >= MAX_FAILED_DATABASE_CHECKS) {
      io.sockets.sockets.forEach(socket => socket.conn.close());
    }
  }

  return {name: 'database check', run};
}

export function createSocketPolls(context: Context): SweepTask[] {
  return [
    {
      name: 'socket sessions',
      intervalMs: SESSION_POLL_INTERVAL_MS,
      run: () => disconnectSignedOutSockets(context),
    },
    createDatabaseCheck(context),
  ];
}
