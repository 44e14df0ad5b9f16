import {
  applyCommands,
  type Card,
  createTableState,
  getLegalActions,
  getNextDeadline,
  getView,
  ORDERED_DECK,
  type PlayerAction,
  type PreAction,
  type TableCommand,
  type TableEffect,
  type TableEffectOf,
  type TableEvent,
  type TableEventOf,
  type TableSettings,
  type TableState,
} from '@feltside/poker';

const DEFAULT_SETTINGS: TableSettings = {
  mode: 'cash',
  game: 'holdem',
  smallBlind: 5,
  bigBlind: 10,
  ante: 0,
  maxSeats: 6,
  turnSeconds: 20,
};

/** Drives the table state machine in memory. The player in seat N has the user id `pN`. */
export class TableDriver {
  state: TableState;
  now = 0;
  deck: readonly Card[] = ORDERED_DECK;
  events: TableEvent[] = [];
  effects: TableEffect[] = [];
  private sessionCount = 0;

  constructor(settings: Partial<TableSettings> = {}, buttonIndex = 0) {
    this.state = createTableState({...DEFAULT_SETTINGS, ...settings}, buttonIndex);
  }

  /** Seats a player for each stack and deals the first hand, with the button on seat 0. */
  static deal(stacks: number[], settings: Partial<TableSettings> = {}, deck = ORDERED_DECK) {
    const driver = new TableDriver(settings);
    driver.deck = deck;
    stacks.forEach((stack, seatIndex) => driver.sit(seatIndex, stack));
    driver.advanceToDeadline();
    return driver;
  }

  get hand() {
    return this.state.table.hand;
  }

  get seats() {
    return this.state.table.seats;
  }

  get stacks() {
    return this.seats.flatMap(seat => (seat ? [seat.stack] : []));
  }

  get turnReference() {
    const turn = this.hand?.turn;
    const seat = turn && this.seats[turn.seatIndex];
    if (!this.hand || !turn || !seat) {
      throw new Error('No turn is running');
    }
    return {userId: seat.userId, handNumber: this.hand.number, turnNumber: turn.number};
  }

  get legalActions() {
    return getLegalActions(this.getView(this.turnReference.userId));
  }

  getView(userId: string | null) {
    return getView(this.state, userId);
  }

  listEvents<Type extends TableEvent['type']>(type: Type) {
    return this.events.filter((event): event is TableEventOf<Type> => event.type === type);
  }

  listEffects<Type extends TableEffect['type']>(type: Type) {
    return this.effects.filter((effect): effect is TableEffectOf<Type> => effect.type === type);
  }

  apply(command: TableCommand) {
    const transition = applyCommands(this.state, [command], {
      now: this.now,
      shuffleDeck: () => [...this.deck],
    });
    this.state = transition.state;
    this.events.push(...transition.events);
    this.effects.push(...transition.effects);
    return transition;
  }

  sit(seatIndex: number, stack: number, {postsBigBlind = false, userId = `p${seatIndex}`} = {}) {
    const sessionId = `session-${++this.sessionCount}`;
    const arrival = {player: {userId, name: userId, photoUrl: null}, sessionId, seatIndex};
    return this.apply(
      this.state.table.settings.mode === 'cash'
        ? {type: 'sit', ...arrival, buyIn: stack, requestId: sessionId, postsBigBlind}
        : {type: 'seatEntrant', ...arrival, stack, isSittingOut: false},
    );
  }

  /** Plays consecutive turns. A number is a raise to that total. */
  play(...moves: ('fold' | 'check' | 'call' | number)[]) {
    for (const move of moves) {
      const action: PlayerAction =
        typeof move === 'number' ? {type: 'raise', to: move} : {type: move};
      this.apply({type: 'act', ...this.turnReference, action});
    }
  }

  setPreAction(userId: string, preAction: PreAction | null) {
    const {number = 0, street = 'preflop'} = this.hand ?? {};
    return this.apply({type: 'setPreAction', userId, handNumber: number, street, preAction});
  }

  advanceToDeadline() {
    const deadline = getNextDeadline(this.state);
    if (deadline === null) {
      throw new Error('The table has no deadline');
    }
    this.now = Math.max(this.now, deadline);
    return this.apply({type: 'tick'});
  }

  /** Checks or calls every turn and runs out the board, up to the hand's result. */
  playToResult() {
    while (this.hand && !this.hand.result) {
      if (this.hand.turn) {
        this.play(this.legalActions?.callAmount ? 'call' : 'check');
      } else {
        this.advanceToDeadline();
      }
    }
  }

  /** Folds every turn until the hand is cleared. A cash table then deals again if it can. */
  foldToNextHand() {
    const handNumber = this.hand?.number;
    while (this.hand && this.hand.number === handNumber) {
      if (this.hand.turn) {
        this.play('fold');
      } else {
        this.advanceToDeadline();
      }
    }
  }
}
