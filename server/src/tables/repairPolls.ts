import {and, eq, gte, inArray, isNull, sql} from 'drizzle-orm';
import {SECOND_MS} from '../clock';
import {matchActiveMember} from '../clubs/memberships';
import {memberships} from '../clubs/schema';
import type {Context} from '../context';
import {toUuidArray} from '../database/uuidArray';
import {getTableRoom, getUserRoom} from '../realtime/rooms';
import type {SweepTask} from '../sweeper';
import {cacheTable} from './runtime';
import {tables, tableSessions} from './schema';
import {createSnapshot, evictLocalSockets, listLocalSockets, sendArrival} from './subscriptions';
import {loadTable, loadTables} from './tableStore';

// A node that crashes between commit and emit, or a lost Redis message, leaves no gap that a
// client could notice. Each node therefore compares its own sockets with the database.

/** Covers clock skew between nodes, and the time from a session's start to its commit. */
const NEW_SEAT_MARGIN_MS = 15 * SECOND_MS;
const MEMBERSHIP_POLL_INTERVAL_MS = 5 * SECOND_MS;

function forgetUnwatchedTables({io, tables: {cache, watched}}: Context): void {
  for (const tableId of [...cache.keys(), ...watched.keys()]) {
    if (!io.sockets.adapter.rooms.has(getTableRoom(tableId))) {
      cache.delete(tableId);
      watched.delete(tableId);
    }
  }
}

async function repairMissedCommits(context: Context): Promise<void> {
  forgetUnwatchedTables(context);
  const {watched} = context.tables;
  const isMissed = (tableId: string, version: number) =>
    version > (watched.get(tableId)?.deliveredVersion ?? Infinity);

  const rows = await context.database
    .select({id: tables.id, version: tables.version})
    .from(tables)
    .where(sql`${tables.id} = ANY(${toUuidArray([...watched.keys()])})`);
  const staleIds = rows.filter(row => isMissed(row.id, row.version)).map(row => row.id);
  if (staleIds.length === 0) {
    return;
  }

  for (const loadedTable of await loadTables(context, inArray(tables.id, staleIds))) {
    const table = cacheTable(context.tables, loadedTable);
    const {id, club} = table.info;
    // The commit's own message has usually arrived by now.
    if (isMissed(id, table.version)) {
      watched.set(id, {clubId: club.id, deliveredVersion: table.version});
      for (const socket of listLocalSockets(context, getTableRoom(id))) {
        socket.emit('table:snapshot', createSnapshot(context, table, socket.data.userId));
      }
    }
  }
}

async function repairMissedSeats(context: Context, startedSince: number): Promise<void> {
  const seats = await context.database
    .select({tableId: tableSessions.tableId, userId: tableSessions.userId})
    .from(tableSessions)
    .innerJoin(tables, eq(tables.id, tableSessions.tableId))
    .innerJoin(memberships, matchActiveMember(tables.clubId, tableSessions.userId))
    .where(
      and(isNull(tableSessions.endedAt), gte(tableSessions.startedAt, new Date(startedSince))),
    );

  for (const {tableId, userId} of seats) {
    for (const socket of listLocalSockets(context, getUserRoom(userId))) {
      if (!socket.rooms.has(getTableRoom(tableId))) {
        const table = cacheTable(context.tables, await loadTable(context, tableId));
        sendArrival(context, socket, createSnapshot(context, table, userId), table.version);
      }
    }
  }
}

async function repairMissedEvictions(context: Context): Promise<void> {
  const viewers = [...context.tables.watched].flatMap(([tableId, {clubId}]) =>
    listLocalSockets(context, getTableRoom(tableId)).map(({data}) => ({
      clubId,
      userId: data.userId,
    })),
  );
  const clubIds = toUuidArray(viewers.map(viewer => viewer.clubId));
  const userIds = toUuidArray(viewers.map(viewer => viewer.userId));
  const {rows} = await context.database.execute<{clubId: string; userId: string}>(sql`
    SELECT * FROM unnest(${clubIds}, ${userIds}) AS viewer ("clubId", "userId")
    WHERE NOT EXISTS (
      SELECT FROM ${memberships}
      WHERE club_id = viewer."clubId" AND user_id = viewer."userId" AND status = 'active'
    )
  `);
  for (const formerMember of rows) {
    evictLocalSockets(context, formerMember);
  }
}

export function createRepairPolls(context: Context): SweepTask[] {
  let lastSeatPollAt = context.clock.now();

  async function pollSeats(): Promise<void> {
    const now = context.clock.now();
    await repairMissedSeats(context, lastSeatPollAt - NEW_SEAT_MARGIN_MS);
    lastSeatPollAt = now;
  }

  return [
    {
      name: 'table viewers',
      intervalMs: MEMBERSHIP_POLL_INTERVAL_MS,
      run: () => repairMissedEvictions(context),
    },
    {name: 'table seats', run: pollSeats},
    {name: 'table versions', run: () => repairMissedCommits(context)},
  ];
}
