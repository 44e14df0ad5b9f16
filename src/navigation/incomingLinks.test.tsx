import '../../test/support/app/mockNativeLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AppState, Linking} from 'react-native';
import {Manager} from 'socket.io-client';
import {App} from '../../App';
import {createTapEmitter} from '../../dev/app/createTapEmitter';
import {installFakeApi} from '../../test/support/app/fakeApi';
import {createFakePlatform} from '../../test/support/app/fakePlatform';
import {ApiError} from '../services/apiError';
import {navigationRef} from '../services/navigationRef';
import {queryClient} from '../services/queryClient';
import {getSocket} from '../services/socket';
import {useConnectionStore} from '../store/connection';
import {useLinkStore, wasOpenedByLink} from '../store/links';
import {endSession, startSession} from '../store/session';

// These tests are about routes, so the screens that links lead to are left empty.
jest.mock('../screens/discover/DiscoverScreen', () => ({DiscoverScreen: () => null}));
jest.mock('../screens/events/EventScreen', () => ({EventScreen: () => null}));
jest.mock('../screens/table/TableScreen', () => ({TableScreen: () => null}));
// Keeps the real socket from opening a connection.
jest.spyOn(Manager.prototype, 'open').mockReturnThis();

const CODE = 'ABCD2345EFGH';
const INVITE_URL = `https://feltside.test/i/${CODE}`;
const USER = {id: 'user-1', email: 'ana@feltside.test', profile: {language: 'en'}};
const INVITATION = {
  targetType: 'table',
  inviterName: 'Marta',
  club: {id: 'club-1', name: 'River Room'},
  membershipStatus: 'active',
  destination: {type: 'table', availability: 'open', table: {id: 'invited'}},
};
const NOTIFICATION = {
  id: 7,
  payload: {type: 'chips_approved', link: '/events/1', values: {clubName: 'Aces', amount: 12_500}},
};

const SIGN_IN = {name: 'SignIn'};
const TABS = {name: 'Tabs'};
const EVENT = {name: 'Event', params: {eventId: '1'}};
const INVITED_TABLE = {name: 'Table', params: {tableId: 'invited'}};
const OTHER_TABLE = {name: 'Table', params: {tableId: 'other'}};

beforeEach(async () => {
  queryClient.setDefaultOptions({
    queries: {retry: false, gcTime: Infinity},
    mutations: {gcTime: Infinity},
  });
  endSession();
  useLinkStore.setState(useLinkStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  AppState.currentState = 'active';
  await AsyncStorage.clear();
});

function launchApp({url = null, isSignedIn = true, taps = createTapEmitter(), replies} = {}) {
  const push = {
    register: async () => true,
    onMessage: taps.subscribe,
    showLocal: jest.fn(() => jest.fn()),
  };
  const platform = createFakePlatform({
    linkPrefixes: ['feltside://', 'https://feltside.test'],
    push,
  });
  platform.tokenStore.load.mockResolvedValue(isSignedIn ? 'token-1' : null);
  installFakeApi({'GET /api/me': USER, [`GET /api/invites/${CODE}`]: INVITATION, ...replies});
  Linking.addEventListener.mockClear().mockReturnValue({remove: jest.fn()});
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App platform={platform} />);
  return {push, taps};
}

/** Unmounts the app and drops what it held in memory. Storage is kept. */
async function killApp() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  useLinkStore.setState(useLinkStore.getInitialState());
  await AsyncStorage.multiSet(entries);
}

function receiveUrl(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({url})));
}

function receiveSocketEvent(eventName, payload) {
  const listeners = getSocket().listeners(eventName);
  act(() => listeners.forEach(listener => listener(payload)));
}

function signIn(user = USER) {
  act(() => startSession({token: 'token-2', user}));
}

function waitForStack(...expectedRoutes) {
  return waitFor(
    () => expect(navigationRef.current?.getRootState()?.routes).toMatchObject(expectedRoutes),
    {timeout: 30_000},
  );
}

