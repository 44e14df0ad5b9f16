import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../test/support/app/renderScreen';
import {ApiError} from '../services/apiError';
import {sendIntent} from '../services/tableSocket';
import {BuyInSheet} from './BuyInSheet';

jest.mock('../services/tableSocket');

const club = {id: 'club', name: 'River Room', logoUrl: null};
const table = {
  id: 'table',
  name: 'Main Game',
  club,
  game: 'holdem',
  smallBlind: 10,
  bigBlind: 20,
  ante: 0,
  seatsTaken: 3,
};

beforeEach(() => sendIntent.mockReset());

async function renderSheet({balance = 5000, seatIndex} = {}) {
  const onClose = jest.fn();
  renderScreen(() => <BuyInSheet visible table={table} seatIndex={seatIndex} onClose={onClose} />, {
    replies: {'GET /api/wallets': [{club, balance, latestChipRequest: null}]},
  });
  return {onClose, amountField: await screen.findByLabelText('Buy-in (400 to 2,000)')};
}

async function replaceText(field, text) {
  await userEvent.clear(field);
  await userEvent.type(field, text);
}

function pressBuyIn() {
  return userEvent.press(screen.getByRole('button', {name: /^Buy in/}));
}

test.each([
  [5000, '2,000'],
  [750, '750'],
])('with a balance of %i the default buy-in is %s', async (balance, expected) => {
  const {amountField} = await renderSheet({balance});
  expect(amountField).toHaveDisplayValue(expected);
});

test('a preset sets the amount in big blinds', async () => {
  const {amountField} = await renderSheet();
  await userEvent.press(screen.getByRole('radio', {name: '50 BB'}));
  expect(amountField).toHaveDisplayValue('1,000');
});

test('the typed amount, the seat and the choice to wait are sent', async () => {
  const {amountField} = await renderSheet({seatIndex: 4});
  await replaceText(amountField, '1 200');
  await userEvent.press(screen.getByRole('switch', {name: 'Play the next hand'}));

  await pressBuyIn();

  expect(sendIntent).toHaveBeenCalledWith({
    type: 'sit',
    tableId: 'table',
    seatIndex: 4,
    buyIn: 1200,
    postsBigBlind: false,
    requestId: expect.any(String),
  });
});

test.each([
  ['399', 'This amount is too small.'],
  ['2001', 'This amount is too large.'],
  ['500.5', 'Enter a whole number.'],
])('the amount %s is refused beside the field', async (text, message) => {
  const {amountField} = await renderSheet();
  await replaceText(amountField, text);

  await pressBuyIn();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(sendIntent).not.toHaveBeenCalled();
});

test('an amount above the balance offers Request chips', async () => {
  await renderSheet({balance: 750});
  await userEvent.press(screen.getByRole('radio', {name: '100 BB'}));
  expect(screen.getByRole('button', {name: 'Request chips'})).toBeOnTheScreen();
});

test('a refusal is explained in the open sheet', async () => {
  sendIntent.mockRejectedValue(new ApiError('table_full'));
  const {onClose} = await renderSheet();

  await pressBuyIn();

  expect(screen.getByText('This table is full.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
