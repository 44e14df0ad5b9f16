import {
  getMySeat,
  hasLiveHand,
  isMyTurn,
  REBUY_WINDOW_MS,
  type HandStatus,
  type Seat,
  type TableView,
} from '@feltside/poker';

/** The player is alerted a second time when this much of a turn is left. */
export const TURN_WARNING_SECONDS = 5;

export type SeatStatus =
  | 'turn'
  | 'waiting'
  | 'allIn'
  | 'nextHand'
  | 'folded'
  | 'won'
  | 'lost'
  | 'away'
  | 'rebuy'
  | 'reconnecting';

/** The user's seat at a glance. It is flat, so that a shallow comparison detects a change. */
export interface SeatSummary {
  status: SeatStatus;
  stack: number;
  winnings: number;
  /** The end of the turn or of the rebuy window, on the server's clock. */
  deadline: number | null;
  durationMs: number;
}

const STATUS_BY_HAND_STATUS: Record<HandStatus, SeatStatus> = {
  out: 'nextHand',
  playing: 'waiting',
  all_in: 'allIn',
  folded: 'folded',
  mucked: 'lost',
};

function countWinnings({hand}: TableView, seat: Seat): number {
  return (hand?.result?.pots ?? [])
    .flatMap(pot => pot.winners)
    .filter(winner => winner.userId === seat.userId)
    .reduce((total, winner) => total + winner.amount, 0);
}

function getSeatStatus(view: TableView, seat: Seat, winnings: number): SeatStatus {
  if (isMyTurn(view)) {
    return 'turn';
  }
  if (seat.state !== 'active') {
    return seat.state === 'rebuy_window' ? 'rebuy' : 'away';
  }
  if (view.hand?.result && hasLiveHand(seat)) {
    return winnings > 0 ? 'won' : 'lost';
  }
  return STATUS_BY_HAND_STATUS[seat.handStatus];
}

/** Returns null for a watcher. A stale view has no deadline, since its turn may be over. */
export function summarizeSeat({
  view,
  isStale,
}: {
  view: TableView;
  isStale: boolean;
}): SeatSummary | null {
  const seat = getMySeat(view);
  if (!seat) {
    return null;
  }
  const winnings = countWinnings(view, seat);
  const status = isStale ? 'reconnecting' : getSeatStatus(view, seat, winnings);
  const summary = {status, stack: seat.stack, winnings, deadline: null, durationMs: 0};
  const turn = view.hand?.turn;
  if (status === 'turn' && turn) {
    return {...summary, deadline: turn.deadline, durationMs: turn.durationMs};
  }
  if (status === 'rebuy') {
    return {...summary, deadline: seat.deadline, durationMs: REBUY_WINDOW_MS};
  }
  return summary;
}
