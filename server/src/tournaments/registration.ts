import {UNSTARTED_STATUSES} from '@feltside/contract';
import {and, eq, inArray} from 'drizzle-orm';
import {requireMember} from '../clubs/memberships';
import type {TransactionContext} from '../context';
import {events} from '../events/schema';
import {publishChange} from '../realtime/publishChange';
import {RequestError} from '../requestError';
import {matchEntry} from './entryStore';
import {movePoolChips} from './prizePool';
import {tournamentEntries} from './schema';
import {startTournamentIfDue} from './startTournament';
import {
  isUnstarted,
  lockEnteredTournaments,
  lockTournament,
  type TournamentRow,
} from './tournamentStore';

interface EntryKey {
  eventId: string;
  userId: string;
}

interface RegistrationScope {
  userId: string;
  clubId: string;
}

function requireOpenRegistration(tournament: TournamentRow): void {
  if (!isUnstarted(tournament)) {
    throw new RequestError(
      'registration_closed',
      `Tournament ${tournament.id} has status ${tournament.status}`,
    );
  }
}

async function saveEntrantCount(
  transaction: TransactionContext,
  {eventId, userId}: EntryKey,
  seatsTaken: number,
): Promise<void> {
  await transaction.database.update(events).set({seatsTaken}).where(eq(events.id, eventId));
  // Other viewers poll: telling every entrant of every entry would grow with the field squared.
  publishChange(transaction, [userId], 'events');
  publishChange(transaction, [userId], 'tournaments');
}

/** The entry that fills a sit & go also starts it. */
export async function registerEntrant(
  transaction: TransactionContext,
  {eventId, userId, buyIn}: EntryKey & {buyIn: number},
): Promise<void> {
  const tournament = await lockTournament(transaction, eventId);
  await requireMember(transaction, tournament.clubId, userId, {lock: 'share'});
  if ((await transaction.database.$count(tournamentEntries, matchEntry(eventId, userId))) > 0) {
    return;
  }
  requireOpenRegistration(tournament);
  if (tournament.seatsTaken === tournament.seatsTotal) {
    throw new RequestError('tournament_full', `All ${tournament.seatsTotal} seats are taken`);
  }
  if (buyIn !== tournament.buyIn) {
    throw new RequestError(
      'buy_in_changed',
      `Expected buyIn ${tournament.buyIn}, received ${buyIn}`,
    );
  }

  await movePoolChips(transaction, tournament, [
    {userId, kind: 'buyin', amount: buyIn, actorId: userId},
  ]);
  await transaction.database
    .insert(tournamentEntries)
    .values({eventId, eventStartAt: tournament.startAt, userId, buyIn});
  await saveEntrantCount(transaction, {eventId, userId}, tournament.seatsTaken + 1);
  await startTournamentIfDue(transaction, eventId);
}

export async function unregisterEntrant(
  transaction: TransactionContext,
  {eventId, userId}: EntryKey,
  actorId?: string,
): Promise<void> {
  const tournament = await lockTournament(transaction, eventId);
  const [entry] = await transaction.database
    .select()
    .from(tournamentEntries)
    .where(matchEntry(eventId, userId));
  if (!entry) {
    return;
  }
  requireOpenRegistration(tournament);

  await transaction.database.delete(tournamentEntries).where(eq(tournamentEntries.id, entry.id));
  await movePoolChips(transaction, tournament, [
    {userId, kind: 'refund', amount: entry.buyIn, actorId},
  ]);
  await saveEntrantCount(transaction, {eventId, userId}, tournament.seatsTaken - 1);
}

/** Locks the unstarted tournaments that the user is registered for. */
export function lockRegistrations(
  transaction: TransactionContext,
  {userId, clubId}: RegistrationScope,
): Promise<TournamentRow[]> {
  const condition = and(eq(events.clubId, clubId), inArray(events.status, UNSTARTED_STATUSES));
  return lockEnteredTournaments(transaction, userId, condition);
}

/**
 * Refunds the user's entries in tournaments that have not started. It locks events and wallets, the
 * two ends of the lock order: a transaction that also locks memberships or tables calls
 * `lockRegistrations` first and this function last.
 */
export async function withdrawRegistrations(
  transaction: TransactionContext,
  scope: RegistrationScope,
): Promise<void> {
  for (const {id} of await lockRegistrations(transaction, scope)) {
    await unregisterEntrant(transaction, {eventId: id, userId: scope.userId});
  }
}
