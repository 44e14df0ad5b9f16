import {listSeats, listSeatsAfter} from '../view/seats';
import type {PublicTable, Seat} from '../view/table';
import type {BlindPositions, TableState} from './state';

/** Who plays the next hand, and in which positions. */
export interface Lineup extends BlindPositions {
  buttonIndex: number;
  /** In seat order. */
  seats: Seat[];
  /** The seats that post a big blind out of position. */
  posterIndexes: number[];
}

/** Tournament players are dealt in even while absent. */
function isAvailable(table: PublicTable, seat: Seat): boolean {
  return seat.stack > 0 && (seat.state === 'active' || table.settings.mode === 'tournament');
}

function listAvailableAfter(table: PublicTable, seatIndex: number): Seat[] {
  return listSeatsAfter(table, seatIndex).filter(seat => isAvailable(table, seat));
}

/** Whether `seatIndex` lies strictly between two seats, going clockwise. */
export function isBetween(seatIndex: number, startIndex: number, endIndex: number): boolean {
  return startIndex < endIndex
    ? seatIndex > startIndex && seatIndex < endIndex
    : seatIndex > startIndex || seatIndex < endIndex;
}

/** Returns the blinds of an imaginary hand before the first, which puts the button where asked. */
function getInitialBlinds(table: PublicTable): BlindPositions | null {
  const [button, second, third] = listAvailableAfter(table, table.buttonIndex - 1);
  if (!button || !second) {
    return null;
  }
  return {smallBlindIndex: button.seatIndex, bigBlindIndex: (third ? second : button).seatIndex};
}

function selectPlayers(
  state: TableState,
  bigBlindIndex: number,
): Pick<Lineup, 'seats' | 'posterIndexes'> {
  const available = listSeats(state.table).filter(seat => isAvailable(state.table, seat));
  // Without two players who have paid their blinds the game starts afresh, and nobody owes one.
  if (available.filter(seat => !seat.owesBigBlind).length < 2) {
    return {seats: available, posterIndexes: []};
  }
  const mustPost = (seat: Seat) => seat.owesBigBlind && seat.seatIndex !== bigBlindIndex;
  const seats = available.filter(
    seat => !mustPost(seat) || state.players[seat.userId]?.view.postsBigBlind,
  );
  return {seats, posterIndexes: seats.filter(mustPost).map(seat => seat.seatIndex)};
}

/**
 * The big blind moves on by one player. The small blind and the button follow it through the same
 * seats, and are dead where nobody plays. Returns null when fewer than two players are available.
 */
export function getNextLineup(state: TableState): Lineup | null {
  const {table} = state;
  const lastBlinds = state.lastBlinds ?? getInitialBlinds(table);
  const [bigBlind] = lastBlinds ? listAvailableAfter(table, lastBlinds.bigBlindIndex) : [];
  if (!lastBlinds || !bigBlind) {
    return null;
  }
  const bigBlindIndex = bigBlind.seatIndex;
  const players = selectPlayers(state, bigBlindIndex);
  const otherIndexes = listSeatsAfter(table, bigBlindIndex)
    .filter(seat => seat !== bigBlind && players.seats.includes(seat))
    .map(seat => seat.seatIndex);
  const [firstToActIndex] = otherIndexes;
  if (firstToActIndex === undefined) {
    return null;
  }
  // Heads-up, the button posts the small blind.
  if (otherIndexes.length === 1) {
    return {
      ...players,
      bigBlindIndex,
      smallBlindIndex: firstToActIndex,
      buttonIndex: firstToActIndex,
    };
  }

  const smallBlindIndex = lastBlinds.bigBlindIndex;
  // After heads-up play the last small blind can be the new big blind. The button then goes to
  // the last player before the blinds.
  const buttonIndex =
    [lastBlinds.smallBlindIndex, ...otherIndexes.reverse()].find(seatIndex =>
      isBetween(seatIndex, bigBlindIndex, smallBlindIndex),
    ) ?? firstToActIndex;
  return {...players, bigBlindIndex, smallBlindIndex, buttonIndex};
}
