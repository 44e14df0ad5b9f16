import {expect, test} from 'vitest';
import {stackDeck} from '../../../../test/support/stackedDeck';
import {TableDriver} from '../../../../test/support/TableDriver';

function dealHand(stacks, holeCards, board = '2c 7d 9h Js 3s') {
  return TableDriver.deal(stacks, {mode: 'tournament'}, stackDeck({holeCards, board}));
}

const listShownSeats = driver => driver.listEvents('cardsShown').map(event => event.seatIndex);

test('without a river bet, the first seat left of the button shows first', () => {
  const driver = dealHand([500, 500, 500], ['Ah Ad', 'Kh Kd', 'Qh Qd']);
  driver.playToResult();

  expect(listShownSeats(driver)).toEqual([1, 0]);
  expect(driver.seats[2]).toMatchObject({handStatus: 'mucked', shownCards: null});
});

test('the last river aggressor shows first', () => {
  const driver = dealHand([500, 500], ['Kh Kd', 'Ah Ad']);
  driver.play('call', ...Array(6).fill('check'), 20, 'call');

  expect(listShownSeats(driver)).toEqual([0, 1]);
});

test('an uncontested winner shows nothing and gets the uncalled bet back', () => {
  const driver = dealHand([500, 500], ['Kh Kd', 'Ah Ad']);
  driver.play(100, 'fold');

  expect(listShownSeats(driver)).toEqual([]);
  expect(driver.hand.result.pots).toMatchObject([
    {amount: 20, winners: [{seatIndex: 0, hand: null}]},
  ]);
});

test('all-in hands turn up before the board comes street by street', () => {
  const driver = dealHand([500, 500], ['Ah Ad', 'Kh Kd']);
  driver.play(500, 'call');
  expect([listShownSeats(driver), driver.hand.board]).toEqual([[0, 1], []]);

  for (const boardSize of [3, 4, 5]) {
    driver.advanceToDeadline();
    expect([driver.hand.board.length, driver.hand.result]).toEqual([boardSize, null]);
  }
});

test('an all-in hand stays hidden while others can still bet', () => {
  const driver = dealHand([100, 500, 500], ['Ah Ad', 'Kh Kd', 'Qh Qd']);
  driver.play(100, 'call', 'call');

  expect([driver.hand.street, listShownSeats(driver)]).toEqual(['flop', []]);
});

test('each pot has its own winner and best five', () => {
  const driver = dealHand([100, 300, 500], ['Ah Ad', 'Kh Kd', 'Qh Qd']);
  driver.play(100, 300, 'call');
  driver.playToResult();

  expect(driver.hand.result.pots).toMatchObject([
    {amount: 300, winners: [{seatIndex: 0, hand: {bestFive: ['7d', '9h', 'Js', 'Ah', 'Ad']}}]},
    {amount: 400, winners: [{seatIndex: 1, hand: {bestFive: ['7d', '9h', 'Js', 'Kh', 'Kd']}}]},
  ]);
});

test('the side pot is presented before the main pot', () => {
  const driver = dealHand([100, 300, 500], ['Ah Ad', 'Kh Kd', 'Qh Qd']);
  driver.play(100, 300, 'call');
  driver.playToResult();
  expect(driver.hand.result.presentedPotIndex).toBe(1);

  driver.advanceToDeadline();

  expect(driver.hand.result.presentedPotIndex).toBe(0);
});

test("an odd chip goes to the first winner from the button's left", () => {
  const driver = dealHand([500, 500, 500], ['Ah Kd', '4h 5d', 'Ad Kh']);
  driver.play('call', 'fold');
  driver.playToResult();

  expect(driver.stacks).toEqual([502, 495, 503]);
});
