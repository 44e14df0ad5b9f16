import type {TableInfo, TableIntent} from '@feltside/contract';
import type {ReleaseReason, TableEvent, TableView} from '@feltside/poker';
import {create} from 'zustand';
import type {ApiError} from '../services/apiError';
import {onSessionEnd} from './session';

export type BettingIntent = Extract<TableIntent, {type: 'act' | 'setPreAction'}>;

export interface LiveTable {
  info: TableInfo;
  view: TableView;
  /** The events that led to `view`. Empty after a snapshot. */
  lastEvents: TableEvent[];
  /** True from a disconnect, a missed update or an unanswered top-up until the next snapshot. */
  isStale: boolean;
  /** The bet bar's text for the current turn, or null if the player has not changed it. */
  typedAmount: string | null;
  /** The text typed for a rebuy or for adding chips, until it is sent or the seat's state changes. */
  typedPurchaseAmount: string | null;
  /** Sent, and not yet answered by the server. */
  pendingIntent: BettingIntent | null;
  /** True while a rebuy or a top-up awaits the server's reply. */
  isPurchasePending: boolean;
  /** The user's last session at this table, from the release of the seat until they sit again. */
  endedSession: {sessionId: string; reason: ReleaseReason | null} | null;
}

export interface TablesState {
  /** The tables that the user sits at or watches. A change replaces only that table's entry. */
  tables: Record<string, LiveTable>;
  /** Why a table cannot be watched, by table id. */
  watchErrors: Record<string, ApiError | undefined>;
  /** False until the server has listed the user's seats. */
  hasLoadedSeats: boolean;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

export const useTablesStore = create<TablesState>(() => ({
  tables: {},
  watchErrors: {},
  hasLoadedSeats: false,
  clockOffsetMs: 0,
}));

onSessionEnd(() => useTablesStore.setState(useTablesStore.getInitialState()));

/** The order is stable: most recently played first when the seats load, then new seats last. */
export function listSeatedTables({tables}: TablesState): LiveTable[] {
  return Object.values(tables).filter(table => table.view.me !== null);
}

/** The user's current session at the table, or the one that has just ended. */
export function getSessionId({view, endedSession}: LiveTable): string | undefined {
  return (view.me ?? endedSession)?.sessionId;
}

export function getLiveTable(tableId: string): LiveTable | undefined {
  return useTablesStore.getState().tables[tableId];
}

export function setLiveTable(table: LiveTable): void {
  useTablesStore.setState(({tables}) => ({tables: {...tables, [table.info.id]: table}}));
}

export function updateLiveTable(tableId: string, changes: Partial<LiveTable>): void {
  const table = getLiveTable(tableId);
  if (table) {
    setLiveTable({...table, ...changes});
  }
}

export function removeLiveTable(tableId: string): void {
  const {[tableId]: _removed, ...tables} = useTablesStore.getState().tables;
  useTablesStore.setState({tables});
}

/** Epoch milliseconds on the clock that sets the deadlines. */
export function getServerTime(): number {
  return Date.now() + useTablesStore.getState().clockOffsetMs;
}
