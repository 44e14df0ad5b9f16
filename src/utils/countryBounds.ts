import type {MapBounds} from '@feltside/contract';
import countryFrames from '../assets/countryFrames.json';
import {normalizeBounds} from './geography';

const FRAMES_BY_COUNTRY: Record<string, MapBounds> = countryFrames;
const WORLD_BOUNDS = {west: -130, south: -50, east: 150, north: 65};

/** The bounds of a country's mainland. `npm run assets:countries` regenerates the data. */
export function getCountryBounds(countryCode: string | undefined): MapBounds {
  return normalizeBounds(FRAMES_BY_COUNTRY[countryCode ?? ''] ?? WORLD_BOUNDS);
}
