import {
  createShuffledDeck,
  GAME_RULES,
  getNextDeadline,
  listPreActions,
  POKER_GAMES,
  RuleError,
  type TableCommand,
  type Transition,
} from '@feltside/poker';
import {createSeededRandom} from './seededRandom';
import {TableDriver} from './TableDriver';

export const SIMULATED_USER_IDS = Array.from({length: 10}, (_value, index) => `u${index}`);

const COMMAND_COUNT = 400;

export function chooseRandomAction({callAmount, raise}, random) {
  const raiseTotals = raise
    ? [raise.minTo, raise.maxTo, raise.minTo + random.nextIndex(raise.maxTo - raise.minTo + 1)]
    : [];
  return random.pickItem([
    ...Array(2).fill({type: 'fold'}),
    ...Array(7).fill({type: callAmount > 0 ? 'call' : 'check'}),
    ...raiseTotals.map(to => ({type: 'raise', to})),
  ]);
}

function chooseSeatCommand(driver: TableDriver, random, requestId: string): TableCommand {
  const userId = random.pickItem(SIMULATED_USER_IDS);
  const arrival = {
    player: {userId, name: userId, photoUrl: null},
    sessionId: requestId,
    seatIndex: random.nextIndex(driver.seats.length),
  };
  const isEnabled = random.pickItem([true, false]);
  const amount = 200 + random.nextIndex(801);
  const sit =
    driver.state.table.settings.mode === 'cash'
      ? {type: 'sit', ...arrival, buyIn: amount, requestId, postsBigBlind: isEnabled}
      : {
          type: 'seatEntrant',
          ...arrival,
          stack: random.pickItem([1, 4, 12, amount]),
          isSittingOut: false,
        };
  const preAction = random.pickItem([null, ...listPreActions(driver.getView(userId))]);
  return random.pickItem([
    ...Array(10).fill(sit),
    ...Array(3).fill({
      type: 'setPreAction',
      userId,
      handNumber: driver.hand?.number ?? 0,
      street: driver.hand?.street,
      preAction,
    }),
    ...Array(3).fill({type: 'rebuy', userId, amount, requestId}),
    ...Array(3).fill({type: 'sitIn', userId}),
    {type: 'addChips', userId, amount: amount - 199, requestId},
    {type: 'setSitOutNextHand', userId, isEnabled},
    {type: 'setPostBigBlind', userId, isEnabled},
    {type: 'leave', userId},
    {type: 'removePlayer', userId},
    {type: 'resumeAfterOutage'},
  ]);
}

function playRandomStep(driver: TableDriver, random, stepIndex: number): Transition[] {
  if (getNextDeadline(driver.state) === null || random.nextIndex(2) === 0) {
    try {
      return [driver.apply(chooseSeatCommand(driver, random, `request-${stepIndex}`))];
    } catch (error) {
      if (error instanceof RuleError) {
        return [];
      }
      throw error;
    }
  }
  if (driver.hand?.turn && random.nextIndex(10) > 0) {
    return [
      driver.apply({
        type: 'act',
        ...driver.turnReference,
        action: chooseRandomAction(driver.legalActions, random),
      }),
    ];
  }
  driver.deck = createShuffledDeck(random.nextIndex);
  return [driver.advanceToDeadline()];
}

/** Plays random commands at a random table, then closes it and lets its deadlines run out. */
export function simulateTable(seed: number): Transition[] {
  const random = createSeededRandom(seed);
  const game = random.pickItem(POKER_GAMES);
  const driver = new TableDriver({
    game,
    mode: random.pickItem(['cash', 'cash', 'tournament']),
    ante: random.pickItem([0, 3]),
    maxSeats: 2 + random.nextIndex(GAME_RULES[game].maxSeats - 1),
  });

  const transitions = Array.from({length: COMMAND_COUNT}, (_value, index) =>
    playRandomStep(driver, random, index),
  ).flat();
  transitions.push(driver.apply({type: 'close'}));
  for (let tickCount = 0; driver.hand && tickCount < COMMAND_COUNT; tickCount += 1) {
    transitions.push(driver.advanceToDeadline());
  }
  return transitions;
}
