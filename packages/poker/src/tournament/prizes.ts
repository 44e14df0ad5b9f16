export const MIN_ENTRANTS = 2;

/** Every place from `firstPlace` to `lastPlace` wins `amount`. */
export interface PrizeBand {
  firstPlace: number;
  lastPlace: number;
  amount: number;
}

const BAND_LAST_PLACES = [1, 2, 3, 4, 5, 6, 9, 12, 18, 27, 45, 72, 108];

/**
 * By field size: the share of each place in each band after the first, in basis points of the pool.
 * First place takes the rest.
 */
const PRIZE_TABLE = [
  {maxEntrants: 3, shares: []},
  {maxEntrants: 6, shares: [3500]},
  {maxEntrants: 15, shares: [3000, 2000]},
  {maxEntrants: 24, shares: [3000, 2000, 1000]},
  {maxEntrants: 45, shares: [2300, 1600, 1100, 800, 600]},
  {maxEntrants: 75, shares: [2000, 1400, 1000, 800, 600, 400]},
  {maxEntrants: 110, shares: [1800, 1300, 950, 700, 550, 350, 250]},
  {maxEntrants: 160, shares: [1700, 1200, 850, 650, 500, 300, 200, 150]},
  {maxEntrants: 270, shares: [1600, 1100, 800, 600, 450, 260, 170, 120, 90]},
  {maxEntrants: 450, shares: [1450, 1000, 720, 520, 400, 220, 140, 100, 75, 55]},
  {maxEntrants: 720, shares: [1350, 950, 680, 480, 360, 200, 120, 85, 60, 45, 32]},
  {maxEntrants: Infinity, shares: [1250, 900, 640, 450, 330, 180, 105, 72, 50, 38, 28, 21]},
];

/** The amounts add up to `prizePool`. A band whose share rounds down to nothing is left out. */
export function listPrizes(prizePool: number, entrantCount: number): PrizeBand[] {
  const shares = PRIZE_TABLE.find(row => entrantCount <= row.maxEntrants)?.shares ?? [];
  const lowerBands = BAND_LAST_PLACES.slice(1).map((lastPlace, index) => ({
    firstPlace: (BAND_LAST_PLACES[index] ?? 0) + 1,
    lastPlace,
    amount: Math.floor((prizePool * (shares[index] ?? 0)) / 10_000),
  }));
  const firstPrize = prizePool - sumPrizes(lowerBands, 2, entrantCount);
  return [{firstPlace: 1, lastPlace: 1, amount: firstPrize}, ...lowerBands].filter(
    band => band.amount > 0,
  );
}

/** Adds up the prizes from `firstPlace` to `lastPlace`, inclusive. */
export function sumPrizes(bands: PrizeBand[], firstPlace: number, lastPlace: number): number {
  return bands.reduce((sum, band) => {
    const placeCount =
      Math.min(band.lastPlace, lastPlace) - Math.max(band.firstPlace, firstPlace) + 1;
    return sum + Math.max(0, placeCount) * band.amount;
  }, 0);
}
