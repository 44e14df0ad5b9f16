import type {TableCommand} from '../machine/commands';
import type {TableState} from '../machine/state';
import {getPlayer} from '../machine/step';
import {type GetRandomIndex, shuffleItems} from '../random';
import type {PlayerProfile, Seat, Stakes} from '../view/table';

export interface TableSize {
  tableId: string;
  playerCount: number;
}

interface Move {
  seat: Seat;
  sessionId: string;
  tableId: string;
}

interface MovePlan {
  /** The table breaks, or its last player has won the tournament. */
  isClosing: boolean;
  moves: Move[];
}

export interface EntrantArrival {
  player: PlayerProfile;
  sessionId: string;
  seatIndex: number;
  stack: number;
  isSittingOut: boolean;
}

/** Lists every seat index, in the order in which the big blind will reach them. */
function listIndexesByBigBlind({table, lastBlinds}: TableState): number[] {
  const firstIndex = (lastBlinds?.bigBlindIndex ?? -1) + 1;
  return table.seats.map((_seat, offset) => (firstIndex + offset) % table.seats.length);
}

/** Lists the seats that hold chips after a finished hand, starting with the next big blind. */
export function listSurvivors(state: TableState): Seat[] {
  return listIndexesByBigBlind(state)
    .flatMap(seatIndex => state.table.seats[seatIndex] ?? [])
    .filter(seat => seat.stack > 0);
}

/** A table at its fair share gives up a player only if no larger table is left to do so. */
function isOversized(playerCount: number, otherCounts: number[]): boolean {
  const totalCount = otherCounts.reduce((sum, count) => sum + count, playerCount);
  return (
    playerCount > Math.ceil(totalCount / (otherCounts.length + 1)) ||
    (playerCount >= Math.max(...otherCounts) && playerCount > Math.min(...otherCounts) + 1)
  );
}

/**
 * Decides who leaves `source`, whose hand has just finished. Players move only between their own
 * hands, so a short table fills up as each of the others finishes its hand.
 */
export function planMoves(
  source: TableState,
  otherTables: TableSize[],
  getRandomIndex: GetRandomIndex,
): MovePlan {
  const {maxSeats} = source.table.settings;
  const survivors = listSurvivors(source);
  const freeSeatCount = otherTables.reduce((sum, table) => sum + maxSeats - table.playerCount, 0);
  const isBreaking = survivors.length <= freeSeatCount;

  const sizes = otherTables.map(table => ({...table}));
  const moves: Move[] = [];
  for (const seat of isBreaking ? shuffleItems(survivors, getRandomIndex) : survivors) {
    const counts = sizes.map(table => table.playerCount);
    const smallest = sizes[counts.indexOf(Math.min(...counts))];
    if (!smallest || !(isBreaking || isOversized(survivors.length - moves.length, counts))) {
      break;
    }
    smallest.playerCount += 1;
    const {sessionId} = getPlayer({state: source}, seat.userId).view;
    moves.push({seat, sessionId, tableId: smallest.tableId});
  }
  const isWon = otherTables.length === 0 && survivors.length === 1;
  return {isClosing: isBreaking || isWon, moves};
}

/** The commands that take the source table from its finished hand to the next deal, or close it. */
export function listSettlementCommands(plan: MovePlan, stakes: Stakes): TableCommand[] {
  const departures = plan.moves.map(({seat}): TableCommand => ({
    type: 'unseatEntrant',
    userId: seat.userId,
  }));
  return plan.isClosing
    ? [{type: 'tick'}, ...departures, {type: 'close'}]
    : [{type: 'tick'}, ...departures, {type: 'setStakes', stakes}, {type: 'tick'}];
}

/**
 * Gives a seat to each player who moves to `tableId`: at random from a broken table, and otherwise
 * the nearest to the big blind, which the player was due.
 */
export function listArrivals(
  plan: MovePlan,
  tableId: string,
  destination: TableState,
  getRandomIndex: GetRandomIndex,
): EntrantArrival[] {
  const emptyIndexes = listIndexesByBigBlind(destination).filter(
    seatIndex => destination.table.seats[seatIndex] === null,
  );
  const seatIndexes = plan.isClosing ? shuffleItems(emptyIndexes, getRandomIndex) : emptyIndexes;
  return plan.moves
    .filter(move => move.tableId === tableId)
    .map(({seat: {userId, name, photoUrl, stack, state}, sessionId}, moveIndex) => {
      const seatIndex = seatIndexes[moveIndex];
      if (seatIndex === undefined) {
        throw new RangeError(`tableId ${tableId} has no empty seat for userId ${userId}`);
      }
      const player = {userId, name, photoUrl};
      return {player, sessionId, seatIndex, stack, isSittingOut: state === 'sitting_out'};
    });
}
