import type {TableView} from '@feltside/poker';
import type {FeltLayout} from '../layout/feltLayout';
import {rotateLeft} from '../layout/rotateLeft';

/** Clockwise from the bottom. Keyed by this order, a seat's views stay in position across a switch. */
export function listSeatsByPosition(view: TableView, layout: FeltLayout) {
  const seats = layout.seats.map((seatLayout, seatIndex) => ({
    seatIndex,
    seatLayout,
    seat: view.seats[seatIndex],
  }));
  return rotateLeft(seats, view.me?.seatIndex ?? 0);
}
