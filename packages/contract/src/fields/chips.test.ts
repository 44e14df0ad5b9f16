import {expect, test} from 'vitest';
import {chipInputSchema} from './chips';

test.each(['1200', '1,200', '1.200', '1 200', ' 1\u202f200 ', "1'200", '１２００'])(
  'parses %j as 1200',
  text => {
    expect(chipInputSchema.parse(text)).toBe(1200);
  },
);

test.each([
  ['', 'required'],
  ['12.5', 'amount_fractional'],
  ['1,200.50', 'amount_fractional'],
  ['0.500', 'amount_fractional'],
  ['1,200.000', 'amount_fractional'],
  ['12 00', 'amount_invalid'],
  ['-5', 'amount_invalid'],
  ['1e3', 'amount_invalid'],
  ['0', 'amount_too_small'],
  ['9'.repeat(30), 'amount_too_large'],
])('rejects %j with %s', (text, expectedMessage) => {
  expect(chipInputSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
