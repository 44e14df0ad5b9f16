import {randomInt, randomUUID} from 'node:crypto';
import {UNSTARTED_STATUSES} from '@feltside/contract';
import {
  DEFAULT_TURN_SECONDS,
  drawSeats,
  GAME_RULES,
  MIN_ENTRANTS,
  type EntrantArrival,
  type TableSettings,
} from '@feltside/poker';
import {and, eq, inArray, lte, or, type SQL} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {userReferenceColumns} from '../accounts/userReference';
import {getDate} from '../clock';
import type {Context, TransactionContext} from '../context';
import {events} from '../events/schema';
import {processDueEvents} from '../sweeper';
import {tables} from '../tables/schema';
import {pickTable, insertTables, lockTables} from '../tables/tableStore';
import {toPlayerProfile} from '../tables/userSeats';
import {cancelTournament} from './cancelTournament';
import {tournamentEntries} from './schema';
import {seatEntrants} from './seatEntrants';
import {
  getStakesAt,
  IS_TOURNAMENT,
  lockTournaments,
  saveTournamentStatus,
  type TournamentRow,
} from './tournamentStore';

function matchDueTournaments({clock}: Context): SQL | undefined {
  return and(
    inArray(events.status, UNSTARTED_STATUSES),
    or(
      and(eq(events.type, 'tournament'), lte(events.startAt, getDate(clock))),
      and(eq(events.type, 'sitgo'), eq(events.seatsTaken, events.seatsTotal)),
    ),
  );
}

async function listRegisteredPlayers(
  {database}: Context,
  eventId: string,
): Promise<Pick<EntrantArrival, 'player' | 'sessionId'>[]> {
  const rows = await database
    .select({...userReferenceColumns, sessionId: tournamentEntries.sessionId})
    .from(tournamentEntries)
    .innerJoin(users, eq(users.id, tournamentEntries.userId))
    .where(eq(tournamentEntries.eventId, eventId));
  return rows.map(row => ({player: toPlayerProfile(row), sessionId: row.sessionId}));
}

async function openTables(
  transaction: TransactionContext,
  tournament: TournamentRow,
): Promise<void> {
  const {id: eventId, clubId, name, game, startingStack: stack} = tournament;
  const settings: TableSettings = {
    ...getStakesAt(tournament, transaction.clock.now()),
    mode: 'tournament',
    game,
    maxSeats: Math.min(GAME_RULES[game].maxSeats, tournament.seatsTaken),
    turnSeconds: DEFAULT_TURN_SECONDS,
  };
  const entrants = await listRegisteredPlayers(transaction, eventId);
  const draws = drawSeats(entrants, settings.maxSeats, randomInt).map((seats, index) => ({
    id: randomUUID(),
    tableNumber: index + 1,
    seats,
  }));

  await insertTables(
    transaction,
    draws.map(({id, tableNumber}) => ({
      id,
      clubId,
      eventId,
      name: draws.length > 1 ? `${name} #${tableNumber}` : name,
      settings,
    })),
  );
  const newTables = await lockTables(transaction, eq(tables.eventId, eventId));
  const seatings = draws.map(({id, tableNumber, seats}) => ({
    table: pickTable(newTables, id),
    tableNumber,
    arrivals: seats.flatMap((entrant, seatIndex) =>
      entrant ? {...entrant, seatIndex, stack, isSittingOut: false} : [],
    ),
  }));
  await seatEntrants(transaction, tournament, seatings, 'tournament_started');
}

/** The condition is checked under the tournament's lock, so only one node starts it. */
export async function startTournamentIfDue(
  transaction: TransactionContext,
  eventId: string,
): Promise<void> {
  const [tournament] = await lockTournaments(
    transaction,
    and(eq(events.id, eventId), matchDueTournaments(transaction)),
  );
  if (!tournament) {
    return;
  }
  if (tournament.seatsTaken < MIN_ENTRANTS) {
    return cancelTournament(transaction, {eventId});
  }
  const changes = {status: 'running', startAt: getDate(transaction.clock)} as const;
  await openTables(transaction, await saveTournamentStatus(transaction, tournament, changes));
}

export async function startDueTournaments(context: Context): Promise<void> {
  const dueTournaments = await context.database
    .select({id: events.id})
    .from(events)
    .where(and(IS_TOURNAMENT, matchDueTournaments(context)));
  await processDueEvents(context, dueTournaments, startTournamentIfDue);
}
