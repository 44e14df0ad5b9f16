import type {Card} from '../cards/cards';
import type {ReleaseReason} from '../view/events';
import {listSeats} from '../view/seats';
import type {PrivateView, PublicTable, Stakes, TableSettings} from '../view/table';
import type {DealtPlayer, LoggedAction} from './handRecord';

export interface PlayerState {
  view: PrivateView;
  consecutiveTimeouts: number;
  /** The first hand in which extra time can be used again. */
  extraTimeHandNumber: number;
  /** When the player last sat down or acted. */
  lastActiveAt: number;
  /** Identifies the last accepted action, so that a repeat of it is ignored. */
  lastActionKey: string | null;
  topUpRequestId: string | null;
  releaseReason: ReleaseReason | null;
}

/** The hidden part of the hand in progress. */
export interface Deal {
  startedAt: number;
  /** All five cards, including those still to come. */
  board: Card[];
  players: DealtPlayer[];
  actions: LoggedAction[];
}

export interface BlindPositions {
  smallBlindIndex: number;
  bigBlindIndex: number;
}

/** Plain JSON. Only `table` and each player's own `view` ever leave the server. */
export interface TableState {
  table: PublicTable;
  /** By user id, so that nothing private passes to the next occupant of a seat. */
  players: Record<string, PlayerState>;
  deal: Deal | null;
  handCount: number;
  lastBlinds: BlindPositions | null;
  nextStakes: Stakes | null;
  /** When the dealer next moves unprompted: to deal, run out a street or present a pot. */
  dealerDeadline: number | null;
}

/** The first hand's button is the first player at or after `buttonIndex`. */
export function createTableState(settings: TableSettings, buttonIndex = 0): TableState {
  const seats = Array.from({length: settings.maxSeats}, () => null);
  return {
    table: {version: 0, status: 'open', settings, seats, buttonIndex, hand: null},
    players: {},
    deal: null,
    handCount: 0,
    lastBlinds: null,
    nextStakes: null,
    dealerDeadline: null,
  };
}

/** Returns when the table next needs a `tick` command. */
export function getNextDeadline({table, dealerDeadline}: TableState): number | null {
  const deadlines = [
    dealerDeadline,
    table.hand?.turn?.deadline ?? null,
    ...listSeats(table).map(seat => seat.deadline),
  ].filter(deadline => deadline !== null);
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

export function requireDeal(state: TableState): Deal {
  if (!state.deal) {
    throw new Error('state.deal is null: no hand is in progress');
  }
  return state.deal;
}
