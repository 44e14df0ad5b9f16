/** A spade 100 units high, centred on the origin. */
export const SPADE_PATH =
  'M0-50C-13-29-45-15-45 10c0 14 10 23 22 23 8 0 15-4 19-10-1 11-5 19-13 24q-3 3 1 3h32' +
  'q4 0 1-3c-8-5-12-13-13-24 4 6 11 10 19 10 12 0 22-9 22-23C45-15 13-29 0-50Z';
