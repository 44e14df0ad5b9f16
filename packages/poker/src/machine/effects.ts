import type {ReleaseReason} from '../view/events';
import type {HandRecord} from './handRecord';

export interface Elimination {
  userId: string;
  /** The stack at the start of the hand, which ranks players who go out together. */
  startingStack: number;
}

/** Work that the server commits in the same transaction as the state. */
export type TableEffect =
  | {type: 'sessionStarted'; userId: string; sessionId: string; seatIndex: number}
  | {type: 'sessionEnded'; userId: string; sessionId: string; stack: number; reason: ReleaseReason}
  | {
      type: 'walletChanged';
      kind: 'buyin' | 'rebuy' | 'cashout';
      userId: string;
      sessionId: string;
      /** Always positive: `kind` gives the direction. */
      amount: number;
      requestId: string | null;
    }
  | {type: 'topUpCancelled'; userId: string; amount: number}
  | {type: 'handFinished'; record: HandRecord}
  /** The table stays between hands until its next `tick`, so entrants can be moved. */
  | {type: 'tournamentHandSettled'; eliminations: Elimination[]};

export type TableEffectOf<Type extends TableEffect['type']> = Extract<TableEffect, {type: Type}>;
