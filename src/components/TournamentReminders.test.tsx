import {act, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../test/support/app/renderScreen';
import {invalidateResources} from '../services/queryClient';
import {useSessionStore} from '../store/session';
import {TournamentReminders} from './TournamentReminders';

const MINUTE_MS = 60_000;
const START_TIME = Date.now() + 60 * MINUTE_MS;

function createRegistration(id, {type = 'tournament', startTime = START_TIME} = {}) {
  return {event: {id, type, name: 'Sunday Major', startAt: new Date(startTime).toISOString()}};
}

async function renderReminders(items) {
  const withdrawNotice = jest.fn();
  const showLocal = jest.fn(() => withdrawNotice);
  const replies = {'GET /api/registrations': {items, nextCursor: null}};
  useSessionStore.setState({token: 'token', user: {profile: {}}});
  renderScreen(TournamentReminders, {platform: {push: {showLocal}}, replies});
  await waitFor(() => expect(showLocal).toHaveBeenCalled());
  return {showLocal, withdrawNotice, replies};
}

test('a reminder is scheduled five minutes before the start', async () => {
  const {showLocal} = await renderReminders([createRegistration('major')]);
  expect(showLocal).toHaveBeenCalledWith({
    id: 'reminder-major',
    title: 'Sunday Major',
    body: 'Your tournament starts in 5 minutes.',
    link: '/events/major',
    at: START_TIME - 5 * MINUTE_MS,
  });
});

test('a sit & go and an imminent start get no reminder', async () => {
  const {showLocal} = await renderReminders([
    createRegistration('sitgo', {type: 'sitgo'}),
    createRegistration('imminent', {startTime: Date.now() + MINUTE_MS}),
    createRegistration('major'),
  ]);
  expect(showLocal.mock.calls.map(([notice]) => notice.id)).toEqual(['reminder-major']);
});

test('unregistering withdraws the reminder', async () => {
  const {withdrawNotice, replies} = await renderReminders([createRegistration('major')]);

  replies['GET /api/registrations'] = {items: [], nextCursor: null};
  await act(() => invalidateResources('tournaments'));

  await waitFor(() => expect(withdrawNotice).toHaveBeenCalled());
});
