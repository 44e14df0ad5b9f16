import type {
  ClientToServerEvents,
  ServerToClientEvents,
  TableIntent,
  TableSnapshot,
  TableUpdateMessage,
} from '@feltside/contract';
import {applyUpdate, type PlayerAction, type TableView} from '@feltside/poker';
import {io, type Socket} from 'socket.io-client';

const MAX_RECONNECT_DELAY_MS = 1000;

type ViewListener = (tableId: string, view: TableView) => void;

/** A table client for programs that run in Node: practice players, tests and benchmarks. */
export class TableClient {
  readonly socket: Socket<ServerToClientEvents, ClientToServerEvents>;
  readonly views = new Map<string, TableView>();
  private readonly listeners = new Set<ViewListener>();

  constructor(serverUrl: string, token: string) {
    this.socket = io(serverUrl, {
      transports: ['websocket'],
      auth: {token},
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: 200,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    // Socket.IO does not retry a handshake that the server refused, as it does in a database outage.
    this.socket.on('connect_error', ({message}) => {
      if (message === 'internal_error') {
        setTimeout(() => this.socket.connect(), MAX_RECONNECT_DELAY_MS);
      }
    });
    this.socket.on('table:seats', ({snapshots}) => {
      this.views.clear();
      snapshots.forEach(snapshot => this.handleSnapshot(snapshot));
    });
    this.socket.on('table:snapshot', snapshot => this.handleSnapshot(snapshot));
    this.socket.on('table:update', message => this.handleUpdate(message));
    this.socket.on('table:evicted', ({tableId}) => this.views.delete(tableId));
  }

  /** Resolves once the user's seats have arrived. */
  connect(): Promise<void> {
    return new Promise((resolve, reject) => {
      this.socket
        .once('table:seats', () => resolve())
        .once('connect_error', reject)
        .connect();
    });
  }

  /** Returns a function that removes the listener. */
  addViewListener(listener: ViewListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Rejects with an Error that has the refusal's `code`. */
  async sendIntent(intent: TableIntent): Promise<void> {
    const {error} = await this.socket.emitWithAck('table:intent', intent);
    if (error) {
      throw Object.assign(new Error(`Intent ${intent.type} was refused: ${error}`), {code: error});
    }
  }

  /** Sends `action` for the turn that this client currently sees. */
  sendAction(tableId: string, action: PlayerAction): Promise<void> {
    const hand = this.views.get(tableId)?.hand;
    const turn = {handNumber: hand?.number ?? 0, turnNumber: hand?.turn?.number ?? 0};
    return this.sendIntent({type: 'act', tableId, ...turn, action});
  }

  private setView(tableId: string, view: TableView): void {
    this.views.set(tableId, view);
    this.listeners.forEach(listener => listener(tableId, view));
  }

  private handleSnapshot({table, view}: TableSnapshot): void {
    this.setView(table.id, view);
  }

  private handleUpdate(message: TableUpdateMessage): void {
    const {tableId} = message;
    const view = this.views.get(tableId);
    const nextView = view && applyUpdate(view, message);
    if (nextView) {
      this.setView(tableId, nextView);
    } else {
      this.socket.emit('table:intent', {type: 'watch', tableId}, () => {});
    }
  }
}
