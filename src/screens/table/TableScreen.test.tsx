import {act, screen, within} from '@testing-library/react-native';
import {renderTable, switchTable} from '../../../test/support/app/renderTable';
import {stackDeck} from '../../../test/support/stackedDeck';
import {TableDriver} from '../../../test/support/TableDriver';
import {applyLanguage} from '../../services/i18n';
import {updatePreferences} from '../../store/preferences';

jest.useFakeTimers();

beforeEach(async () => {
  updatePreferences({soundsEnabled: true});
  await applyLanguage('en');
});

/** The short stack's aces win the main pot of 600, and p1's kings the side pot of 400. */
function dealThreeWayAllIn() {
  const deck = stackDeck({holeCards: ['Ah Ad', 'Kh Kd', 'Qh Qd'], board: '2c 7d 9h Js 3s'});
  const driver = TableDriver.deal([200, 400, 400], {}, deck);
  driver.play(200, 400, 'call');
  return driver;
}

function listHighlightedRanks() {
  return screen
    .getAllByLabelText(/winning card$/)
    .map(card => card.props['aria-label'].split(' ')[0])
    .sort();
}

test("names the user's current hand", async () => {
  const deck = stackDeck({holeCards: ['Kh 9d', '2c 3c'], board: 'Ks 9h 4d'});
  const driver = TableDriver.deal([400, 400], {}, deck);
  await renderTable(driver);
  expect(screen.getByText('High card, king')).toBeOnTheScreen();

  act(() => driver.play('call', 'check'));

  expect(screen.getByText('Two pair, K and 9')).toBeOnTheScreen();
});

test('shows hole cards from the highest rank down', async () => {
  const deck = stackDeck({holeCards: ['8h Kd 3c 8s', '2c 2d 4h 5h'], board: 'Qs 9h 4d'});
  await renderTable(TableDriver.deal([400, 400], {game: 'omaha4'}, deck));

  const cards = within(screen.getByTestId('my-cards')).getAllByLabelText(/ of /);

  expect(cards.map(card => card.props['aria-label'].split(' ')[0])).toEqual([
    'King',
    'Eight',
    'Eight',
    'Three',
  ]);
});

test('names the side pots', async () => {
  await renderTable(dealThreeWayAllIn());

  expect(screen.getByText('Main: 600 Side 1: 400')).toBeOnTheScreen();
});

test('lights the five winning cards pot by pot', async () => {
  const driver = dealThreeWayAllIn();
  await renderTable(driver);

  act(() => driver.playToResult());
  expect(screen.getByText('p1 wins 400')).toBeOnTheScreen();
  expect(listHighlightedRanks()).toEqual(['Jack', 'King', 'King', 'Nine', 'Seven']);

  act(() => driver.advanceToDeadline());
  expect(screen.getByText('You win 600')).toBeOnTheScreen();
  expect(listHighlightedRanks()).toEqual(['Ace', 'Ace', 'Jack', 'Nine', 'Seven']);
});

test('shows Reconnecting… from a disconnect until the next snapshot', async () => {
  const {server} = await renderTable(TableDriver.deal([400, 400]));

  act(server.disconnect);
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  act(server.connect);
  expect(screen.queryByText('Reconnecting…')).not.toBeOnTheScreen();
});

describe('sounds', () => {
  test('follow the table in view', async () => {
    const driver = TableDriver.deal([400, 400]);
    const {platform} = await renderTable(driver);

    act(() => driver.play('call', 'check'));

    expect(platform.sounds.play.mock.calls.flat()).toEqual(['chips', 'check', 'flip']);
  });

  test('of another table play neither at the time nor on switching to it', async () => {
    const side = TableDriver.deal([400, 400]);
    const {platform} = await renderTable(TableDriver.deal([400, 400]), {otherDrivers: {side}});

    act(() => side.play('call', 'check'));
    await switchTable('side');

    expect(platform.sounds.play).not.toHaveBeenCalled();
  });

  test('can be switched off at the table', async () => {
    const driver = TableDriver.deal([400, 400]);
    const {platform, user} = await renderTable(driver);

    await user.press(screen.getByRole('switch', {name: 'Table sounds'}));
    act(() => driver.play('call'));

    expect(platform.sounds.play).not.toHaveBeenCalled();
  });
});

test('the seats follow a change of language', async () => {
  await renderTable(TableDriver.deal([400, 400]));

  await act(() => applyLanguage('pt'));

  expect(screen.getByText('Você')).toBeOnTheScreen();
});
