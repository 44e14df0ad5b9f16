import {walletRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {test} from '../../../test/support/serverTest';
import {startHeadsUpHand} from '../../../test/support/tableScenarios';

async function fetchChipsOnTables(user) {
  const [wallet] = await user.call(walletRoutes.list);
  return wallet.chipsOnTables;
}

test('chips on tables include the bets of the hand in progress', async ({server}) => {
  const {tableId, ana} = await startHeadsUpHand(server);
  await ana.player.play(tableId, 100);
  expect(await fetchChipsOnTables(ana)).toBe(400);
});

test('an awarded pot is counted once', async ({server}) => {
  const {tableId, ana, ben} = await startHeadsUpHand(server);

  await ana.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => table.hand?.result);

  expect([await fetchChipsOnTables(ana), await fetchChipsOnTables(ben)]).toEqual([395, 405]);
});

test("the stacks at a club's tables add up", async ({server}) => {
  const {club, ana} = await startHeadsUpHand(server);
  const secondTable = await server.createTable(club);

  await ana.player.sit(secondTable.id, 250);

  expect(await fetchChipsOnTables(ana)).toBe(650);
});
