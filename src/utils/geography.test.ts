import {COUNTRY_CODES, getLongitudeSpan} from '@feltside/contract';
import {getCountryBounds} from './countryBounds';
import {containsPoint, expandToGrid, framePoints, getDistanceMeters} from './geography';

const PLACES = {
  Anchorage: {latitude: 61.22, longitude: -149.9},
  Cayenne: {latitude: 4.93, longitude: -52.33},
  Honolulu: {latitude: 21.31, longitude: -157.86},
  Lakeba: {latitude: -18.2, longitude: -178.8},
  London: {latitude: 51.5074, longitude: -0.1278},
  Miami: {latitude: 25.77, longitude: -80.19},
  Paris: {latitude: 48.8566, longitude: 2.3522},
  Seattle: {latitude: 47.61, longitude: -122.33},
  Suva: {latitude: -18.14, longitude: 178.44},
};

test('London is 344 km from Paris', () => {
  expect(getDistanceMeters(PLACES.London, PLACES.Paris) / 1000).toBeCloseTo(344, 0);
});

test('points on both sides of 180° are framed across it', () => {
  expect(getLongitudeSpan(framePoints([PLACES.Suva, PLACES.Lakeba], 1))).toBeCloseTo(4.76);
});

test('a small pan loads the same area', () => {
  expect(expandToGrid({west: 2.31, south: 48.81, east: 2.41, north: 48.91})).toEqual(
    expandToGrid({west: 2.3, south: 48.8, east: 2.4, north: 48.9}),
  );
});

test('a loaded area extends across 180°', () => {
  expect(expandToGrid({west: 176, south: -20, east: 180, north: -16})).toMatchObject({
    west: 172,
    east: -176,
  });
});

test('a loaded area never exceeds the world', () => {
  expect(expandToGrid({west: -150, south: -80, east: 150, north: 80})).toEqual({
    west: -180,
    south: -85,
    east: 180,
    north: 85,
  });
});

test('every country has a frame of its own', () => {
  const frames = [undefined, ...COUNTRY_CODES].map(code => JSON.stringify(getCountryBounds(code)));
  expect(new Set(frames).size).toBe(COUNTRY_CODES.length + 1);
});

test.each([
  ['FR', 'Paris', true],
  ['FR', 'Cayenne', false],
  ['US', 'Miami', true],
  ['US', 'Seattle', true],
  ['US', 'Anchorage', false],
  ['US', 'Honolulu', false],
  ['FJ', 'Suva', true],
  ['FJ', 'Lakeba', true],
  ['RU', 'London', false],
])('the frame of %s contains %s: %s', (countryCode, placeName, isContained) => {
  expect(containsPoint(getCountryBounds(countryCode), PLACES[placeName])).toBe(isContained);
});
