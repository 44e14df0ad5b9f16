import type {Card} from '../cards/cards';
import type {PokerGame} from '../cards/games';
import type {ActionType, AwardedPot, ForcedBetType, Stakes, Street} from '../view/table';

export interface DealtPlayer {
  seatIndex: number;
  userId: string;
  sessionId: string;
  startingStack: number;
  cards: Card[];
}

export interface LoggedAction {
  seatIndex: number;
  street: Street;
  type: ActionType | ForcedBetType;
  /** The chips that this action added. */
  amount: number;
  /** The player's total on the street afterwards. */
  to: number;
  isAllIn: boolean;
}

export interface RecordedPlayer extends DealtPlayer {
  /** Chips won minus chips put in. */
  net: number;
  hasShown: boolean;
}

/** A finished hand. It holds hidden cards: pass each player through `getVisibleCards`. */
export interface HandRecord extends Stakes {
  number: number;
  game: PokerGame;
  buttonIndex: number;
  startedAt: number;
  endedAt: number;
  /** Only the cards that were dealt. */
  board: Card[];
  players: RecordedPlayer[];
  actions: LoggedAction[];
  pots: AwardedPot[];
}
