import {expect, test} from 'vitest';
import {extractInviteCode, formatInviteCode, inviteInputSchema} from './inviteCode';

const CODE = 'AB1D2305EFGH';

test.each([
  ['the code', 'AB1D2305EFGH'],
  ['lower case and spaces', '  ab1d 2305 efgh\n'],
  ['the displayed form', formatInviteCode(CODE)],
  ['look-alike letters', 'ABlD-23O5-EFGH'],
  ['full-width characters', 'ＡＢ１Ｄ２３０５ＥＦＧＨ'],
  ['quotes and a full stop', '"ab1d-2305-efgh".'],
  ['a link', 'https://feltside.test/i/AB1D2305EFGH'],
  ['an app link', 'feltside://i/ab1d2305efgh'],
  ['tracking parameters', 'https://feltside.test/i/AB1D2305EFGH?fbclid=IwAR12345678&utm_source=x'],
  ['a redirector', 'https://l.example.com/?u=https%3A%2F%2Ffeltside.test%2Fi%2FAB1D2305EFGH&h=1'],
  ['a link that a mail client wrapped', 'https://feltside.test/i/AB1D23\n05EFGH'],
  ['invisible characters', '\u200eAB1D\u200b2305EFGH\u200f'],
  ['a message', 'Championship 2027 tonight (https://feltside.test/i/AB1D2305EFGH). See you!'],
  ['a code in a sentence', 'Championship tonight, the code is ab1d–2305–efgh!'],
])('finds the code in %s', (_description, text) => {
  expect(extractInviteCode(text)).toBe(CODE);
});

test.each([
  ['', 'required'],
  ['AB1D2305EFG', 'invite_code_invalid'],
  ['AB1D2305EFGH7', 'invite_code_invalid'],
  ['https://feltside.test/i/AB1D23', 'invite_code_invalid'],
  ['See you at the championship', 'invite_code_invalid'],
  ['a '.repeat(50_000), 'text_too_long'],
])('refuses input %# with its reason', (text, expectedMessage) => {
  expect(inviteInputSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
