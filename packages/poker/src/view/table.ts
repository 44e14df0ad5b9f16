import type {Card} from '../cards/cards';
import type {PokerGame} from '../cards/games';
import type {HandDescription} from '../cards/handStrength';

// Amounts are whole chips. Times are epoch milliseconds on the server's clock.

export interface Stakes {
  smallBlind: number;
  bigBlind: number;
  ante: number;
}

export interface TableSettings extends Stakes {
  mode: 'cash' | 'tournament';
  game: PokerGame;
  maxSeats: number;
  turnSeconds: number;
}

export const STREETS = ['preflop', 'flop', 'turn', 'river'] as const;
export type Street = (typeof STREETS)[number];

export const FORCED_BET_TYPES = ['ante', 'small_blind', 'big_blind'] as const;
export type ForcedBetType = (typeof FORCED_BET_TYPES)[number];

export const ACTION_TYPES = ['fold', 'check', 'call', 'bet', 'raise'] as const;
export type ActionType = (typeof ACTION_TYPES)[number];

/** An opening bet is sent as a raise. `to` is the player's total on this street. */
export type PlayerAction = {type: 'fold' | 'check' | 'call'} | {type: 'raise'; to: number};

/** A choice made ahead of the turn. `amount` is the chips that the call adds. */
export type PreAction = {type: 'check_fold' | 'check'} | {type: 'call'; amount: number};

export interface PlayerProfile {
  userId: string;
  name: string;
  photoUrl: string | null;
}

export type SeatState = 'active' | 'sitting_out' | 'rebuy_window';

/** `out` means not dealt into the current hand. */
export type HandStatus = 'out' | 'playing' | 'all_in' | 'folded' | 'mucked';

export interface Seat extends PlayerProfile {
  seatIndex: number;
  stack: number;
  state: SeatState;
  /** When the seat is freed: the end of the rebuy window, or of the time allowed sitting out. */
  deadline: number | null;
  /** The player is dealt in only on posting a big blind, or when it reaches the seat. */
  owesBigBlind: boolean;
  handStatus: HandStatus;
  /** Chips in front of the seat on this street. */
  bet: number;
  /** All chips put into this hand, including `bet` and the ante. */
  contribution: number;
  /** The bet to match when the player last acted on this street. */
  actedAtBet: number | null;
  /** Reset on each street, except for a fold. */
  lastAction: ActionType | 'small_blind' | 'big_blind' | null;
  shownCards: Card[] | null;
}

export interface Turn {
  seatIndex: number;
  /** Counts from 1 in each hand. */
  number: number;
  deadline: number;
  durationMs: number;
}

export interface Pot {
  amount: number;
  eligibleSeatIndexes: number[];
}

export interface WinningHand extends HandDescription {
  bestFive: Card[];
}

export interface PotWinner {
  seatIndex: number;
  userId: string;
  amount: number;
  /** Null when everyone else folded. */
  hand: WinningHand | null;
}

export interface AwardedPot {
  amount: number;
  winners: PotWinner[];
}

export interface HandResult {
  /** The main pot, then the side pots. Stacks already include them. */
  pots: AwardedPot[];
  /** The pot on display. It counts down from the last side pot to the main pot. */
  presentedPotIndex: number;
}

export interface Hand {
  number: number;
  street: Street;
  board: Card[];
  /** Every chip put in so far, including the bets in front of the seats. */
  totalPot: number;
  /** The chips of finished betting rounds: the main pot, then the side pots. */
  pots: Pot[];
  currentBet: number;
  /** The last full bet or raise of the street, at least one big blind. */
  raiseStep: number;
  /** What short stacks could not post of their blinds. */
  blindShortfall: number;
  /** The contributions of players who folded and left the table. */
  deadContributions: number[];
  /** The last seat to bet or raise on this street. */
  aggressorIndex: number | null;
  turnCount: number;
  turn: Turn | null;
  result: HandResult | null;
}

/** `closing` lasts until the hand in progress is over. */
export type TableStatus = 'open' | 'closing' | 'closed';

/** Everything about a table that any viewer may see. */
export interface PublicTable {
  /** Counts public changes only, so that it does not reveal a choice made ahead. */
  version: number;
  status: TableStatus;
  settings: TableSettings;
  /** Clockwise, with null for an empty seat. */
  seats: (Seat | null)[];
  /** May point to an empty seat (a dead button). */
  buttonIndex: number;
  hand: Hand | null;
}

/** What only one seated player may see. */
export interface PrivateView {
  seatIndex: number;
  sessionId: string;
  /** Kept after folding, and empty when not dealt in. */
  cards: Card[];
  preAction: PreAction | null;
  isExtraTimeAvailable: boolean;
  /** Chips to be added when this hand is over, or 0. */
  pendingTopUp: number;
  /** Whether a big blind that is owed gets posted, as opposed to waited for. */
  postsBigBlind: boolean;
  sitsOutNextHand: boolean;
  /** The seat is freed as soon as the player is out of the hand. */
  isLeaving: boolean;
}

export interface TableView extends PublicTable {
  /** Null for a watcher. */
  me: PrivateView | null;
}
