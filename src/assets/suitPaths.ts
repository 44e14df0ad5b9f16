import type {Suit} from '@feltside/poker';
import {SPADE_PATH} from './spadePath';

/** Each suit is 100 units high, centred on the origin. */
export const SUIT_PATHS: Record<Suit, string> = {
  s: SPADE_PATH,
  h: 'M0 48C-14 27-48 8-48-20c0-16 11-27 25-27 10 0 19 6 23 16 4-10 13-16 23-16 14 0 25 11 25 27C48 8 14 27 0 48Z',
  d: 'M0-52Q18-23 42 0 18 23 0 52-18 23-42 0-18-23 0-52Z',
  c:
    'M-15-11A22.5 22.5 0 1 1 15-11 22.5 22.5 0 1 1 4 19c0 14 4 22 13 28q3 3-1 3h-32' +
    'q-4 0-1-3c9-6 13-14 13-28A22.5 22.5 0 1 1-15-11Z',
};
