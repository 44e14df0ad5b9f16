import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createMoneyInputSchema, formatDecimalMoney, formatMoneyInput, parseMoney} from './money';

test.each([
  ['25,50', 'EUR', 2550],
  ['25.50', 'EUR', 2550],
  [' 25.5 ', 'EUR', 2550],
  ['19.99', 'USD', 1999],
  ['.5', 'USD', 50],
  ['0', 'USD', 0],
  ['15.000', 'ARS', 1_500_000],
  ['1,250.75', 'USD', 125_075],
  ['1.250,75', 'BRL', 125_075],
  ['1 250,75', 'EUR', 125_075],
  ['５,０００', 'JPY', 5000],
  ['25,50', 'KWD', 25_500],
  ['0.125', 'KWD', 125],
  ['1.2550', 'KWD', 1255],
  ['1,250.125', 'KWD', 1_250_125],
])('reads "%s" %s as %i minor units', (text, currency, minorUnits) => {
  expect(parseMoney(text, currency)).toEqual({minorUnits});
});

test.each([
  [' ', 'USD', 'required'],
  ['1,250', 'KWD', 'money_ambiguous'],
  ['1.250', 'KWD', 'money_ambiguous'],
  ['25.50', 'JPY', 'amount_fractional'],
  ['0.125', 'USD', 'money_too_many_decimals'],
  ['10,0000', 'USD', 'money_too_many_decimals'],
  ['1,250,75', 'USD', 'amount_invalid'],
  ['12,34.50', 'USD', 'amount_invalid'],
  ['-5', 'USD', 'amount_invalid'],
  ['1e3', 'USD', 'amount_invalid'],
  ['99999999999999999999', 'USD', 'amount_too_large'],
])('refuses "%s" %s with %s', (text, currency, message) => {
  expect(createMoneyInputSchema(currency).safeParse(text).error.issues[0].message).toBe(message);
});

test.each([
  [5000, 'JPY', '5000'],
  [5, 'USD', '0.05'],
  [25_500, 'KWD', '25.500'],
])('formats %i minor units of %s as %s', (minorUnits, currency, text) => {
  expect(formatDecimalMoney(minorUnits, currency)).toBe(text);
});

test.each(['JPY', 'USD', 'KWD'])('a prefilled %s field reads back unchanged', currency => {
  const amounts = fc.oneof(fc.nat(999_999), fc.integer({min: 0, max: 1e12}));
  fc.assert(
    fc.property(amounts, minorUnits => {
      expect(parseMoney(formatMoneyInput(minorUnits, currency), currency)).toEqual({minorUnits});
    }),
    {seed: 1, numRuns: 1000},
  );
});
