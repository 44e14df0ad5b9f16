import {getCardFace} from '../../../src/utils/cardFace';
import {computeMiniHandLayout} from '../../../src/utils/miniHandLayout';
import {startTables, THREE_TABLES, TWO_TABLES} from '../../support/multiTableScenario';
import {startHeadsUpHand} from '../../support/tableScenarios';
import {getBubble, getBubbles} from '../support/bubbles';
import {expect, test} from '../support/fixtures';

test('a bubble shows the table, the stack and all six Omaha cards', async ({server, openApp}) => {
  const deal = {holeCards: ['2c 3c 4c 5c 6c 7c', 'Ah Kd Qs Jc Th 9d']};
  const {ana} = await startTables(server, [{name: 'Six Card', game: 'omaha6', deal}]);
  const page = await openApp({user: ana, path: '/wallets'});
  const bubble = getBubble(page, 'Six Card');

  await expect(bubble).toHaveAccessibleName(
    'Six Card, Waiting, stack 390, Ace of hearts, King of diamonds, Queen of spades, Jack of clubs, Ten of hearts, Nine of diamonds',
  );
  const ranks = bubble.locator('path[stroke-linejoin]').filter({visible: true});
  await expect(ranks).toHaveCount(6);
  const {origins} = computeMiniHandLayout(6);
  for (const [index, card] of ['Ah', 'Kd', 'Qs', 'Jc', 'Th', '9d'].entries()) {
    const {rankPath, suitPath} = getCardFace(card, 'mini', origins[index]);
    await expect(bubble.locator(`[d="${rankPath}"] + [d="${suitPath}"]`)).toBeVisible();
  }
  await expect(bubble.getByText('Six Card')).toBeVisible();
  await expect(bubble.getByText('390')).toBeVisible();
});

test('a bubble follows a lost all-in from the turn to the rebuy countdown', async ({
  server,
  openApp,
}) => {
  const {ana, ben, tableId} = await startHeadsUpHand(server);
  const page = await openApp({user: ben, path: '/wallets'});
  const bubble = getBubble(page, 'Main Game');
  await expect(bubble).toContainText('Waiting');

  await ana.player.play(tableId, 400);
  await expect(bubble).toContainText(/Turn · \d+/);
  await ben.player.play(tableId, 'call');
  await expect(bubble).toContainText('All-in');
  await server.advanceTableUntil(tableId, table => table.seats[1].state === 'rebuy_window');
  await expect(bubble).toContainText(/Rebuy [12]:\d\d/);
  await server.advanceTableUntil(tableId, table => !table.seats[1]);
  await expect(getBubbles(page)).toHaveCount(0);
});

test('the turn that ends first is marked as the most urgent', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, THREE_TABLES);
  await ben.player.play(tableIds[2], 30);
  await server.advanceClock(3000);
  await ben.player.play(tableIds[1], 30);
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`});
  const mostUrgentBubble = page.getByRole('button', {name: /most urgent$/});
  await expect(mostUrgentBubble).toContainText('Five Card');

  await ana.player.play(tableIds[2], 'fold');

  await expect(mostUrgentBubble).toContainText('Omaha Night');
});

test('under reduced motion a turn has a still halo', async ({server, openApp}) => {
  const {ana, ben, tableIds} = await startTables(server, TWO_TABLES);
  await ben.player.play(tableIds[1], 'call');
  const page = await openApp({user: ana, path: `/tables/${tableIds[0]}`, reducedMotion: 'reduce'});

  await expect(page.getByTestId('turn-pulse')).toBeVisible();
  await expect(page.getByTestId('turn-pulse')).toHaveCSS('animation-play-state', 'paused');
});
