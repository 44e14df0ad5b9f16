import {expect, test} from 'vitest';
import {TableDriver} from '../../../../test/support/TableDriver';

/** Plays to the next hand, and returns its positions by seat index. */
function dealNextHand(driver) {
  driver.events = [];
  driver.foldToNextHand();
  const listPosters = betType =>
    driver
      .listEvents('forcedBetPosted')
      .filter(event => event.betType === betType)
      .map(event => event.seatIndex);
  const [{buttonIndex, seatIndexes}] = driver.listEvents('handStarted');
  return {
    button: buttonIndex,
    small: listPosters('small_blind'),
    big: listPosters('big_blind'),
    dealt: seatIndexes,
  };
}

/** The first hand has the button on seat 0, and is folded to the big blind. */
function finishFirstHand(playerCount) {
  const driver = TableDriver.deal(Array(playerCount).fill(500));
  driver.play(...Array(playerCount - 1).fill('fold'));
  return driver;
}

test('the button and blinds move on by one player', () => {
  expect(dealNextHand(finishFirstHand(4))).toMatchObject({button: 1, small: [2], big: [3]});
});

test('the small blind and then the button are dead after the big blind leaves', () => {
  const driver = finishFirstHand(4);
  driver.apply({type: 'leave', userId: 'p2'});

  expect(dealNextHand(driver)).toMatchObject({button: 1, small: [], big: [3]});
  expect(dealNextHand(driver)).toMatchObject({button: 2, small: [3], big: [0]});
});

test.for([
  ['p0', {button: 2, small: [2], big: [1]}],
  ['p1', {button: 2, small: [2], big: [0]}],
  ['p2', {button: 1, small: [1], big: [0]}],
])('when %s leaves two players, nobody repeats the big blind', ([userId, expected]) => {
  const driver = finishFirstHand(3);
  driver.apply({type: 'leave', userId});

  expect(dealNextHand(driver)).toMatchObject(expected);
});

test('when two players become three, the big blind does not also get the button', () => {
  const driver = new TableDriver();
  driver.sit(0, 500);
  driver.sit(2, 500);
  driver.advanceToDeadline();
  driver.sit(1, 500, {postsBigBlind: true});

  expect(dealNextHand(driver)).toMatchObject({button: 1, small: [2], big: [0, 1]});
});

test('a newcomer who posts is dealt the next hand', () => {
  const driver = finishFirstHand(4);
  driver.sit(5, 500, {postsBigBlind: true});

  expect(dealNextHand(driver)).toMatchObject({big: [3, 5], dealt: [0, 1, 2, 3, 5]});
});

test('a newcomer who waits is dealt in on the big blind', () => {
  const driver = finishFirstHand(4);
  driver.sit(5, 500);

  expect(dealNextHand(driver).dealt).toEqual([0, 1, 2, 3]);
  expect(dealNextHand(driver).big).toEqual([5]);
});

test('a player who sat out through the big blind owes one', () => {
  const driver = finishFirstHand(5);
  driver.apply({type: 'setSitOutNextHand', userId: 'p3', isEnabled: true});
  dealNextHand(driver);
  driver.apply({type: 'sitIn', userId: 'p3'});
  expect(dealNextHand(driver).dealt).not.toContain(3);

  driver.apply({type: 'setPostBigBlind', userId: 'p3', isEnabled: true});

  expect(dealNextHand(driver).big).toEqual([1, 3]);
});

test('a player who returns before the big blind owes nothing', () => {
  const driver = finishFirstHand(5);
  driver.apply({type: 'setSitOutNextHand', userId: 'p0', isEnabled: true});
  dealNextHand(driver);
  driver.apply({type: 'sitIn', userId: 'p0'});

  expect(dealNextHand(driver)).toMatchObject({big: [4], dealt: [0, 1, 2, 3, 4]});
});
