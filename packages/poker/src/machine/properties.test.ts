import assert from 'node:assert/strict';
import fc from 'fast-check';
import {test} from 'vitest';
import {SIMULATED_USER_IDS, simulateTable} from '../../../../test/support/simulateTable';
import {applyUpdate} from '../view/applyUpdate';
import {hasLiveHand, listSeats, listSeatsAfter} from '../view/seats';
import {getNextDeadline} from './state';
import {getUpdate, getView} from './visibility';

const VIEWER_IDS = [null, ...SIMULATED_USER_IDS.slice(0, 3)];

const sumValues = values => values.reduce((total, value) => total + value, 0);
const listCards = value => JSON.stringify(value).match(/(?<=")[2-9TJQKA][cdhs](?=")/g) ?? [];

// Every property runs on the same seeds, so each table is simulated once.
const transitionsBySeed = new Map();

function getTransitions(seed) {
  transitionsBySeed.set(seed, transitionsBySeed.get(seed) ?? simulateTable(seed));
  return transitionsBySeed.get(seed);
}

function checkSimulations(checkTransitions) {
  fc.assert(
    fc.property(fc.integer(), seed => checkTransitions(getTransitions(seed))),
    {seed: 1, numRuns: 60, endOnFailure: true},
  );
}

test('the chips on the table equal the chips taken from wallets and entrants', () => {
  checkSimulations(transitions => {
    let expectedChips = 0;
    for (const {state, events, effects} of transitions) {
      const {settings, hand} = state.table;
      for (const change of [...events, ...effects]) {
        if (change.type === 'walletChanged') {
          expectedChips += change.kind === 'cashout' ? -change.amount : change.amount;
        } else if (settings.mode === 'tournament' && change.type === 'seatTaken') {
          expectedChips += change.stack;
        } else if (settings.mode === 'tournament' && change.type === 'sessionEnded') {
          expectedChips -= change.stack;
        }
      }
      const stacks = listSeats(state.table).map(seat => seat.stack);
      assert.ok(stacks.every(stack => Number.isInteger(stack) && stack >= 0));
      assert.equal(sumValues(stacks) + (hand && !hand.result ? hand.totalPot : 0), expectedChips);
    }
  });
});

test("each stored hand's results add up to zero", () => {
  checkSimulations(transitions => {
    const effects = transitions.flatMap(transition => transition.effects);
    for (const {record} of effects.filter(effect => effect.type === 'handFinished')) {
      assert.equal(sumValues(record.players.map(player => player.net)), 0);
    }
  });
});

test('every hand ends, even if nobody acts', () => {
  checkSimulations(transitions => {
    assert.ok(transitions.every(({state}) => !state.table.hand || getNextDeadline(state) !== null));
    assert.equal(transitions.at(-1).state.table.status, 'closed');
  });
});

/** Cards may be public only once betting is over, and only those of live or winning hands. */
function listHiddenCards({table, deal}, viewerId) {
  if (!deal) {
    return [];
  }
  const {turn, result, board} = table.hand;
  const winners = result?.pots.flatMap(pot => pot.winners) ?? [];
  const isShowdown = !turn && winners.every(winner => winner.hand !== null);
  const shownPlayers = isShowdown ? [...listSeats(table).filter(hasLiveHand), ...winners] : [];
  const visibleUserIds = [viewerId, ...shownPlayers.map(player => player.userId)];
  const hiddenPlayers = deal.players.filter(player => !visibleUserIds.includes(player.userId));
  return [...hiddenPlayers.flatMap(player => player.cards), ...deal.board.slice(board.length)];
}

test("no view or update holds another player's hidden cards, or undealt cards", () => {
  checkSimulations(transitions => {
    for (const transition of transitions) {
      for (const viewerId of VIEWER_IDS) {
        const hiddenCards = listHiddenCards(transition.state, viewerId);
        const sentCards = listCards([
          getView(transition.state, viewerId),
          getUpdate(transition, viewerId),
        ]);
        assert.deepEqual(
          sentCards.filter(card => hiddenCards.includes(card)),
          [],
        );
      }
    }
  });
});

test('a snapshot with its updates applied equals the next snapshot', () => {
  checkSimulations(transitions => {
    for (const viewerId of VIEWER_IDS) {
      let view = getView(transitions[0].previousState, viewerId);
      for (const transition of transitions) {
        view = applyUpdate(view, JSON.parse(JSON.stringify(getUpdate(transition, viewerId))));
        assert.equal(JSON.stringify(view), JSON.stringify(getView(transition.state, viewerId)));
      }
    }
  });
});

test('the big blind always moves to the next player dealt in', () => {
  checkSimulations(transitions => {
    let lastBigBlindIndex = null;
    for (const {previousState, events} of transitions) {
      const start = events.find(event => event.type === 'handStarted');
      if (!start) {
        continue;
      }
      const {seatIndex} = events.find(event => event.betType === 'big_blind');
      if (lastBigBlindIndex !== null) {
        const nextSeat = listSeatsAfter(previousState.table, lastBigBlindIndex).find(seat =>
          start.seatIndexes.includes(seat.seatIndex),
        );
        assert.notEqual(seatIndex, lastBigBlindIndex);
        assert.equal(seatIndex, nextSeat.seatIndex);
      }
      lastBigBlindIndex = seatIndex;
    }
  });
});
