import {startHeadsUpHand} from '../../support/tableScenarios';
import {dragWithTouch, getBubbleCenter} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {expectCardNames} from '../support/tablePage';

/** Ana wins 50 at a showdown, then 5 when Ben folds his small blind. A third hand is dealt. */
async function playTwoHands(server) {
  const hand = await startHeadsUpHand(server);
  const {tableId, ana, ben} = hand;
  await ana.player.play(tableId, 30);
  await ben.player.play(tableId, 'call');
  await ben.player.play(tableId, 20);
  await ana.player.play(tableId, 'call');
  for (const {player} of [ben, ana, ben, ana]) {
    await player.play(tableId, 'check');
  }
  await server.advanceTableUntil(tableId, table => table.hand?.number === 2);
  await ben.player.play(tableId, 'fold');
  await server.advanceTableUntil(tableId, table => table.hand?.number === 3);
  return hand;
}

async function openDrawer({server, openApp}) {
  const hand = await playTwoHands(server);
  const page = await openApp({user: hand.ana, path: `/tables/${hand.tableId}`});
  await page.getByRole('button', {name: 'Hand history'}).click();
  const drawer = page.getByRole('dialog', {name: 'Hand history'});
  await expect(drawer.getByText('Hand 2 of 2')).toBeVisible();
  return {...hand, drawer};
}

test('a page of the drawer shows the cards, actions, pot and result of one hand', async ({
  server,
  openApp,
}) => {
  const {drawer} = await openDrawer({server, openApp});

  await drawer.getByRole('button', {name: 'Previous hand'}).click();

  const getCards = name => drawer.getByRole('group', {name}).getByRole('img');
  await expect(drawer.getByTestId('hand-result')).toContainText('+50');
  await expectCardNames(getCards('Your cards'), ['Ace of hearts', 'Ace of diamonds']);
  await expectCardNames(getCards('Best five cards'), [
    'Ace of hearts',
    'Ace of diamonds',
    'Jack of spades',
    'Nine of hearts',
    'Seven of diamonds',
  ]);
  await expect(drawer.getByRole('region', {name: 'Main pot'})).toContainText('100YouPair of aces');
  await expect(
    drawer.getByRole('region', {name: 'Flop', exact: true}).getByRole('listitem'),
  ).toHaveText(['BenBet 20', 'YouCall 20']);
});

test('a swipe to the right turns to the previous hand', async ({server, openApp}) => {
  const {drawer} = await openDrawer({server, openApp});
  const cards = drawer.getByRole('group', {name: 'Your cards'});
  const {x, y} = await getBubbleCenter(cards);

  await dragWithTouch(cards, {x: x + 160, y});

  await expect(drawer.getByText('Hand 1 of 2')).toBeVisible();
});

test("a hand that ends updates the session's net without turning the page", async ({
  server,
  openApp,
}) => {
  const {drawer, tableId, ana} = await openDrawer({server, openApp});
  await expect(drawer.getByTestId('session-summary')).toContainText('+55');

  await ana.player.play(tableId, 'fold');

  await expect(drawer.getByTestId('session-summary')).toContainText('+50');
  await expect(drawer.getByText('Hand 2 of 3')).toBeVisible();
});

test("a session's hands stay readable from the wallet's buy-in entry", async ({
  server,
  openApp,
}) => {
  const {club, tableId, ana} = await playTwoHands(server);
  await ana.player.leave(tableId);
  const page = await openApp({user: ana, path: `/wallets/${club.id}`});

  await page.getByRole('button', {name: /Buy-in/}).click();

  await expect(page.getByTestId('session-summary')).toContainText('3 hands · Main Game+50');
  await expect(page.getByTestId('hand-result')).toContainText('−5');
});
