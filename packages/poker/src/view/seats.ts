import type {Hand, PublicTable, Seat, TableView} from './table';

export function listSeats(table: PublicTable): Seat[] {
  return table.seats.filter(seat => seat !== null);
}

/** Lists the occupied seats clockwise from the left of `seatIndex`, which itself comes last. */
export function listSeatsAfter(table: PublicTable, seatIndex: number): Seat[] {
  const seats = listSeats(table);
  return [
    ...seats.filter(seat => seat.seatIndex > seatIndex),
    ...seats.filter(seat => seat.seatIndex <= seatIndex),
  ];
}

/** Whether the seat holds cards that can win a pot. */
export function hasLiveHand(seat: Seat): boolean {
  return seat.handStatus === 'playing' || seat.handStatus === 'all_in';
}

export function requireSeat(table: PublicTable, seatIndex: number): Seat {
  const seat = table.seats[seatIndex];
  if (!seat) {
    throw new RangeError(`seatIndex ${seatIndex} is not an occupied seat`);
  }
  return seat;
}

export function requireHand(table: PublicTable): Hand {
  if (!table.hand) {
    throw new Error('table.hand is null: no hand is in progress');
  }
  return table.hand;
}

export function getMySeat(view: TableView): Seat | null {
  return view.me && requireSeat(view, view.me.seatIndex);
}

export function isMyTurn(view: TableView): boolean {
  return view.me !== null && view.hand?.turn?.seatIndex === view.me.seatIndex;
}

/** A seat's stack plus what it has put into a pot that is not awarded yet. */
export function countSeatChips(table: PublicTable, seat: Seat): number {
  return seat.stack + (table.hand && !table.hand.result ? seat.contribution : 0);
}
