import {
  applyCommands,
  createShuffledDeck,
  createTableState,
  drawSeats,
  GAME_RULES,
  getLegalActions,
  getLevelAt,
  getNextDeadline,
  getView,
  listArrivals,
  listFinishes,
  listLevels,
  listSeats,
  listSettlementCommands,
  listSurvivors,
  planMoves,
  type Finish,
  type TableState,
} from '@feltside/poker';
import {createSeededRandom} from './seededRandom';
import {chooseRandomAction} from './simulateTable';

export const STARTING_STACK = 1000;
/** A prime, so that prizes leave remainders. */
export const BUY_IN = 97;

export const sumValues = values => values.reduce((sum, value) => sum + value, 0);

/** Once a hand has a result, the stacks include its pot. */
export function countChips(table) {
  const pot = table.hand && !table.hand.result ? table.hand.totalPot : 0;
  return pot + sumValues(listSeats(table).map(seat => seat.stack));
}

/** Plays a tournament in memory, with random actions, timeouts and absences. */
export class TournamentSimulation {
  /** The open tables, by id. */
  tables = new Map<string, TableState>();
  finishes: Finish[] = [];
  private now = 0;
  private readonly random;
  private readonly entrantCount;
  private readonly schedule;

  constructor({game, entrantCount, seed}) {
    this.random = createSeededRandom(seed);
    this.entrantCount = entrantCount;
    this.schedule = {
      startedAt: 0,
      levelMinutes: 1,
      levels: listLevels(STARTING_STACK, entrantCount),
    };

    const maxSeats = Math.min(GAME_RULES[game].maxSeats, entrantCount);
    const settings = {...this.stakes, mode: 'tournament', game, maxSeats, turnSeconds: 20};
    const players = Array.from({length: entrantCount}, (_value, index) => ({
      userId: `user-${index}`,
      name: 'Alex',
      photoUrl: null,
    }));
    drawSeats(players, maxSeats, this.random.nextIndex).forEach((seats, index) => {
      this.tables.set(`table-${index}`, createTableState(settings));
      this.seatArrivals(
        `table-${index}`,
        seats.flatMap((player, seatIndex) =>
          player ? {player, seatIndex, stack: STARTING_STACK, isSittingOut: false} : [],
        ),
      );
    });
  }

  get stakes() {
    return getLevelAt(this.schedule, this.now).stakes;
  }

  /** Plays the tables in random order until one of them has settled a hand. */
  playHand() {
    let isSettled = false;
    while (!isSettled) {
      const tableId = this.random.pickItem([...this.tables.keys()]);
      const command = this.chooseCommand(this.tables.get(tableId));
      const {state, effects} = this.getTransition(tableId, [command]);
      const settlement = effects.find(effect => effect.type === 'tournamentHandSettled');
      isSettled = settlement !== undefined;
      if (isSettled) {
        this.settleHand(tableId, settlement.eliminations);
      } else {
        this.tables.set(tableId, state);
      }
    }
  }

  private chooseCommand(state) {
    const {hand, seats} = state.table;
    const kind = this.random.pickItem([...Array(60).fill('act'), 'timeout', 'leave']);
    if (!hand?.turn || kind === 'timeout') {
      this.now = Math.max(this.now, getNextDeadline(state) ?? 0);
      return {type: 'tick'};
    }
    const {userId} = seats[hand.turn.seatIndex];
    if (kind === 'leave') {
      return {type: 'leave', userId};
    }
    const action = chooseRandomAction(getLegalActions(getView(state, userId)), this.random);
    return {type: 'act', userId, handNumber: hand.number, turnNumber: hand.turn.number, action};
  }

  private getTransition(tableId, commands) {
    return applyCommands(this.tables.get(tableId), commands, {
      now: this.now,
      shuffleDeck: () => createShuffledDeck(this.random.nextIndex),
    });
  }

  private commitCommands(tableId, commands) {
    const {state} = this.getTransition(tableId, commands);
    if (state.table.status === 'closed') {
      this.tables.delete(tableId);
    } else {
      this.tables.set(tableId, state);
    }
  }

  private seatArrivals(tableId, arrivals) {
    this.commitCommands(
      tableId,
      arrivals.map(arrival => ({...arrival, type: 'seatEntrant', sessionId: 'session'})),
    );
  }

  private settleHand(sourceId, eliminations) {
    const source = this.tables.get(sourceId);
    const field = {
      entrantCount: this.entrantCount,
      remainingCount: this.entrantCount - this.finishes.length,
      prizePool: this.entrantCount * BUY_IN,
      paidPrizeTotal: this.finishes.reduce((sum, {prize}) => sum + prize, 0),
    };
    const survivorIds = listSurvivors(source).map(seat => seat.userId);
    this.finishes.push(...listFinishes(field, eliminations, survivorIds));

    const otherTables = [...this.tables]
      .filter(([tableId]) => tableId !== sourceId)
      .map(([tableId, {table}]) => ({tableId, playerCount: listSeats(table).length}));
    const plan = planMoves(source, otherTables, this.random.nextIndex);
    this.commitCommands(sourceId, listSettlementCommands(plan, this.stakes));
    for (const tableId of new Set(plan.moves.map(move => move.tableId))) {
      const destination = this.tables.get(tableId);
      this.seatArrivals(tableId, listArrivals(plan, tableId, destination, this.random.nextIndex));
    }
  }
}
