import '../../test/support/app/nativeStyles';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {getWarnings} from 'react-native-css-interop/test';
import {Manager} from 'socket.io-client';
import {App} from '../../App';
import {installFakeApi} from '../../test/support/app/fakeApi';
import {createFakePlatform} from '../../test/support/app/fakePlatform';
import {createLiveTable} from '../../test/support/app/liveTable';
import {advanceTime} from '../../test/support/app/renderTable';
import {
  createSampleReplies,
  fillPathParameters,
  SAMPLE_ID,
} from '../../test/support/app/sampleReplies';
import {TableDriver} from '../../test/support/TableDriver';
import {ErrorState} from '../components/ErrorState';
import {Skeleton} from '../components/Skeleton';
import {Spinner} from '../components/Spinner';
import {GoogleMap} from '../platform/native/map/GoogleMap';
import {navigationRef} from '../services/navigationRef';
import {useLinkStore} from '../store/links';
import {endSession} from '../store/session';
import {setLiveTable, useTablesStore} from '../store/tables';
import {LINK_CONFIG} from './linking';

jest.mock('react-native-maps', () => require('../../test/support/app/fakeMaps'));
jest.useFakeTimers();
// Keeps the real socket from opening a connection.
jest.spyOn(Manager.prototype, 'open').mockReturnThis();

/** Start-up, a lazy screen, its queries and their dependent queries each take a render pass. */
const RENDER_PASS_COUNT = 8;

const {Tabs, ...stackPaths} = LINK_CONFIG.screens;
const PATHS_BY_ROUTE = {...Tabs.screens, ...stackPaths};

beforeEach(() => {
  endSession();
  useLinkStore.setState(useLinkStore.getInitialState());
});

async function finishLoading() {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex++) {
    await advanceTime(10);
  }
}

/** One table for the table screen, and one for a bubble. */
function takeTwoSeats() {
  for (const tableId of [SAMPLE_ID, 'other']) {
    setLiveTable(createLiveTable(TableDriver.deal([400, 400]), tableId));
  }
  useTablesStore.setState({hasLoadedSeats: true});
}

async function launchRoute(routeName) {
  const replies = createSampleReplies();
  replies[`GET /api/invites/${SAMPLE_ID}`].membershipStatus = null;
  if (routeName === 'CreateProfile') {
    replies['GET /api/me'].profile = null;
  }
  installFakeApi(replies);
  const platform = createFakePlatform({loadMap: async () => GoogleMap});
  platform.tokenStore.load.mockResolvedValue(routeName === 'SignIn' ? null : 'token');
  Linking.addEventListener.mockReturnValue({remove: jest.fn()});
  Linking.getInitialURL.mockResolvedValue(
    `feltside:/${fillPathParameters(PATHS_BY_ROUTE[routeName])}`,
  );
  render(<App platform={platform} />);
  await finishLoading();
  if (routeName === 'Play' || routeName === 'Table') {
    act(takeTwoSeats);
  }
  if (routeName === 'Discover') {
    const layout = {height: 140};
    fireEvent(screen.getByRole('tab', {name: 'Map'}), 'layout', {nativeEvent: {layout}});
  }
  await finishLoading();
}

/** A render error ends in ErrorState, and a class name that reaches a native view has no effect. */
function listProblems() {
  const placeholders = [ErrorState, Skeleton, Spinner].flatMap(type =>
    screen.UNSAFE_queryAllByType(type),
  );
  const nativeViews = screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
  const classNames = nativeViews.map(view => view.props.className).filter(Boolean);
  const bareStrings = nativeViews
    .filter(view => view.type !== 'Text')
    .flatMap(view => view.children.filter(child => typeof child === 'string'));
  return [
    ...placeholders.map(({type, props}) => `${type.name} ${props.error?.stack ?? ''}`),
    ...bareStrings.map(text => `"${text}" is outside a Text`),
    ...classNames.map(className => `Unresolved className "${className}"`),
    ...[...getWarnings().keys()].map(className => `Web-only class "${className}"`),
  ];
}

test.each(Object.keys(PATHS_BY_ROUTE))('%s renders its content', async routeName => {
  await launchRoute(routeName);

  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
  expect(listProblems()).toEqual([]);
});

test('every route has a path', async () => {
  await launchRoute('Play');

  const routeNames = navigationRef.getRootState().routeNames;

  expect(Object.keys(LINK_CONFIG.screens)).toEqual(expect.arrayContaining(routeNames));
});
