import {APP_PATHS, buildPath} from '@feltside/contract';
import type {Finish} from '@feltside/poker';
import {and, eq, sql} from 'drizzle-orm';
import type {Context, TransactionContext} from '../context';
import {getOnlyRow} from '../database/rows';
import {IS_CURRENT_EVENT} from '../events/eventQueries';
import {events} from '../events/schema';
import {createNotifications} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {moveChips} from '../wallets/ledger';
import {matchEntry, sumChips} from './entryStore';
import {tournamentEntries} from './schema';
import type {TournamentRow} from './tournamentStore';

interface PoolMovement {
  userId: string;
  kind: 'buyin' | 'refund' | 'prize';
  /** Zero for a free entry or an unpaid place. */
  amount: number;
  actorId?: string;
}

/** Moves chips between wallets and the prize pool, locking the wallets in order of user id. */
export async function movePoolChips(
  transaction: TransactionContext,
  {id, clubId, name}: TournamentRow,
  movements: PoolMovement[],
): Promise<void> {
  const orderedMovements = movements
    .filter(movement => movement.amount > 0)
    .sort((first, second) => first.userId.localeCompare(second.userId));
  for (const movement of orderedMovements) {
    await moveChips(transaction, {...movement, clubId, eventId: id, subjectName: name});
  }
}

/** Records each place, pays its prize and tells the player. */
export async function awardFinishes(
  transaction: TransactionContext,
  tournament: TournamentRow,
  finishes: Finish[],
): Promise<void> {
  for (const {userId, place, prize} of finishes) {
    await transaction.database
      .update(tournamentEntries)
      .set({place, prize, tableId: null, stack: 0})
      .where(matchEntry(tournament.id, userId));
    publishChange(transaction, [userId], 'tournaments');
  }
  await movePoolChips(
    transaction,
    tournament,
    finishes.map(({userId, prize}) => ({userId, kind: 'prize', amount: prize})),
  );
  await createNotifications(
    transaction,
    finishes.map(({userId, place, prize}) => ({
      userId,
      payload: {
        type: prize > 0 ? 'tournament_prize' : 'tournament_finished',
        link: buildPath(APP_PATHS.event, {eventId: tournament.id}),
        values: {eventName: tournament.name, place, amount: prize},
      },
    })),
  );
}

/** The buy-ins of a club's unfinished tournaments, less the prizes that they have already paid. */
export async function sumUnpaidPrizePools({database}: Context, clubId: string): Promise<number> {
  const rows = await database
    .select({total: sumChips(sql`${tournamentEntries.buyIn} - ${tournamentEntries.prize}`)})
    .from(events)
    .innerJoin(tournamentEntries, eq(tournamentEntries.eventId, events.id))
    .where(and(eq(events.clubId, clubId), IS_CURRENT_EVENT));
  return getOnlyRow(rows).total;
}
