import type {SeatsMessage, TableInfo, TableSnapshot, TableUpdateMessage} from '@feltside/contract';
import {applyUpdate, getMySeat, type TableEvent, type TableView} from '@feltside/poker';
import {AppState} from 'react-native';
import {ApiError} from '../services/apiError';
import {getSocket} from '../services/socket';
import {requestSeats, sendIntent} from '../services/tableSocket';
import {syncClock} from './syncClock';
import {
  getLiveTable,
  removeLiveTable,
  setLiveTable,
  updateLiveTable,
  useTablesStore,
  type LiveTable,
} from './tables';

const SNAPSHOT_RETRY_DELAY_MS = 2000;

type TableEventsListener = (table: LiveTable, previousView: TableView) => void;

const eventListeners = new Set<TableEventsListener>();
/** One element for each `watchTable` call that is in effect. */
const watchers = new Set<{tableId: string}>();

function isWatched(tableId: string): boolean {
  return [...watchers].some(watcher => watcher.tableId === tableId);
}

function isNeeded(tableId: string): boolean {
  return isWatched(tableId) || Boolean(getLiveTable(tableId)?.view.me);
}

function setWatchError(tableId: string, error: ApiError | undefined): void {
  useTablesStore.setState(({watchErrors}) => ({watchErrors: {...watchErrors, [tableId]: error}}));
}

function denyAccess(tableId: string, error: ApiError): void {
  removeLiveTable(tableId);
  setWatchError(tableId, error);
}

/** Retries until the server answers. While disconnected it does nothing: `table:seats` follows. */
export function requestSnapshot(tableId: string): void {
  if (!getSocket().connected || !isNeeded(tableId)) {
    return;
  }
  sendIntent({type: 'watch', tableId}).catch((error: ApiError) => {
    if (error.status === null || error.status >= 429) {
      setTimeout(() => requestSnapshot(tableId), SNAPSHOT_RETRY_DELAY_MS);
    } else {
      denyAccess(tableId, error);
    }
  });
}

/** Marks the table as stale until a new snapshot arrives. */
export function resyncTable(tableId: string): void {
  updateLiveTable(tableId, {isStale: true});
  requestSnapshot(tableId);
}

function releaseIfUnneeded(tableId: string): void {
  if (!isNeeded(tableId)) {
    removeLiveTable(tableId);
    setWatchError(tableId, undefined);
    // After a failure the updates are ignored, and they end with the connection.
    sendIntent({type: 'unwatch', tableId}).catch(() => {});
  }
}

function isSameTurn(first: TableView, second: TableView): boolean {
  return (
    first.hand?.number === second.hand?.number &&
    first.hand?.turn?.number === second.hand?.turn?.number
  );
}

function isSameSeatState(first: TableView, second: TableView): boolean {
  return getMySeat(first)?.state === getMySeat(second)?.state;
}

function findEndedSession(previous: LiveTable, events: TableEvent[]): LiveTable['endedSession'] {
  const {me} = previous.view;
  if (!me) {
    return previous.endedSession;
  }
  const release = events
    .filter(event => event.type === 'seatReleased')
    .find(event => event.seatIndex === me.seatIndex);
  return {sessionId: me.sessionId, reason: release?.reason ?? null};
}

function storeView(info: TableInfo, view: TableView, events: TableEvent[]): LiveTable {
  const previous = getLiveTable(info.id);
  const table = {
    info,
    view,
    lastEvents: events,
    isStale: false,
    typedAmount: previous && isSameTurn(previous.view, view) ? previous.typedAmount : null,
    typedPurchaseAmount:
      previous && isSameSeatState(previous.view, view) ? previous.typedPurchaseAmount : null,
    pendingIntent: previous?.pendingIntent ?? null,
    isPurchasePending: previous?.isPurchasePending ?? false,
    endedSession: previous && !view.me ? findEndedSession(previous, events) : null,
  };
  setLiveTable(table);
  return table;
}

function handleSnapshot({table, view, serverTime}: TableSnapshot): void {
  syncClock(serverTime);
  storeView(table, view, []);
  setWatchError(table.id, undefined);
  releaseIfUnneeded(table.id);
}

function handleSeats({snapshots, serverTime}: SeatsMessage): void {
  syncClock(serverTime);
  snapshots.forEach(handleSnapshot);
  const unseatedIds = new Set([
    ...Object.keys(useTablesStore.getState().tables),
    ...[...watchers].map(watcher => watcher.tableId),
  ]);
  snapshots.forEach(snapshot => unseatedIds.delete(snapshot.table.id));
  for (const tableId of unseatedIds) {
    if (isWatched(tableId)) {
      requestSnapshot(tableId);
    } else {
      removeLiveTable(tableId);
    }
  }
  useTablesStore.setState({hasLoadedSeats: true});
}

function handleUpdate(message: TableUpdateMessage): void {
  const {tableId, events, serverTime} = message;
  const previous = getLiveTable(tableId);
  if (!previous || previous.isStale) {
    return;
  }
  syncClock(serverTime);
  const view = applyUpdate(previous.view, message);
  if (view === null) {
    resyncTable(tableId);
  } else if (view !== previous.view) {
    const table = storeView(previous.info, view, events);
    eventListeners.forEach(listener => listener(table, previous.view));
    releaseIfUnneeded(tableId);
  }
}

function handleEviction({tableId}: {tableId: string}): void {
  denyAccess(tableId, new ApiError('membership_required'));
}

function handleDisconnect(): void {
  for (const tableId of Object.keys(useTablesStore.getState().tables)) {
    updateLiveTable(tableId, {isStale: true});
  }
}

/** Keeps the tables store in sync with the server. Returns a function that stops it. */
export function startTableSync(): () => void {
  const socket = getSocket()
    .on('table:seats', handleSeats)
    .on('table:snapshot', handleSnapshot)
    .on('table:update', handleUpdate)
    .on('table:evicted', handleEviction)
    .on('disconnect', handleDisconnect);
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') {
      requestSeats();
    }
  });
  return () => {
    subscription.remove();
    socket
      .off('table:seats', handleSeats)
      .off('table:snapshot', handleSnapshot)
      .off('table:update', handleUpdate)
      .off('table:evicted', handleEviction)
      .off('disconnect', handleDisconnect);
  };
}

/** Keeps a table in the store, with or without a seat, until the returned function is called. */
export function watchTable(tableId: string): () => void {
  const watcher = {tableId};
  watchers.add(watcher);
  if (!getLiveTable(tableId)) {
    requestSnapshot(tableId);
  }
  return () => {
    watchers.delete(watcher);
    releaseIfUnneeded(tableId);
  };
}

/**
 * Calls `listener` after each update of any table, whose events are in `table.lastEvents`.
 * Snapshots are not reported. Returns a function that unsubscribes.
 */
export function onTableEvents(listener: TableEventsListener): () => void {
  eventListeners.add(listener);
  return () => {
    eventListeners.delete(listener);
  };
}
