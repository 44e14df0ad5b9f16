import {stackDeck} from '../../test/support/stackedDeck';
import {TableDriver} from '../../test/support/TableDriver';
import {abbreviateTableName} from './seatStatusText';
import {summarizeSeat} from './seatSummary';

/** p0 has aces and acts first; p1 has kings. */
function dealHeadsUp() {
  const deck = stackDeck({holeCards: ['Ah Ad', 'Kh Kd'], board: '2c 7d 9h Js 3s'});
  return TableDriver.deal([400, 400], {}, deck);
}

function summarize(driver, userId, isStale = false) {
  return summarizeSeat({view: driver.getView(userId), isStale});
}

test('a turn has its deadline', () => {
  const driver = dealHeadsUp();
  expect(summarize(driver, 'p0')).toMatchObject({
    status: 'turn',
    stack: 395,
    deadline: driver.now + 20_000,
  });
});

test("another player's turn is waiting, without a deadline", () => {
  expect(summarize(dealHeadsUp(), 'p1')).toMatchObject({status: 'waiting', deadline: null});
});

test('a stale view hides the turn', () => {
  expect(summarize(dealHeadsUp(), 'p0', true)).toMatchObject({
    status: 'reconnecting',
    deadline: null,
  });
});

test('a fold stays a fold when the hand is over', () => {
  const driver = dealHeadsUp();
  driver.play('fold');
  expect(summarize(driver, 'p0').status).toBe('folded');
});

test('a showdown has a winner with winnings, and a loser', () => {
  const driver = dealHeadsUp();
  driver.playToResult();
  expect(summarize(driver, 'p0')).toMatchObject({status: 'won', winnings: 20});
  expect(summarize(driver, 'p1').status).toBe('lost');
});

test('a player out of chips has the rebuy deadline', () => {
  const driver = dealHeadsUp();
  driver.play(400);
  driver.playToResult();
  driver.advanceToDeadline();
  expect(summarize(driver, 'p1')).toMatchObject({status: 'rebuy', deadline: driver.now + 120_000});
});

test('a player who sits down mid-hand waits for the next hand', () => {
  const driver = dealHeadsUp();
  driver.sit(2, 400);
  expect(summarize(driver, 'p2').status).toBe('nextHand');
});

test('a player who sits out is away', () => {
  const driver = dealHeadsUp();
  driver.apply({type: 'setSitOutNextHand', userId: 'p0', isEnabled: true});
  driver.foldToNextHand();
  expect(summarize(driver, 'p0').status).toBe('away');
});

test('a watcher has no summary', () => {
  expect(summarize(dealHeadsUp(), null)).toBeNull();
});

test.each([
  ['Main Game', 'MG'],
  ['Heads-Up', 'HU'],
  ['Table #12', 'T12'],
  ['Omaha', 'Om'],
  ['𝔸ces high', '𝔸H'],
  ['#', '#'],
])('the table name %s is abbreviated to %s', (name, expected) => {
  expect(abbreviateTableName(name)).toBe(expected);
});
