import {expect, test} from 'vitest';
import {TableDriver} from '../../../../test/support/TableDriver';

const dealThreeHanded = () => TableDriver.deal([500, 500, 500]);
const listActions = driver =>
  driver.listEvents('playerActed').map(event => `p${event.seatIndex} ${event.action}`);

test('a timeout folds to a bet', () => {
  const driver = dealThreeHanded();
  driver.advanceToDeadline();

  expect(listActions(driver)).toEqual(['p0 fold']);
});

test('a timeout checks when it can', () => {
  const driver = TableDriver.deal([500, 500]);
  driver.play('call');
  driver.advanceToDeadline();

  expect(listActions(driver)).toEqual(['p0 call', 'p1 check']);
});

test('a tick before the deadline changes nothing', () => {
  const driver = dealThreeHanded();
  driver.now += 19_999;

  const {state, previousState} = driver.apply({type: 'tick'});

  expect(state).toBe(previousState);
});

test('two consecutive timeouts sit the player out', () => {
  const driver = TableDriver.deal([500, 500]);
  driver.play('call');
  driver.advanceToDeadline();
  driver.advanceToDeadline();

  expect(driver.seats[1].state).toBe('sitting_out');
});

test('an action resets the timeout count', () => {
  const driver = TableDriver.deal([500, 500]);
  driver.play('call');
  driver.advanceToDeadline();
  driver.play('check', 'check');
  driver.advanceToDeadline();

  expect(driver.seats[1].state).toBe('active');
});

test('extra time adds 30 seconds, once', () => {
  const driver = dealThreeHanded();
  const command = {type: 'requestExtraTime', ...driver.turnReference};
  driver.apply(command);

  expect(() => driver.apply(command)).toThrow('extra_time_unavailable');
  expect(driver.hand.turn).toMatchObject({deadline: driver.now + 50_000, durationMs: 50_000});
});

test('extra time returns ten hands later', () => {
  const driver = dealThreeHanded();
  driver.apply({type: 'requestExtraTime', ...driver.turnReference});

  while (!driver.getView('p0').me.isExtraTimeAvailable && driver.hand.number < 20) {
    driver.foldToNextHand();
  }

  expect(driver.hand.number).toBe(11);
});

test('a call chosen ahead fires without a turn', () => {
  const driver = dealThreeHanded();
  driver.setPreAction('p1', {type: 'call', amount: 5});
  driver.play('call');

  expect(listActions(driver)).toEqual(['p0 call', 'p1 call']);
});

test.for([
  ['p1', {type: 'call', amount: 5}],
  ['p2', {type: 'check'}],
])("a raise clears %s's choice %j", ([userId, preAction]) => {
  const driver = dealThreeHanded();
  driver.setPreAction(userId, preAction);
  driver.play(30);

  expect([driver.getView(userId).me.preAction, listActions(driver)]).toEqual([null, ['p0 raise']]);
});

test('check/fold folds to a bet', () => {
  const driver = dealThreeHanded();
  driver.setPreAction('p2', {type: 'check_fold'});
  driver.play(30, 'call');

  expect(listActions(driver).at(-1)).toBe('p2 fold');
});

test('a new street clears a choice', () => {
  const driver = dealThreeHanded();
  driver.play('call');
  driver.setPreAction('p0', {type: 'check_fold'});
  driver.play('call', 'check');

  expect(driver.getView('p0').me.preAction).toBeNull();
});

test('a choice that arrives after a raise is refused', () => {
  const driver = dealThreeHanded();
  driver.play(30);

  expect(() => driver.setPreAction('p1', {type: 'call', amount: 5})).toThrow('price_changed');
});

test('a choice that arrives on the turn at the same price fires at once', () => {
  const driver = dealThreeHanded();
  driver.play('call');
  driver.setPreAction('p1', {type: 'call', amount: 5});

  expect(listActions(driver)).toEqual(['p0 call', 'p1 call']);
});

test("a choice leaves other players' views unchanged", () => {
  const driver = dealThreeHanded();
  const viewBefore = driver.getView('p0');
  driver.setPreAction('p1', {type: 'check_fold'});

  expect(driver.getView('p0')).toEqual(viewBefore);
});
