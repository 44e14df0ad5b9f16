import type {TableInfo, TableSnapshot} from '@feltside/contract';
import {getView} from '@feltside/poker';
import {requireMember} from '../clubs/memberships';
import type {Context} from '../context';
import {getTableRoom, getUserRoom} from '../realtime/rooms';
import type {UserSocket} from '../realtime/socketTypes';
import type {Eviction} from './relayMessages';
import {cacheTable, type StoredTable} from './runtime';
import {loadSeatedTables, loadTable} from './tableStore';

/** How many new seats each socket has been told of. */
const arrivalCounts = new WeakMap<UserSocket, number>();

/** Lists the sockets of this node only. */
export function listLocalSockets({io}: Context, room: string): UserSocket[] {
  const socketIds = io.sockets.adapter.rooms.get(room) ?? [];
  return [...socketIds].flatMap(socketId => io.sockets.sockets.get(socketId) ?? []);
}

export function createSnapshot(
  context: Context,
  table: StoredTable,
  userId: string,
): TableSnapshot {
  return {table: table.info, view: getView(table.state, userId), serverTime: context.clock.now()};
}

/** The caller sends a snapshot at `rowVersion`. If that is already stale, the poll repairs it. */
function subscribeSocket(
  context: Context,
  socket: UserSocket,
  table: TableInfo,
  rowVersion: number,
): void {
  const {watched} = context.tables;
  const deliveredVersion = Math.min(
    rowVersion,
    watched.get(table.id)?.deliveredVersion ?? Infinity,
  );
  watched.set(table.id, {clubId: table.club.id, deliveredVersion});
  void socket.join(getTableRoom(table.id));
}

export function sendArrival(
  context: Context,
  socket: UserSocket,
  snapshot: TableSnapshot,
  rowVersion: number,
): void {
  arrivalCounts.set(socket, (arrivalCounts.get(socket) ?? 0) + 1);
  subscribeSocket(context, socket, snapshot.table, rowVersion);
  socket.emit('table:snapshot', snapshot);
}

export async function sendSeats(context: Context, socket: UserSocket): Promise<void> {
  const {userId} = socket.data;
  const arrivalCount = arrivalCounts.get(socket);
  const loadedTables = await loadSeatedTables(context, userId);
  // A list that lacks a seat announced during the query would read as that seat being freed.
  if (arrivalCounts.get(socket) !== arrivalCount) {
    return sendSeats(context, socket);
  }

  const getLastActiveAt = (table: StoredTable) => table.state.players[userId]?.lastActiveAt ?? 0;
  const seatedTables = loadedTables
    .map(table => cacheTable(context.tables, table))
    .filter(table => userId in table.state.players)
    .sort((first, second) => getLastActiveAt(second) - getLastActiveAt(first));
  for (const table of seatedTables) {
    subscribeSocket(context, socket, table.info, table.version);
  }
  socket.emit('table:seats', {
    snapshots: seatedTables.map(table => createSnapshot(context, table, userId)),
    serverTime: context.clock.now(),
  });
}

export async function watchTable(
  context: Context,
  socket: UserSocket,
  tableId: string,
): Promise<void> {
  const {userId} = socket.data;
  const loadedTable = await loadTable(context, tableId);
  await requireMember(context, loadedTable.info.club.id, userId);
  const table = cacheTable(context.tables, loadedTable);
  subscribeSocket(context, socket, table.info, table.version);
  socket.emit('table:snapshot', createSnapshot(context, table, userId));
}

export async function unwatchTable(
  context: Context,
  socket: UserSocket,
  tableId: string,
): Promise<void> {
  const {state} = cacheTable(context.tables, await loadTable(context, tableId));
  if (!(socket.data.userId in state.players)) {
    await socket.leave(getTableRoom(tableId));
  }
}

export function evictLocalSockets(context: Context, {userId, clubId}: Eviction): void {
  for (const socket of listLocalSockets(context, getUserRoom(userId))) {
    for (const [tableId, watched] of context.tables.watched) {
      const room = getTableRoom(tableId);
      if ((clubId === undefined || watched.clubId === clubId) && socket.rooms.has(room)) {
        void socket.leave(room);
        socket.emit('table:evicted', {tableId});
      }
    }
  }
}
