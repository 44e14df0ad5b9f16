import {expect, test} from 'vitest';
import {stackDeck} from '../../../../test/support/stackedDeck';
import {TableDriver} from '../../../../test/support/TableDriver';

const ACES_BEAT_KINGS = stackDeck({holeCards: ['Ah Ad', 'Kh Kd'], board: '2c 7d 9h Js 3s'});

function listWalletChanges(driver, kind) {
  return driver
    .listEffects('walletChanged')
    .filter(effect => effect.kind === kind)
    .map(effect => [effect.userId, effect.amount]);
}

/** p0 and p1 are all-in before the flop, and p1 is about to lose. */
function dealAllIn(settings = {}) {
  const driver = TableDriver.deal([400, 400], settings, ACES_BEAT_KINGS);
  driver.play(400, 'call');
  return driver;
}

test.for([199, 1001])('refuses a buy-in of %i at 5/10', buyIn => {
  expect(() => new TableDriver().sit(0, buyIn)).toThrow('buy_in_out_of_range');
});

test.for([
  ['seat_taken', 0, 'newcomer'],
  ['seat_taken', 8, 'newcomer'],
  ['already_seated', 2, 'p0'],
])('refuses with %s a request for seat %i by %s', ([code, seatIndex, userId]) => {
  expect(() => TableDriver.deal([500, 500]).sit(seatIndex, 500, {userId})).toThrow(code);
});

test('leaving mid-hand folds in turn and then cashes out', () => {
  const driver = TableDriver.deal([500, 500, 500]);
  driver.apply({type: 'leave', userId: 'p1'});
  expect(driver.seats[1].handStatus).toBe('playing');

  driver.play('call');

  expect([driver.seats[1], listWalletChanges(driver, 'cashout')]).toEqual([null, [['p1', 495]]]);
});

test('an all-in hand stays live after leaving', () => {
  const driver = dealAllIn();
  driver.apply({type: 'leave', userId: 'p0'});
  driver.foldToNextHand();

  expect(listWalletChanges(driver, 'cashout')).toEqual([['p0', 800]]);
});

test("a newcomer to a seat vacated mid-hand does not see its last occupant's cards", () => {
  const driver = TableDriver.deal([500, 500, 500]);
  driver.apply({type: 'leave', userId: 'p0'});
  driver.sit(0, 500, {userId: 'newcomer'});

  expect(driver.getView('newcomer').me.cards).toEqual([]);
});

test('a player still sees their own cards after folding', () => {
  const driver = TableDriver.deal([500, 500], {}, ACES_BEAT_KINGS);
  driver.play('fold');

  expect(driver.getView('p0').me.cards).toEqual(['Ah', 'Ad']);
});

test('an empty stack opens a two-minute rebuy window', () => {
  const driver = dealAllIn();
  driver.foldToNextHand();

  expect(driver.seats[1]).toMatchObject({state: 'rebuy_window', deadline: driver.now + 120_000});
});

test('an expired rebuy window frees the seat without a cash-out', () => {
  const driver = dealAllIn();
  driver.foldToNextHand();
  driver.advanceToDeadline();

  expect([driver.seats[1], listWalletChanges(driver, 'cashout')]).toEqual([null, []]);
});

test('a rebuy window starts again after an outage', () => {
  const driver = dealAllIn();
  driver.foldToNextHand();
  driver.now += 600_000;
  driver.apply({type: 'resumeAfterOutage'});

  expect(driver.seats[1].deadline).toBe(driver.now + 120_000);
});

test('a top-up is capped at 100 big blinds when the hand is over', () => {
  const driver = dealAllIn();
  driver.apply({type: 'addChips', userId: 'p0', amount: 600, requestId: 'top-up'});
  driver.foldToNextHand();

  expect([driver.seats[0].stack, listWalletChanges(driver, 'rebuy')]).toEqual([
    1000,
    [['p0', 200]],
  ]);
});

test('a top-up below the minimum buy-in does not replace a rebuy', () => {
  const driver = dealAllIn();
  driver.apply({type: 'addChips', userId: 'p1', amount: 199, requestId: 'top-up'});
  driver.foldToNextHand();

  expect(driver.seats[1]).toMatchObject({state: 'rebuy_window', stack: 0});
});

test('a tournament reports a busted player with the starting stack', () => {
  const driver = dealAllIn({mode: 'tournament'});
  driver.foldToNextHand();

  expect(driver.listEffects('tournamentHandSettled')).toMatchObject([
    {eliminations: [{userId: 'p1', startingStack: 400}]},
  ]);
});

test('a tournament stack never reaches a wallet', () => {
  const driver = dealAllIn({mode: 'tournament'});
  driver.apply({type: 'removePlayer', userId: 'p0'});
  driver.apply({type: 'close'});
  driver.foldToNextHand();

  expect([driver.stacks, driver.listEffects('walletChanged')]).toEqual([[], []]);
});

test('an absent tournament player pays the blind and folds at once', () => {
  const driver = new TableDriver({mode: 'tournament'});
  driver.sit(0, 500);
  driver.sit(1, 500);
  driver.apply({type: 'leave', userId: 'p0'});
  driver.advanceToDeadline();

  expect(driver.stacks).toEqual([495, 505]);
});

test('new tournament stakes apply from the next hand', () => {
  const driver = TableDriver.deal([500, 500], {mode: 'tournament'});
  driver.apply({type: 'setStakes', stakes: {smallBlind: 10, bigBlind: 20, ante: 2}});
  expect(driver.state.table.settings.bigBlind).toBe(10);

  driver.foldToNextHand();
  driver.advanceToDeadline();

  expect(driver.hand.totalPot).toBe(34);
});
