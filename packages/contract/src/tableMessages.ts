import type {TableUpdate, TableView} from '@feltside/poker';
import type {ErrorCode} from './errors';
import type {TableIntent} from './tableIntents';
import type {TableInfo} from './tables';

interface ServerMessage {
  /** Epoch milliseconds on the clock that sets the deadlines. */
  serverTime: number;
}

export interface TableSnapshot extends ServerMessage {
  table: TableInfo;
  view: TableView;
}

export interface TableUpdateMessage extends ServerMessage, TableUpdate {
  tableId: string;
}

export interface SeatsMessage extends ServerMessage {
  /** Every table where the user is seated, starting with the one most recently played. */
  snapshots: TableSnapshot[];
}

/**
 * Follows the update that the intent caused. An `error` means that nothing changed, except for
 * `internal_error`, whose outcome is unknown.
 */
export interface IntentReply {
  error: ErrorCode | null;
}

export interface TableServerEvents {
  /** Sent on connecting and after `table:sync`. A seat that it leaves out has been freed. */
  'table:seats': (message: SeatsMessage) => void;
  /** Replaces the view. Also sent unasked: for a seat taken anywhere, and to repair a gap. */
  'table:snapshot': (snapshot: TableSnapshot) => void;
  /** Pass it to `applyUpdate`. If that returns null, send a `watch` intent. */
  'table:update': (message: TableUpdateMessage) => void;
  /** The user is no longer a member of the table's club, and gets no more updates. */
  'table:evicted': (message: {tableId: string}) => void;
}

export interface TableClientEvents {
  'table:intent': (intent: TableIntent, reply: (reply: IntentReply) => void) => void;
  /** Asks for `table:seats` again, as on returning to the foreground. */
  'table:sync': (reply: (reply: IntentReply) => void) => void;
}
