import type {PlayedHand, SessionHands} from '@feltside/contract';
import {getVisibleCards, type HandRecord} from '@feltside/poker';
import {and, desc, eq, inArray} from 'drizzle-orm';
import {users} from '../accounts/schema';
import type {Context} from '../context';
import {createPage, filterBeforeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {requireRow} from '../database/rows';
import {hands, sessionHands, tables, tableSessions} from './schema';

type NamesByUserId = Map<string, string | null>;

async function loadPlayerNames(context: Context, records: HandRecord[]): Promise<NamesByUserId> {
  const userIds = new Set(records.flatMap(record => record.players.map(player => player.userId)));
  const rows = await context.database
    .select({id: users.id, name: users.displayName})
    .from(users)
    .where(inArray(users.id, [...userIds]));
  return new Map(rows.map(row => [row.id, row.name]));
}

function toPlayedHand(
  {id, record}: {id: number; record: HandRecord},
  viewerId: string,
  names: NamesByUserId,
): PlayedHand {
  return {
    ...record,
    id,
    startedAt: new Date(record.startedAt).toISOString(),
    endedAt: new Date(record.endedAt).toISOString(),
    players: record.players.map(player => ({
      seatIndex: player.seatIndex,
      name: names.get(player.userId) ?? null,
      isMe: player.userId === viewerId,
      startingStack: player.startingStack,
      net: player.net,
      cards: getVisibleCards(player, viewerId),
    })),
  };
}

/** Another user's session is reported as not found. */
export async function listSessionHands(
  context: Context,
  {sessionId, userId, cursor}: {sessionId: string; userId: string; cursor?: string},
): Promise<SessionHands> {
  const {tableId, handCount, net} = tableSessions;
  const sessionRows = await context.database
    .select({tableId, tableName: tables.name, handCount, net})
    .from(tableSessions)
    .innerJoin(tables, eq(tables.id, tableId))
    .where(and(eq(tableSessions.id, sessionId), eq(tableSessions.userId, userId)));
  const session = requireRow(sessionRows, `Table session ${sessionId}`);

  const rows = await context.database
    .select({id: hands.id, record: hands.record})
    .from(sessionHands)
    .innerJoin(hands, eq(hands.id, sessionHands.handId))
    .where(
      and(eq(sessionHands.sessionId, sessionId), filterBeforeCursor(sessionHands.handId, cursor)),
    )
    .orderBy(desc(sessionHands.handId))
    .limit(PAGE_QUERY_LIMIT);
  const records = rows.map(row => row.record);
  const names = await loadPlayerNames(context, records);
  const items = rows.map(row => toPlayedHand(row, userId, names));
  return {session, ...createPage(items, hand => hand.id)};
}
