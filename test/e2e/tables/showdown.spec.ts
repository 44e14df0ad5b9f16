import {handRoutes} from '@feltside/contract';
import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {expectCardNames, getWinningCards} from '../support/tablePage';

test('a showdown lights exactly the stored best five', async ({server, openApp}) => {
  const {page, tableId, ana, ben} = await openHeadsUpHand({server, openApp});
  const {sessionId} = ana.player.views.get(tableId).me;

  await ana.player.play(tableId, 400);
  await ben.player.play(tableId, 'call');
  await server.advanceTableUntil(tableId, table => table.hand.result);

  const {items} = await ana.call(handRoutes.listBySession, {params: {sessionId}, query: {}});
  const {bestFive} = items[0].pots[0].winners[0].hand;
  expect(bestFive.toSorted()).toEqual(['7d', '9h', 'Ad', 'Ah', 'Js']);
  await expectCardNames(getWinningCards(page), [
    'Seven of diamonds, winning card',
    'Nine of hearts, winning card',
    'Jack of spades, winning card',
    'Ace of hearts, winning card',
    'Ace of diamonds, winning card',
  ]);
});
