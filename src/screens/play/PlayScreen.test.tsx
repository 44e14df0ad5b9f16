import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../test/support/app/renderScreen';
import {PlayScreen} from './PlayScreen';

jest.useFakeTimers();

function renderPlay(tables) {
  return renderScreen(PlayScreen, {replies: {'GET /api/tables': tables, 'GET /api/wallets': []}});
}

test('without tables it leads to Discover', async () => {
  const {onNavigate} = renderPlay([]);

  await userEvent.press(await screen.findByRole('button', {name: 'Find a club'}));

  expect(onNavigate).toHaveBeenCalledWith('Tabs', {screen: 'Discover'});
});

test('a full table can be watched but not joined', async () => {
  const club = {id: 'club', name: 'River Room', logoUrl: null};
  const stakes = {game: 'holdem', smallBlind: 5, bigBlind: 10, ante: 0};
  renderPlay([{id: 'table', name: 'Duel', club, ...stakes, seatsTaken: 2, maxSeats: 2}]);

  expect(await screen.findByRole('button', {name: 'Watch Duel'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Duel is full'})).toBeDisabled();
});