describe('signed in', () => {
  test.each([INVITE_URL, `${INVITE_URL}/?utm_source=chat#top`, `feltside://i/${CODE}`])(
    'a cold start at %s opens the table above the tabs',
    async url => {
      launchApp({url});

      await waitForStack(TABS, INVITED_TABLE);
      expect(wasOpenedByLink()).toBe(true);
    },
  );

  test('a start without a link is reported as such', async () => {
    launchApp();

    await waitForStack(TABS);
    expect(wasOpenedByLink()).toBe(false);
  });

  test.each([INVITE_URL, 'feltside://tables/invited'])(
    '%s reuses the screen of the table in view',
    async url => {
      launchApp({url: 'feltside://tables/other'});
      await waitForStack(TABS, OTHER_TABLE);

      receiveUrl(url);

      await waitForStack(TABS, INVITED_TABLE);
    },
  );

  test.each([
    'https://feltside.test.example.com/tables/invited',
    'feltside://no-such-screen',
    'feltside://i/%E0%A4%A',
    'feltside://sign-in',
  ])('%s leaves the screen as it is', async url => {
    launchApp({url: 'feltside://tables/other'});
    await waitForStack(TABS, OTHER_TABLE);

    receiveUrl(url);

    expect(navigationRef.getRootState().routes).toMatchObject([TABS, OTHER_TABLE]);
  });
});

describe('signed out', () => {
  test('an invite survives sign-in, a restart and the profile form', async () => {
    const newUser = {...USER, profile: null};
    launchApp({url: INVITE_URL, isSignedIn: false});
    await waitForStack(SIGN_IN);
    signIn(newUser);
    await killApp();
    launchApp({replies: {'GET /api/me': newUser}});
    await waitForStack({name: 'CreateProfile'});

    signIn(USER);

    await waitForStack(TABS, INVITED_TABLE);
  });

  test('any link that arrives at Sign-in opens after it', async () => {
    launchApp({isSignedIn: false});
    await waitForStack(SIGN_IN);
    receiveUrl('feltside://events/1');

    signIn();

    await waitForStack(TABS, EVENT);
  });

  test('a link that has opened does not open again after a restart', async () => {
    launchApp({url: INVITE_URL, isSignedIn: false});
    await waitForStack(SIGN_IN);
    signIn();
    await waitForStack(TABS, INVITED_TABLE);

    await killApp();
    launchApp();

    await waitForStack(TABS);
    expect(wasOpenedByLink()).toBe(false);
  });

  test('a link that meets a lapsed token opens after the next sign-in', async () => {
    const route = `GET /api/invites/${CODE}`;
    launchApp({url: INVITE_URL, replies: {[route]: new ApiError('unauthenticated')}});
    await waitForStack(SIGN_IN);
    installFakeApi({[route]: INVITATION});

    signIn();

    await waitForStack(TABS, INVITED_TABLE);
  });

  test("one session's link does not open in the next", async () => {
    launchApp({url: INVITE_URL});
    await waitForStack(TABS, INVITED_TABLE);
    act(() => useConnectionStore.setState({isSocketConnected: true}));
    act(endSession);
    await waitForStack(SIGN_IN);

    signIn();

    await waitForStack(TABS);
    expect(wasOpenedByLink()).toBe(false);
  });
});

describe('notices', () => {
  test('the tap that starts the app opens its screen', async () => {
    const taps = createTapEmitter();
    taps.emit('/events/1');

    launchApp({taps});

    await waitForStack(TABS, EVENT);
  });

  test('a tap returns to the table screen beneath another screen', async () => {
    const {taps} = launchApp({url: 'feltside://tables/other'});
    await waitForStack(TABS, OTHER_TABLE);
    receiveUrl('feltside://events/1');
    await waitForStack(TABS, OTHER_TABLE, EVENT);

    act(() => taps.emit('/tables/invited'));

    await waitForStack(TABS, INVITED_TABLE);
  });

  test('a notification in the background goes through PushService', async () => {
    const {push} = launchApp();
    await waitForStack(TABS);
    AppState.currentState = 'background';

    receiveSocketEvent('notification:created', NOTIFICATION);

    expect(push.showLocal).toHaveBeenCalledWith({
      id: 'notification-7',
      title: 'Your chips are ready',
      body: 'Aces added 12,500 to your wallet.',
      link: '/events/1',
    });
  });

  test('a notification in the foreground is a toast that opens its subject', async () => {
    const {push} = launchApp();
    await waitForStack(TABS);
    receiveSocketEvent('notification:created', NOTIFICATION);

    await userEvent.press(await screen.findByText('Your chips are ready'));

    await waitForStack(TABS, EVENT);
    expect(push.showLocal).not.toHaveBeenCalled();
  });
});
