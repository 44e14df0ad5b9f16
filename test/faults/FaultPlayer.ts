import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import type {TableIntent} from '@feltside/contract';
import {
  getBuyInRange,
  getLegalActions,
  getMySeat,
  isMyTurn,
  listSeats,
  type PlayerAction,
  type TableView,
} from '@feltside/poker';
import {createSeededRandom} from '../support/seededRandom';
import {chooseCheckOrCall, TablePlayer} from '../support/TablePlayer';

const REPLY_TIMEOUT_MS = 4000;
const RETRY_DELAY_MS = 300;
const RETRIED_ERRORS = ['timeout', 'internal_error', 'rate_limited'];
const MAX_THINK_MS = {cash: 1600, tournament: 200};
const MAX_DUPLICATE_DELAY_MS = 3000;

/** An intent with the server's definite answer. */
export interface AnsweredIntent {
  userId: string;
  intent: TableIntent;
  error: string | null;
}

/**
 * Plays every turn, retries each intent until it is answered, and sends late duplicates. It never
 * causes an automatic action, so turn N of a hand is always that hand's Nth voluntary action.
 */
export class FaultPlayer extends TablePlayer {
  readonly answeredIntents: AnsweredIntent[] = [];
  /** Each distinct hand that was shown, as JSON of `[userId, tableId, handNumber, cards]`. */
  readonly seenHands = new Set<string>();
  duplicateCount = 0;
  private readonly random;
  private readonly tableLoops = new Map<string, Promise<unknown>>();
  private readonly handledKeys = new Set<string>();
  private isPlaying = true;

  constructor(
    readonly user: {id: string; token: string},
    readonly nodeUrl: string,
    seed: number,
  ) {
    super(nodeUrl, user.token);
    this.random = createSeededRandom(seed);
    this.addViewListener((tableId, {hand, me}) => {
      if (me?.cards.length) {
        this.seenHands.add(JSON.stringify([user.id, tableId, hand.number, me.cards]));
      }
      this.startTableLoop(tableId);
    });
  }

  /** Resolves once every intent in flight has its answer. */
  async stopPlaying() {
    this.isPlaying = false;
    await Promise.all(this.tableLoops.values());
  }

  /** The minimum buy-in makes all-ins, side pots and rebuys frequent. */
  buyIn(tableId: string, stakes: {bigBlind: number}) {
    const buyIn = getBuyInRange(stakes).min;
    return this.deliver({
      type: 'sit',
      tableId,
      buyIn,
      requestId: randomUUID(),
      postsBigBlind: true,
    });
  }

  private rollPercent(percent: number) {
    return this.random.nextIndex(100) < percent;
  }

  /** Returns true the first time for each key: a view can lag behind the answer to an intent. */
  private claimKey(...parts: unknown[]) {
    const key = parts.join(':');
    return !this.handledKeys.has(key) && Boolean(this.handledKeys.add(key));
  }

  private startTableLoop(tableId: string) {
    if (this.isPlaying && !this.tableLoops.has(tableId)) {
      const move = this.startMove(tableId, this.views.get(tableId));
      if (move) {
        const loop = move.then(() => {
          this.tableLoops.delete(tableId);
          this.startTableLoop(tableId);
        });
        this.tableLoops.set(tableId, loop);
      }
    }
  }

  /** Returns null when the view calls for no move. */
  private startMove(tableId: string, view: TableView | undefined): Promise<void> | null {
    const seat = view && getMySeat(view);
    if (!seat) {
      return null;
    }
    const {hand, settings} = view;
    const purchase = {tableId, amount: getBuyInRange(settings).min, requestId: randomUUID()};
    if (isMyTurn(view) && this.claimKey(tableId, hand.number, hand.turn.number)) {
      return this.playTurn(tableId, view);
    }
    if (seat.state === 'rebuy_window' && this.claimKey(tableId, seat.deadline)) {
      return this.deliver({type: 'rebuy', ...purchase});
    }
    if (settings.mode === 'tournament') {
      return null;
    }
    if (seat.state === 'sitting_out' && this.claimKey(view.me.sessionId)) {
      return this.deliver({type: 'leave', tableId}).then(() => this.buyIn(tableId, settings));
    }
    if (seat.handStatus === 'folded' && this.claimKey(tableId, hand.number)) {
      return this.deliver(
        this.rollPercent(30)
          ? {type: 'setSitOutNextHand', tableId, isEnabled: true}
          : {type: 'addChips', ...purchase},
      );
    }
    return null;
  }

  private chooseAction(view: TableView): PlayerAction {
    const {raise} = getLegalActions(view);
    const isTournament = view.settings.mode === 'tournament';
    // The tournament must finish within the run, so its players go all-in unless they fold.
    if (listSeats(view).length > 3 && this.rollPercent(25)) {
      return {type: 'fold'};
    }
    if (raise && (isTournament || this.rollPercent(25))) {
      return {type: 'raise', to: isTournament || this.rollPercent(30) ? raise.maxTo : raise.minTo};
    }
    return chooseCheckOrCall(view);
  }

  private async playTurn(tableId: string, view: TableView) {
    const turn = {handNumber: view.hand.number, turnNumber: view.hand.turn.number};
    await delay(this.random.nextIndex(MAX_THINK_MS[view.settings.mode]));
    await this.deliver({type: 'act', tableId, ...turn, action: this.chooseAction(view)});
  }

  private emitIntent(intent: TableIntent): Promise<string | null> {
    return this.socket
      .timeout(REPLY_TIMEOUT_MS)
      .emitWithAck('table:intent', intent)
      .then(
        reply => reply.error,
        () => 'timeout',
      );
  }

  private sendDuplicate(intent: TableIntent, delayMs: number) {
    if ((intent.type === 'act' || 'requestId' in intent) && this.rollPercent(15)) {
      this.duplicateCount += 1;
      setTimeout(() => this.emitIntent(intent), delayMs);
    }
  }

  private async deliver(intent: TableIntent) {
    this.sendDuplicate(intent, 0);
    let error = await this.emitIntent(intent);
    while (RETRIED_ERRORS.includes(error)) {
      await delay(RETRY_DELAY_MS);
      error = await this.emitIntent(intent);
    }
    this.answeredIntents.push({userId: this.user.id, intent, error});
    this.sendDuplicate(intent, this.random.nextIndex(MAX_DUPLICATE_DELAY_MS));
  }
}
