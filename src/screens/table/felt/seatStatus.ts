import type {Seat} from '@feltside/poker';

export type SeatStatus =
  | NonNullable<Seat['lastAction']>
  | 'all_in'
  | 'away'
  | 'mucked'
  | 'rebuy'
  | 'turn'
  | 'waiting'
  | 'won';

/** The one thing that a seat's tag says, or null when there is nothing to say. */
export function getSeatStatus(
  seat: Seat,
  {isActing, hasWon}: {isActing: boolean; hasWon: boolean},
): SeatStatus | null {
  if (hasWon) {
    return 'won';
  }
  if (isActing) {
    return 'turn';
  }
  if (seat.handStatus === 'all_in' || seat.handStatus === 'mucked') {
    return seat.handStatus;
  }
  if (seat.state !== 'active') {
    return seat.state === 'rebuy_window' ? 'rebuy' : 'away';
  }
  return seat.owesBigBlind ? 'waiting' : seat.lastAction;
}
