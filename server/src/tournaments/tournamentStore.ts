import {UNSTARTED_STATUSES} from '@feltside/contract';
import {getLevelAt, listLevels, type PokerGame, type Stakes} from '@feltside/poker';
import {and, eq, exists, sql, type SQL} from 'drizzle-orm';
import {listActiveMemberIds} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {requireRow} from '../database/rows';
import type {EventRow} from '../events/eventSummary';
import {events} from '../events/schema';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {matchEntry} from './entryStore';
import {tournamentEntries} from './schema';

/** The event of an online tournament or sit & go. */
export interface TournamentRow extends EventRow {
  game: PokerGame;
  startingStack: number;
  blindMinutes: number;
}

export const IS_TOURNAMENT = sql`${events.mode} = 'online' AND ${events.type} <> 'cash'`;

export function toTournamentRow(event: EventRow): TournamentRow {
  const {game, startingStack, blindMinutes} = event;
  const isOnlineTournament = event.mode === 'online' && event.type !== 'cash';
  if (!isOnlineTournament || game === 'dealers_choice' || !startingStack || !blindMinutes) {
    throw new RequestError('not_found', `Event ${event.id} is not an online tournament`);
  }
  return {...event, game, startingStack, blindMinutes};
}

export function isUnstarted(event: EventRow): boolean {
  return UNSTARTED_STATUSES.includes(event.status);
}

export function getStakesAt(tournament: TournamentRow, now: number): Stakes {
  const schedule = {
    startedAt: tournament.startAt.getTime(),
    levelMinutes: tournament.blindMinutes,
    levels: listLevels(tournament.startingStack, tournament.seatsTaken),
  };
  return getLevelAt(schedule, now).stakes;
}

/** Locks in order of id. */
export async function lockTournaments(
  transaction: TransactionContext,
  condition: SQL | undefined,
): Promise<TournamentRow[]> {
  const rows = await transaction.database
    .select()
    .from(events)
    .where(and(IS_TOURNAMENT, condition))
    .orderBy(events.id)
    .for('no key update');
  return rows.map(toTournamentRow);
}

export async function lockTournament(
  transaction: TransactionContext,
  eventId: string,
): Promise<TournamentRow> {
  const rows = await lockTournaments(transaction, eq(events.id, eventId));
  return requireRow(rows, `Tournament ${eventId}`);
}

export function lockEnteredTournaments(
  transaction: TransactionContext,
  userId: string,
  condition: SQL | undefined,
): Promise<TournamentRow[]> {
  const entry = transaction.database
    .select()
    .from(tournamentEntries)
    .where(matchEntry(events.id, userId));
  return lockTournaments(transaction, and(exists(entry), condition));
}

/** Tells every member of the club. */
export async function saveTournamentStatus(
  transaction: TransactionContext,
  tournament: TournamentRow,
  changes: Pick<EventRow, 'status'> & {startAt?: Date},
): Promise<TournamentRow> {
  await transaction.database.update(events).set(changes).where(eq(events.id, tournament.id));
  const memberIds = await listActiveMemberIds(transaction, tournament.clubId);
  publishChange(transaction, memberIds, 'events');
  publishChange(transaction, memberIds, 'tournaments');
  return {...tournament, ...changes};
}
