import {applyLanguage} from '../services/i18n';
import {formatChips, formatCompactChips, formatSignedChips} from './chips';
import {formatMoney, suggestCurrency} from './currencies';
import {formatCountdown, formatDateTime} from './dates';
import {formatStakesWithin} from './stakes';

beforeEach(() => applyLanguage('en'));

test.each([
  ['en', '1,234,567'],
  ['es', '1.234.567'],
])('groups chips in %s as %s', async (language, expected) => {
  await applyLanguage(language);
  expect(formatChips(1_234_567)).toBe(expected);
});

test('signs gains and losses', () => {
  expect([1650, -400, 0].map(formatSignedChips)).toEqual(['+1,650', '−400', '0']);
});

test.each([
  [995, '995'],
  [1000, '1K'],
  [2199, '2.1K'],
  [999_999, '999K'],
  [1_250_000, '1.2M'],
])('abbreviates %d chips as %s', (amount, expected) => {
  expect(formatCompactChips(amount)).toBe(expected);
});

test.each([
  [120_000, '2:00'],
  [61_001, '1:02'],
  [1, '0:01'],
  [-5000, '0:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['en', -180, 'Today, 10:00 PM'],
  ['en', 60, 'Tomorrow, 2:00 AM'],
  ['pt', -180, 'Hoje, 22:00'],
])('formats a time in %s at UTC offset %d as %s', async (language, utcOffset, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T15:00:00Z'));
  await applyLanguage(language);
  expect(formatDateTime('2027-01-09T01:00:00Z', utcOffset)).toBe(expected);
});

test.each([
  [2550, 'USD', '$25.50'],
  [2500, 'USD', '$25'],
  [2550, 'JPY', '¥2,550'],
])('formats %d minor units of %s as %s', (minorUnits, currency, expected) => {
  expect(formatMoney(minorUnits, {currency, currencyDisplay: 'symbol', language: 'en'})).toBe(
    expected,
  );
});

test("suggests a country's currency", () => {
  expect(['AR', 'GB', 'PT', 'EC'].map(suggestCurrency)).toEqual(['ARS', 'GBP', 'EUR', 'USD']);
});

test.each([
  [5, 0, "Hold'em · 5 / 10"],
  [25, 5, '25 / 50 · Ante 5'],
  [10_000, 0, '10,000 / 20,000'],
  [10_000, 2500, '10K / 20K · Ante 2.5K'],
  [250_000, 50_000, '250K / 500K'],
])(
  'a small blind of %i and an ante of %i fit 21 characters as %s',
  (smallBlind, ante, expected) => {
    const stakes = {game: 'holdem', smallBlind, bigBlind: 2 * smallBlind, ante};

    expect(formatStakesWithin(stakes, 21)).toBe(expected);
  },
);
