import {APP_PATHS, buildPath} from '@feltside/contract';
import {and, eq} from 'drizzle-orm';
import type {TransactionContext} from '../context';
import {notifyUsers} from '../notifications/notify';
import {RequestError} from '../requestError';
import {applyTableCommands} from '../tables/commands';
import {tables} from '../tables/schema';
import {lockTables} from '../tables/tableStore';
import {loadField} from './entryStore';
import {movePoolChips} from './prizePool';
import {tournamentEntries} from './schema';
import {lockTournament, saveTournamentStatus} from './tournamentStore';

/**
 * Sets the event to `cancelled`, closes its tables, and refunds and notifies every entrant. A
 * repeat changes nothing. `actorId` is the manager, and is omitted when the server cancels.
 */
export async function cancelTournament(
  transaction: TransactionContext,
  {eventId, actorId}: {eventId: string; actorId?: string},
): Promise<void> {
  const tournament = await lockTournament(transaction, eventId);
  if (tournament.status === 'cancelled') {
    return;
  }
  const {paidPrizeTotal} = await loadField(transaction, eventId);
  if (paidPrizeTotal > 0 || tournament.status === 'finished') {
    throw new RequestError('prize_already_paid', `Tournament ${eventId} has awarded prizes`);
  }

  await saveTournamentStatus(transaction, tournament, {status: 'cancelled'});
  const isOpenTable = and(eq(tables.eventId, eventId), eq(tables.status, 'open'));
  for (const table of await lockTables(transaction, isOpenTable)) {
    await applyTableCommands(transaction, table, [{type: 'close'}]);
  }
  const entries = await transaction.database
    .update(tournamentEntries)
    .set({tableId: null, stack: 0, place: null})
    .where(eq(tournamentEntries.eventId, eventId))
    .returning();
  await movePoolChips(
    transaction,
    tournament,
    entries.map(({userId, buyIn}) => ({userId, kind: 'refund', amount: buyIn, actorId})),
  );
  await notifyUsers(
    transaction,
    entries.map(entry => entry.userId),
    {
      type: 'tournament_cancelled',
      link: buildPath(APP_PATHS.event, {eventId}),
      values: {eventName: tournament.name},
    },
  );
}
