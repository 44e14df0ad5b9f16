import {expect, test} from 'vitest';
import {TableDriver} from '../../../../test/support/TableDriver';

// A tournament table accepts stacks below the minimum buy-in.
const dealHand = (stacks, settings = {}) =>
  TableDriver.deal(stacks, {mode: 'tournament', ...settings});

test('heads-up, the button acts first before the flop and last after it', () => {
  const driver = dealHand([500, 500]);
  driver.play('call', 'check', 'check');

  expect(driver.listEvents('turnStarted').map(event => event.turn.seatIndex)).toEqual([0, 1, 1, 0]);
});

test('antes go into the pot without counting towards a bet', () => {
  const driver = dealHand([500, 500, 500], {ante: 2});

  expect([driver.hand.totalPot, driver.legalActions.callAmount]).toEqual([21, 10]);
});

test('a short big blind costs a full one to call', () => {
  expect(dealHand([500, 500, 3]).legalActions).toMatchObject({callAmount: 10, raise: {minTo: 20}});
});

test('the minimum raise repeats the last full raise', () => {
  const driver = dealHand([500, 500, 500]);
  driver.play(35);

  expect(driver.legalActions.raise.minTo).toBe(60);
});

test('the whole stack is a legal raise below the minimum', () => {
  expect(dealHand([15, 500, 500]).legalActions.raise).toMatchObject({minTo: 15, maxTo: 15});
});

test('a short all-in does not reopen betting', () => {
  const driver = dealHand([500, 15, 500]);
  driver.play('call', 15, 'call');

  expect(driver.legalActions).toMatchObject({callAmount: 5, raise: null});
});

test('short all-ins that add up to a full raise reopen betting', () => {
  const driver = dealHand([15, 20, 500, 500]);
  driver.play('call', 15, 20, 'call');

  expect(driver.legalActions.raise.minTo).toBe(30);
});

test('nobody may raise when every opponent is all-in', () => {
  const driver = dealHand([100, 500]);
  driver.play(100);

  expect(driver.legalActions.raise).toBeNull();
});

test('a small blind that covers an all-in big blind gets no turn', () => {
  expect(dealHand([500, 3]).listEvents('turnStarted')).toEqual([]);
});

test('the pot limit counts a short blind as full before the flop', () => {
  expect(dealHand([500, 500, 3], {game: 'omaha4'}).legalActions.raise.maxTo).toBe(35);
});

test.for(['check', 19, 36])('refuses %s first in at pot-limit 5/10', move => {
  const driver = dealHand([500, 500, 500], {game: 'omaha4'});

  expect(() => driver.play(move)).toThrow('illegal_action');
});
