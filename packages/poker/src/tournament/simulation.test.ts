import {describe, expect, test} from 'vitest';
import {
  BUY_IN,
  countChips,
  STARTING_STACK,
  sumValues,
  TournamentSimulation,
} from '../../../../test/support/TournamentSimulation';
import {GAME_RULES, POKER_GAMES} from '../cards/games';
import {listSeats} from '../view/seats';

/** Each side of the sizes at which a table is added, and some larger fields. */
const ENTRANT_COUNTS = [2, 3, 6, 7, 8, 9, 10, 14, 15, 18, 19, 28, 50, 111, 200];

/** Returns the finishes, and a summary of all tables after each hand. */
function runSimulation(game, entrantCount) {
  const seed = entrantCount * POKER_GAMES.length + POKER_GAMES.indexOf(game);
  const simulation = new TournamentSimulation({game, entrantCount, seed});
  const snapshots = [];
  simulation.playHand();
  while (simulation.tables.size > 0) {
    const tables = [...simulation.tables.values()].map(state => state.table);
    const userIds = [...tables.flatMap(listSeats), ...simulation.finishes].map(item => item.userId);
    snapshots.push({
      chipCount: sumValues(tables.map(countChips)),
      userCounts: {total: userIds.length, distinct: new Set(userIds).size},
      tableCount: tables.length,
      remainingCount: entrantCount - simulation.finishes.length,
    });
    simulation.playHand();
  }
  return {entrantCount, snapshots, finishes: simulation.finishes};
}

describe.each(POKER_GAMES)('%s with 2 to 200 entrants', game => {
  const runs = ENTRANT_COUNTS.map(entrantCount => runSimulation(game, entrantCount));
  const hands = runs.flatMap(({entrantCount, snapshots}) =>
    snapshots.map(snapshot => ({...snapshot, entrantCount})),
  );

  test('tournament chips are conserved after every hand', () => {
    expect(hands.length).toBeGreaterThan(ENTRANT_COUNTS.length);
    for (const {chipCount, entrantCount} of hands) {
      expect(chipCount).toBe(entrantCount * STARTING_STACK);
    }
  });

  test('each entrant has exactly one seat or one place after every hand', () => {
    for (const {userCounts, entrantCount} of hands) {
      expect(userCounts).toEqual({total: entrantCount, distinct: entrantCount});
    }
  });

  test('no more tables are open than the remaining players need', () => {
    for (const {tableCount, remainingCount} of hands) {
      expect(tableCount).toBe(Math.ceil(remainingCount / GAME_RULES[game].maxSeats));
    }
  });

  test('every place is given, or covered by a shared place above it', () => {
    for (const {finishes, entrantCount} of runs) {
      const places = finishes.map(({place}) => place).sort((first, second) => first - second);
      expect(places).toHaveLength(entrantCount);
      expect(places).toEqual(places.map(place => places.indexOf(place) + 1));
    }
  });

  test('the prizes equal the pool', () => {
    for (const {finishes, entrantCount} of runs) {
      expect(sumValues(finishes.map(({prize}) => prize))).toBe(entrantCount * BUY_IN);
    }
  });
});
