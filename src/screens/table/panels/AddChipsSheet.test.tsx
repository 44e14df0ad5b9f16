import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, renderTable, switchTable} from '../../../../test/support/app/renderTable';
import {TableDriver} from '../../../../test/support/TableDriver';
import {TAP_GUARD_MS} from '../../../hooks/useTapGuard';

jest.useFakeTimers();

const WALLET = {club: {id: 'club', name: 'River Room'}, balance: 5000, latestChipRequest: null};

const getButton = name => screen.getByRole('button', {name});

/** Sends a purchase, then switches to another table and back. No request is answered meanwhile. */
async function startUnansweredPurchase() {
  const {server} = await renderTable(TableDriver.deal([400, 400]), {
    userId: 'p1',
    otherDrivers: {side: TableDriver.deal([400, 400])},
    replies: {'GET /api/wallets': [WALLET]},
  });
  const replyCallbacks = [];
  server.handleIntent.mockImplementation(
    () => new Promise(resolve => replyCallbacks.push(resolve)),
  );
  fireEvent.press(getButton('Add chips'));
  await screen.findByRole('button', {name: 'Add to my stack'});
  await advanceTime(TAP_GUARD_MS);
  await act(async () => fireEvent.press(getButton('Add to my stack')));
  await switchTable('side');
  await switchTable('main');
  await advanceTime(TAP_GUARD_MS);
  return {sendReply: error => act(async () => replyCallbacks.shift()({error}))};
}

test('a second purchase cannot start while the first is unanswered', async () => {
  await startUnansweredPurchase();

  expect(getButton('Add chips')).toBeDisabled();
});

test('a refusal that arrives after the sheet has closed says why', async () => {
  const {sendReply} = await startUnansweredPurchase();

  await sendReply('table_closed');

  expect(screen.getByText('This table has closed.')).toBeOnTheScreen();
});

test('another purchase can start after a refusal', async () => {
  const {sendReply} = await startUnansweredPurchase();

  await sendReply('insufficient_chips');

  expect(getButton('Add chips')).toBeEnabled();
});

describe('after an unknown outcome', () => {
  beforeEach(async () => {
    const {sendReply} = await startUnansweredPurchase();
    for (let attempt = 0; attempt < 3; attempt += 1) {
      await sendReply('internal_error');
    }
    await advanceTime(TAP_GUARD_MS);
  });

  test('a second purchase waits for a snapshot', () => {
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(getButton('Add chips')).toBeDisabled();
  });

  test('the player is told to check the table, not to try again', () => {
    expect(screen.getByText(/^Your chips may already be added/)).toBeOnTheScreen();
  });
});
