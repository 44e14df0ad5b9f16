import {APP_PATHS, buildPath} from '@feltside/contract';
import type {EntrantArrival} from '@feltside/poker';
import type {TransactionContext} from '../context';
import {createNotifications} from '../notifications/notify';
import {publishChange} from '../realtime/publishChange';
import {applyTableCommands} from '../tables/commands';
import type {StoredTable} from '../tables/runtime';
import {saveEntrySeats} from './entryStore';
import {getStakesAt, type TournamentRow} from './tournamentStore';

interface TableSeating {
  /** Locked by the caller. */
  table: StoredTable;
  tableNumber: number;
  arrivals: EntrantArrival[];
}

/** Seats the arrivals, and notifies each of the table and seat. */
export async function seatEntrants(
  transaction: TransactionContext,
  tournament: TournamentRow,
  seatings: TableSeating[],
  notificationType: 'tournament_started' | 'tournament_moved',
): Promise<void> {
  const stakes = getStakesAt(tournament, transaction.clock.now());
  for (const {table, arrivals} of seatings) {
    await applyTableCommands(transaction, table, [
      // A table that was waiting for an opponent may have missed a level.
      {type: 'setStakes', stakes},
      ...arrivals.map(arrival => ({...arrival, type: 'seatEntrant' as const})),
    ]);
  }

  const seats = seatings.flatMap(({table, tableNumber, arrivals}) =>
    arrivals.map(({player: {userId}, seatIndex, stack}) => ({
      userId,
      tableId: table.info.id,
      tableNumber,
      seatIndex,
      stack,
    })),
  );
  await saveEntrySeats(transaction, tournament.id, seats);
  await createNotifications(
    transaction,
    seats.map(({userId, tableId, tableNumber, seatIndex}) => ({
      userId,
      payload: {
        type: notificationType,
        link: buildPath(APP_PATHS.table, {tableId}),
        values: {eventName: tournament.name, tableNumber, seatNumber: seatIndex + 1},
      },
    })),
  );
  const userIds = seats.map(seat => seat.userId);
  publishChange(transaction, userIds, 'tournaments');
}
