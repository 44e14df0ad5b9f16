import {getUpdate, listPrivateRecipients, type Transition} from '@feltside/poker';
import type {Context} from '../context';
import {getTableRoom, getUserRoom} from '../realtime/rooms';
import type {Eviction, TableCommit} from './relayMessages';
import {cacheTable, type StoredTable} from './runtime';
import {createSnapshot, evictLocalSockets, listLocalSockets, sendArrival} from './subscriptions';

// A commit is relayed whole, and each node tells its own sockets. A node therefore knows which
// version they have, and its poll can tell a lost message from a delivered one.

function deliverCommit(context: Context, commit: TableCommit): void {
  const {rowVersion, publicUpdate, privateUpdates, arrivals} = commit;
  const room = getTableRoom(publicUpdate.tableId);
  const watched = context.tables.watched.get(publicUpdate.tableId);
  // A private update has no version of its own, so a client would apply one that is out of date.
  const isOvertaken = rowVersion <= (watched?.deliveredVersion ?? -1);
  if (watched?.deliveredVersion === rowVersion - 1) {
    watched.deliveredVersion = rowVersion;
  }

  // Without events, even an empty update would reveal that someone has chosen ahead.
  if (publicUpdate.events.length > 0) {
    const excludedRooms = Object.keys(privateUpdates).map(getUserRoom);
    context.io.local.to(room).except(excludedRooms).emit('table:update', publicUpdate);
  }
  for (const [userId, update] of Object.entries(privateUpdates)) {
    const arrival = arrivals[userId];
    for (const socket of listLocalSockets(context, getUserRoom(userId))) {
      if (arrival) {
        sendArrival(context, socket, arrival, rowVersion);
      } else if (socket.rooms.has(room) && !isOvertaken) {
        socket.emit('table:update', update);
      }
    }
  }
}

/** After the commit, caches `table` and tells its viewers. Users in `arrivalIds` get a snapshot. */
export function publishCommit(
  context: Context,
  table: StoredTable,
  transition: Transition,
  arrivalIds: string[],
): void {
  const createUpdate = (viewerId: string | null) => ({
    tableId: table.info.id,
    serverTime: context.clock.now(),
    ...getUpdate(transition, viewerId),
  });
  context.afterCommit(() => {
    const commit: TableCommit = {
      rowVersion: table.version,
      publicUpdate: createUpdate(null),
      privateUpdates: Object.fromEntries(
        listPrivateRecipients(transition).map(userId => [userId, createUpdate(userId)]),
      ),
      arrivals: Object.fromEntries(
        arrivalIds.map(userId => [userId, createSnapshot(context, table, userId)]),
      ),
    };
    cacheTable(context.tables, table);
    deliverCommit(context, commit);
    if (context.settings.REDIS_URL) {
      context.io.serverSideEmit('table:commit', commit);
    }
  });
}

/** After the commit, stops table updates to the user's sockets on every node. */
export function publishEviction(context: Context, eviction: Eviction): void {
  context.afterCommit(() => {
    evictLocalSockets(context, eviction);
    if (context.settings.REDIS_URL) {
      context.io.serverSideEmit('table:eviction', eviction);
    }
  });
}

export function registerRelayHandlers(context: Context): void {
  context.io.on('table:commit', commit => {
    context.tables.cache.delete(commit.publicUpdate.tableId);
    deliverCommit(context, commit);
  });
  context.io.on('table:eviction', eviction => evictLocalSockets(context, eviction));
}
