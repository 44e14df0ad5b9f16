import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Image, Linking} from 'react-native';
import {camera} from 'react-native-maps';
import {renderScreen} from '../../../../test/support/app/renderScreen';
import {DiscoverScreen} from '../../../screens/discover/DiscoverScreen';
import {useSessionStore} from '../../../store/session';
import {GoogleMap} from './GoogleMap';

// Only the native views are replaced. The screen and the clustering library are real.
jest.mock('react-native-maps', () => require('../../../../test/support/app/fakeMaps'));

const MADRID = {latitude: 40.42, longitude: -3.7};
const CITY_REGION = {...MADRID, latitudeDelta: 0.1, longitudeDelta: 0.1};

function createClub(name, values = {}) {
  return {
    id: name,
    name,
    logoUrl: null,
    address: 'Gran Vía 42',
    phone: '+34915550200',
    hours: {},
    utcOffsetMinutes: 60,
    isPrivate: false,
    ratingAverage: null,
    ratingCount: 0,
    coordinates: MADRID,
    activity: null,
    ...values,
  };
}

function createLocation(permission, position) {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
    getPosition: () =>
      position ? Promise.resolve(position) : Promise.reject(new Error('Timeout')),
  };
}

async function renderMap({
  clubs = [],
  groups = [],
  location = createLocation('undetermined'),
} = {}) {
  useSessionStore.setState({user: {id: 'user', profile: {country: 'ES', language: 'en'}}});
  const result = renderScreen(DiscoverScreen, {
    platform: {loadMap: async () => GoogleMap, location},
    replies: {
      'GET /api/map/clubs': {clubs, groups},
      'GET /api/map/nearest-clubs': {items: clubs, nextCursor: null},
    },
  });
  fireEvent(screen.getByRole('tab', {name: 'Map'}), 'layout', {
    nativeEvent: {layout: {height: 140}},
  });
  const map = await screen.findByLabelText('Map of clubs');
  await act(async () => map.props.onMapReady());
  return {...result, map};
}

async function moveMap(region) {
  await act(async () => screen.getByLabelText('Map of clubs').props.onRegionChangeComplete(region));
}

async function pressMarker(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("without location, Google's map starts on the profile's country", async () => {
  const {map} = await renderMap();
  expect(map.props.provider).toBe('google');
  expect(map.props.initialRegion).toMatchObject({
    latitude: expect.closeTo(39.5, 0),
    longitude: expect.closeTo(-2.5, 0),
  });
});

test('the banner prompts for location only when pressed', async () => {
  const {platform} = await renderMap();
  const button = await screen.findByRole('button', {name: 'Enable location'});
  expect(platform.location.requestPermission).not.toHaveBeenCalled();
  await userEvent.press(button);
  expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
});

test('the banner opens the system settings once location is blocked', async () => {
  const {platform} = await renderMap({location: createLocation('blocked')});
  await userEvent.press(await screen.findByRole('button', {name: 'Enable location'}));
  await waitFor(() => expect(platform.openSettings).toHaveBeenCalled());
});

test('a position timeout keeps the country in view', async () => {
  await renderMap({location: createLocation('granted')});
  expect(await screen.findByText("We couldn't locate you.")).toBeOnTheScreen();
  expect(camera.animateToRegion).not.toHaveBeenCalled();
});

test('with a position, the map frames the user and the nearest club', async () => {
  const location = createLocation('granted', {latitude: 40.22, longitude: -3.7});
  await renderMap({clubs: [createClub('Picas')], location});
  expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
  await waitFor(() => expect(camera.animateToRegion).toHaveBeenCalledTimes(1));
  expect(camera.animateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: expect.closeTo(40.32),
    latitudeDelta: expect.closeTo(0.25),
  });
});

test("a cluster counts the clubs of the server's groups", async () => {
  const group = {
    coordinates: {latitude: 40.45, longitude: -3.65},
    bounds: {west: -3.7, south: 40.4, east: -3.6, north: 40.5},
    clubCount: 300,
  };
  await renderMap({clubs: [createClub('Picas')], groups: [group]});
  expect(await screen.findByLabelText('301 clubs')).toBeOnTheScreen();
});

test('pressing a cluster zooms in until its pins separate', async () => {
  const coordinates = {latitude: 40.44, longitude: -3.68};
  await renderMap({clubs: [createClub('Picas'), createClub('Chamberí', {coordinates})]});
  await pressMarker('2 clubs');
  await moveMap(camera.animateToRegion.mock.lastCall[0]);
  expect(await screen.findByLabelText('Picas')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chamberí')).toBeOnTheScreen();
});

test('clubs at one address share a marker, and each can be chosen', async () => {
  const {onNavigate} = await renderMap({clubs: [createClub('Upstairs'), createClub('Downstairs')]});
  await pressMarker('2 clubs here');
  await userEvent.press(screen.getByText('Downstairs'));
  await userEvent.press(screen.getByRole('button', {name: 'View club'}));
  expect(onNavigate).toHaveBeenCalledWith('Club', {clubId: 'Downstairs'});
});

test("Call dials the club's number", async () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderMap({clubs: [createClub('Picas')]});
  await pressMarker('Picas');
  await userEvent.press(screen.getByRole('button', {name: 'Call'}));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+34915550200');
});

test.each([
  ['marker-press', 1],
  ['press', 0],
])('a %s event on the map leaves %s sheets open', async (action, sheetCount) => {
  const {map} = await renderMap({clubs: [createClub('Picas')]});
  await pressMarker('Picas');
  await act(async () => map.props.onPress({nativeEvent: {action}}));
  expect(screen.queryAllByRole('button', {name: 'View club'})).toHaveLength(sheetCount);
});

test('a marker tracks view changes until its logo has drawn', async () => {
  await renderMap({clubs: [createClub('Picas', {logoUrl: '/api/images/logo'})]});
  const marker = await screen.findByLabelText('Picas');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(marker.props.tracksViewChanges).toBe(true);

  fireEvent(marker.findByType(Image), 'loadEnd');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(marker.props.tracksViewChanges).toBe(false);
});

test('a marker stays mounted while the next area loads', async () => {
  await renderMap({clubs: [createClub('Picas')]});
  const marker = await screen.findByLabelText('Picas');
  await moveMap(CITY_REGION);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(marker).toBeOnTheScreen();
});

test("Android's negative span across 180° loads both sides", async () => {
  const {requests} = await renderMap();
  await moveMap({latitude: -18, longitude: 180, latitudeDelta: 4, longitudeDelta: -356});
  const {query} = requests.findLast(({route}) => route === 'GET /api/map/clubs');
  expect(query).toMatchObject({west: 176, east: -176});
});

test('a marker has one native child, which gives its bitmap its size', async () => {
  await renderMap({clubs: [createClub('Picas')]});
  const marker = await screen.findByLabelText('Picas');
  expect(marker.props.children.props.collapsable).toBe(false);
});
