import {
  getImageUrl,
  type BookingPeriod,
  type Entrant,
  type Page,
  type Registration,
  type Tournament,
  type TournamentEntry,
} from '@feltside/contract';
import {listLevels, listPrizes, MIN_ENTRANTS} from '@feltside/poker';
import {and, desc, eq, gt, not, sql} from 'drizzle-orm';
import * as z from 'zod';
import {users} from '../accounts/schema';
import {clubs} from '../clubs/schema';
import type {Context} from '../context';
import {createPage, decodeCursor, PAGE_QUERY_LIMIT} from '../database/paging';
import {createTimeKeyset} from '../database/timeKeyset';
import {eventSummaryColumns, toEventSummary} from '../events/eventSummary';
import {requireVisibleEvent} from '../events/requireVisibleEvent';
import {IS_CURRENT_EVENT} from '../events/eventQueries';
import {events} from '../events/schema';
import {loadField, matchEntry} from './entryStore';
import {tournamentEntries} from './schema';
import {isUnstarted, toTournamentRow, type TournamentRow} from './tournamentStore';

interface TournamentQuery {
  eventId: string;
  userId: string;
}

const IS_UPCOMING = sql`(${IS_CURRENT_EVENT} AND ${tournamentEntries.place} IS NULL)`;

type EntryRow = typeof tournamentEntries.$inferSelect;

function toEntry(
  row: Pick<EntryRow, 'tableId' | 'tableNumber' | 'stack' | 'place' | 'prize'>,
): TournamentEntry {
  const {tableId, tableNumber, stack, place, prize} = row;
  return {table: tableId ? {id: tableId, number: tableNumber} : null, stack, place, prize};
}

async function findRankedEntry(
  {database}: Context,
  {eventId, userId}: TournamentQuery,
): Promise<Tournament['myEntry']> {
  const [row] = await database.select().from(tournamentEntries).where(matchEntry(eventId, userId));
  if (!row) {
    return null;
  }
  const hasLargerStack = and(
    eq(tournamentEntries.eventId, eventId),
    gt(tournamentEntries.stack, row.stack),
  );
  const rank = row.place ?? (await database.$count(tournamentEntries, hasLargerStack)) + 1;
  return {...toEntry(row), rank, sessionId: row.sessionId};
}

/** How many more entries the tournament needs in order to start. */
function countMissingEntries(tournament: TournamentRow, entrantCount: number): number {
  const requiredCount = tournament.type === 'sitgo' ? tournament.seatsTotal : MIN_ENTRANTS;
  return isUnstarted(tournament) ? Math.max(0, requiredCount - entrantCount) : 0;
}

export async function getTournament(context: Context, query: TournamentQuery): Promise<Tournament> {
  const row = await requireVisibleEvent(context, query.eventId, query.userId);
  const tournament = toTournamentRow(row.event);
  const field = await loadField(context, tournament.id);
  const missingCount = countMissingEntries(tournament, field.entrantCount);
  const entrantCount = field.entrantCount + missingCount;
  const prizePool = field.prizePool + missingCount * tournament.buyIn;
  return {
    event: toEventSummary(row),
    remainingCount: field.remainingCount,
    prizePool,
    prizes: listPrizes(prizePool, entrantCount),
    levelMinutes: tournament.blindMinutes,
    levels: listLevels(tournament.startingStack, entrantCount),
    myEntry: await findRankedEntry(context, query),
  };
}

/** Only the entries up to the end of the page are ranked, as later ones change none of its ranks. */
function selectStandings({database}: Context, eventId: string, offset: number) {
  const leaders = database
    .select()
    .from(tournamentEntries)
    .where(eq(tournamentEntries.eventId, eventId))
    .orderBy(desc(tournamentEntries.stack), tournamentEntries.place, tournamentEntries.id)
    .limit(offset + PAGE_QUERY_LIMIT)
    .as('leaders');
  const {id, userId, tableId, tableNumber, stack, place, prize} = leaders;
  return database
    .select({
      entry: {userId, tableId, tableNumber, stack, place, prize},
      rank: sql`coalesce(${place}, rank() OVER (ORDER BY ${stack} DESC))`.mapWith(Number),
      name: users.displayName,
      photoId: users.photoId,
    })
    .from(leaders)
    .innerJoin(users, eq(users.id, userId))
    .orderBy(desc(stack), place, id)
    .offset(offset);
}

/** Pages by offset: the order changes with every hand, so no key would hold its position. */
export async function listEntrants(
  context: Context,
  {eventId, userId, cursor}: TournamentQuery & {cursor?: string},
): Promise<Page<Entrant>> {
  await requireVisibleEvent(context, eventId, userId);
  const offset = cursor === undefined ? 0 : decodeCursor(cursor, z.int().min(0));
  const rows = await selectStandings(context, eventId, offset);
  const entrants = rows.map((row, rowIndex) => ({
    ...toEntry(row.entry),
    index: offset + rowIndex,
    rank: row.rank,
    name: row.name,
    photoUrl: getImageUrl(row.photoId),
    isMe: row.entry.userId === userId,
  }));
  return createPage(entrants, entrant => entrant.index + 1);
}

export async function listRegistrations(
  {database}: Context,
  {userId, period, cursor}: {userId: string; period: BookingPeriod; cursor?: string},
): Promise<Page<Registration>> {
  const isUpcoming = period === 'upcoming';
  const inPeriod = isUpcoming ? IS_UPCOMING : not(IS_UPCOMING);
  const direction = isUpcoming ? 'ascending' : 'descending';
  const {eventStartAt, eventId} = tournamentEntries;
  const keyset = createTimeKeyset([eventStartAt, eventId], direction, cursor);
  const rows = await database
    .select({entry: tournamentEntries, ...eventSummaryColumns})
    .from(tournamentEntries)
    .innerJoin(events, eq(events.id, tournamentEntries.eventId))
    .innerJoin(clubs, eq(clubs.id, events.clubId))
    .where(and(eq(tournamentEntries.userId, userId), inPeriod, keyset.afterCursor))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(
    rows.map(row => ({...toEntry(row.entry), id: row.event.id, event: toEventSummary(row)})),
    registration => [registration.event.startAt, registration.id],
  );
}
