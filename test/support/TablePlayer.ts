import {randomUUID} from 'node:crypto';
import {getLegalActions, isMyTurn, type PlayerAction, type TableView} from '@feltside/poker';
import {TableClient} from '../../dev/server/TableClient';

export function chooseCheckOrCall(view: TableView): PlayerAction {
  return {type: getLegalActions(view)?.callAmount ? 'call' : 'check'};
}

/** A scripted player on a real socket. `server.connectPlayer(user)` creates one. */
export class TablePlayer extends TableClient {
  /** Resolves with the first view, current or future, that satisfies `predicate`. */
  waitForView(tableId: string, predicate: (view: TableView) => unknown = () => true) {
    const current = this.views.get(tableId);
    if (current && predicate(current)) {
      return Promise.resolve(current);
    }
    return new Promise<TableView>(resolve => {
      const removeListener = this.addViewListener((changedId, view) => {
        if (changedId === tableId && predicate(view)) {
          removeListener();
          resolve(view);
        }
      });
    });
  }

  /** Resolves once everything that the server has already sent to this socket has arrived. */
  async flushMessages() {
    // An empty intent is refused without any effect, and its reply follows the earlier messages.
    await this.socket.emitWithAck('table:intent', {});
  }

  /** Returns an array that collects `[eventName, payload]` for every message from now on. */
  recordMessages() {
    const messages = [];
    this.socket.onAny((...message) => messages.push(message));
    return messages;
  }

  /** Takes `seatIndex`, `requestId` and `postsBigBlind`. */
  sit(tableId: string, buyIn: number, options = {}) {
    return this.sendIntent({
      type: 'sit',
      tableId,
      buyIn,
      requestId: randomUUID(),
      postsBigBlind: true,
      ...options,
    });
  }

  watch(tableId: string) {
    return this.sendIntent({type: 'watch', tableId});
  }

  leave(tableId: string) {
    return this.sendIntent({type: 'leave', tableId});
  }

  /** Waits for the player's turn and plays it. A number is a raise to that total. */
  async play(tableId: string, move: 'fold' | 'check' | 'call' | number) {
    await this.waitForView(tableId, isMyTurn);
    await this.sendAction(
      tableId,
      typeof move === 'number' ? {type: 'raise', to: move} : {type: move},
    );
  }

  /** Plays every turn at every table at once. Returns a function that stops it. */
  startAutoPlay(
    chooseAction: (view: TableView, tableId: string) => PlayerAction = chooseCheckOrCall,
  ) {
    const playTurn = (tableId: string, view: TableView) => {
      if (isMyTurn(view)) {
        // A refusal or a disconnect is followed by a newer view, which is played in its turn.
        this.sendAction(tableId, chooseAction(view, tableId)).catch(() => {});
      }
    };
    this.views.forEach((view, tableId) => playTurn(tableId, view));
    return this.addViewListener(playTurn);
  }
}
