import {expect, test} from 'vitest';
import {emailSchema} from './contact';

test.each([' Ana.Paz@Example.COM\n', 'ana. paz@example. com', 'ana.paz @ example.com'])(
  '%j is read as ana.paz@example.com',
  text => {
    expect(emailSchema.parse(text)).toBe('ana.paz@example.com');
  },
);

test('a space between two words is refused, because the address is ambiguous', () => {
  expect(emailSchema.safeParse('ana paz@example.com').error.issues).toMatchObject([
    {message: 'email_invalid'},
  ]);
});
