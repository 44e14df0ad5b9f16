import {TableDriver} from '../../../../test/support/TableDriver';
import {listChipMoves} from './listChipMoves';

function listMovesAfterRaise(type) {
  const driver = TableDriver.deal([400, 400]);
  driver.play(30);
  const previousView = driver.getView('p0');
  const {events} = driver.apply({type: 'act', ...driver.turnReference, action: {type}});
  return listChipMoves(previousView, driver.getView('p0'), events);
}

test('the call that ends a street slides into the pot with the bet', () => {
  expect(listMovesAfterRaise('call')).toEqual([
    {direction: 'toPot', seatIndex: 0, amount: 30},
    {direction: 'toPot', seatIndex: 1, amount: 30},
  ]);
});

test('the pot slides to its winner without the uncalled part of a bet', () => {
  expect(listMovesAfterRaise('fold')).toEqual([
    {direction: 'toPot', seatIndex: 0, amount: 10},
    {direction: 'toPot', seatIndex: 1, amount: 10},
    {direction: 'toSeat', seatIndex: 0, amount: 20},
  ]);
});
