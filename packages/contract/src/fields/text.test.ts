import {expect, test} from 'vitest';
import {createMultilineSchema, createRequiredLineSchema, normalizeSearchText} from './text';

const nameSchema = createRequiredLineSchema(20);

test('a line collapses and trims whitespace', () => {
  expect(nameSchema.parse('  Ana \r\n María ')).toBe('Ana María');
});

test.each(['山田 太郎', 'محمد', 'Zoë 🂡'])('a line accepts %s', name => {
  expect(nameSchema.parse(name)).toBe(name);
});

test.each([
  ['   ', 'required'],
  ['a'.repeat(21), 'text_too_long'],
  ['a\0b', 'text_invalid_characters'],
  ['a\ud800', 'text_invalid_characters'],
])('a line rejects %j with %s', (text, expectedMessage) => {
  expect(nameSchema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});

test('multiline text keeps its line breaks', () => {
  expect(createMultilineSchema(20).parse('one\r\ntwo\n')).toBe('one\ntwo');
});

test('search text ignores case, accents and spacing', () => {
  expect(normalizeSearchText(' São  PAULO ')).toBe('sao paulo');
});
