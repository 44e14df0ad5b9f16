import {handRoutes, PAGE_SIZE} from '@feltside/contract';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';

test('a session that has ended is paged newest first', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);
  const params = {sessionId: ana.player.views.get(tableId).me.sessionId};
  for (let handNumber = 1; handNumber <= PAGE_SIZE + 1; handNumber += 1) {
    await server.advanceTableUntil(tableId, table => table.hand.number === handNumber);
    await (handNumber % 2 === 1 ? ana : ben).player.play(tableId, 'fold');
  }
  await ana.player.leave(tableId);

  const firstPage = await ana.call(handRoutes.listBySession, {params});
  const secondPage = await ana.call(handRoutes.listBySession, {
    params,
    query: {cursor: firstPage.nextCursor},
  });

  expect(firstPage.items[0].number).toBe(PAGE_SIZE + 1);
  expect(secondPage).toMatchObject({
    items: [{number: 1}],
    nextCursor: null,
    session: {handCount: PAGE_SIZE + 1, net: -5},
  });
});
