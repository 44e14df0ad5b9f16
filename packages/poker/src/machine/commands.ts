import type {PlayerAction, PlayerProfile, PreAction, Stakes, Street} from '../view/table';

export interface TurnReference {
  userId: string;
  handNumber: number;
  turnNumber: number;
}

export interface Arrival {
  player: PlayerProfile;
  sessionId: string;
  /** Defaults to the first empty seat. */
  seatIndex?: number;
}

export interface ChipPurchase {
  userId: string;
  amount: number;
  requestId: string;
}

type PlayerCommand =
  | ({type: 'sit'; buyIn: number; requestId: string; postsBigBlind: boolean} & Arrival)
  | ({type: 'act'; action: PlayerAction} & TurnReference)
  | ({type: 'requestExtraTime'} & TurnReference)
  | {
      type: 'setPreAction';
      userId: string;
      handNumber: number;
      street: Street;
      preAction: PreAction | null;
    }
  | {type: 'setSitOutNextHand'; userId: string; isEnabled: boolean}
  | {type: 'setPostBigBlind'; userId: string; isEnabled: boolean}
  | {type: 'sitIn'; userId: string}
  | ({type: 'rebuy'} & ChipPurchase)
  | ({type: 'addChips'} & ChipPurchase)
  | {type: 'leave'; userId: string};

type ServerCommand =
  | {type: 'tick'}
  | {type: 'resumeAfterOutage'}
  | {type: 'close'}
  | {type: 'removePlayer'; userId: string}
  | {type: 'cancelTopUp'; userId: string}
  | {type: 'updateProfile'; player: PlayerProfile};

type TournamentCommand =
  | ({type: 'seatEntrant'; stack: number; isSittingOut: boolean} & Arrival)
  | {type: 'unseatEntrant'; userId: string}
  | {type: 'setStakes'; stakes: Stakes};

export type TableCommand = PlayerCommand | ServerCommand | TournamentCommand;

export type TableCommandOf<Type extends TableCommand['type']> = Extract<TableCommand, {type: Type}>;
