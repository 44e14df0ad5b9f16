import {expect} from 'vitest';
import {test} from '../../support/serverTest';
import {parseCards} from '../../support/stackedDeck';
import {connectMember} from '../../support/tableScenarios';
import {createAccessScenario} from './accessScenario';
import {ROUTE_CASES} from './accessTable';

const BOARD = '2c 7d 9h Js 3s';
const FOLDED_CARDS = '8c 4d';
const WINNING_CARDS = 'Ah Ad';
const MUCKED_CARDS = 'Kh Kd';

/** Plays a hand with a fold, a shown winner and a muck. Returns every card that the caller receives. */
async function recordCards(server, callerName) {
  const scenario = await createAccessScenario(server, {isPrivate: false});
  const {clubId, tableId} = scenario.params;
  const {owner, [callerName]: caller} = scenario.callers;
  const recorder = await server.connectPlayer(caller);
  const traffic = recorder.recordMessages();

  async function requestEverything() {
    await recorder.watch(tableId);
    await recorder.socket.emitWithAck('table:sync');
    for (const {route, createInput} of ROUTE_CASES.filter(
      testCase => testCase.route.method === 'GET',
    )) {
      traffic.push(await caller.call(route, createInput(scenario)).catch(error => error.message));
    }
  }

  const winner = await connectMember(server, {id: clubId});
  const loser = await connectMember(server, {id: clubId});
  server.queueDeal(tableId, {holeCards: [FOLDED_CARDS, WINNING_CARDS, MUCKED_CARDS], board: BOARD});
  await recorder.watch(tableId);
  await winner.player.sit(tableId, 400);
  await loser.player.sit(tableId, 400);
  await server.advanceTableUntil(tableId, table => table.hand);
  await requestEverything();

  winner.player.startAutoPlay();
  loser.player.startAutoPlay();
  await owner.player.play(tableId, 'fold');
  await recorder.waitForView(tableId, view => view.hand.result);
  await requestEverything();

  return new Set(JSON.stringify(traffic).match(/(?<=")[2-9TJQKA][cdhs](?=")/g));
}

test('a player receives the board, the shown hand and their own cards only', async ({server}) => {
  const expectedCards = parseCards(`${BOARD} ${WINNING_CARDS} ${FOLDED_CARDS}`);
  expect(await recordCards(server, 'owner')).toEqual(new Set(expectedCards));
});

test.for(['member', 'manager'])(
  'a watching %s receives the board and the shown hand only',
  async (callerName, {server}) => {
    const expectedCards = parseCards(`${BOARD} ${WINNING_CARDS}`);
    expect(await recordCards(server, callerName)).toEqual(new Set(expectedCards));
  },
);
