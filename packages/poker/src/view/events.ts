import type {Card} from '../cards/cards';
import type {
  ActionType,
  AwardedPot,
  ForcedBetType,
  PlayerProfile,
  Pot,
  Seat,
  Stakes,
  Street,
  TableStatus,
  Turn,
} from './table';

export type ReleaseReason =
  | 'left'
  | 'removed'
  | 'sat_out_too_long'
  | 'rebuy_expired'
  | 'table_closed'
  | 'eliminated'
  | 'moved';

export type SeatChanges = Partial<
  Pick<Seat, 'name' | 'photoUrl' | 'state' | 'deadline' | 'owesBigBlind'>
>;

/** A public change to a table. An `amount` is always the chips moved by that event alone. */
export type TableEvent =
  | {
      type: 'seatTaken';
      seatIndex: number;
      player: PlayerProfile;
      stack: number;
      owesBigBlind: boolean;
    }
  | {type: 'seatChanged'; seatIndex: number; changes: SeatChanges}
  | {type: 'seatReleased'; seatIndex: number; userId: string; reason: ReleaseReason}
  | {type: 'chipsAdded'; seatIndex: number; amount: number}
  | {type: 'handStarted'; handNumber: number; buttonIndex: number; seatIndexes: number[]}
  | {type: 'forcedBetPosted'; seatIndex: number; betType: ForcedBetType; amount: number}
  | {type: 'turnStarted'; turn: Turn}
  | {type: 'turnExtended'; turn: Turn}
  | {type: 'playerActed'; seatIndex: number; action: ActionType; amount: number}
  | {type: 'betReturned'; seatIndex: number; amount: number}
  | {type: 'betsCollected'; pots: Pot[]}
  | {type: 'boardDealt'; street: Street; cards: Card[]}
  | {type: 'cardsShown'; seatIndex: number; cards: Card[]}
  | {type: 'cardsMucked'; seatIndex: number}
  | {type: 'handEnded'; pots: AwardedPot[]}
  | {type: 'potPresented'; potIndex: number}
  | {type: 'handCleared'}
  | {type: 'stakesChanged'; stakes: Stakes}
  | {type: 'statusChanged'; status: TableStatus};

export type TableEventOf<Type extends TableEvent['type']> = Extract<TableEvent, {type: Type}>;
