import {readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {expect, test} from 'vitest';
import {readReleaseSettings} from './settings';

const EXAMPLE = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example is valid, and lists nothing but settings', () => {
  expect(Object.keys(readReleaseSettings(EXAMPLE)).sort()).toEqual(Object.keys(EXAMPLE).sort());
});

test('every missing setting is named at once', () => {
  const names = ['DATABASE_URL', 'PUBLIC_URL', 'OPERATOR_EMAIL', 'SMTP_URL', 'MAIL_FROM'];

  expect(() => readReleaseSettings({})).toThrow(names.map(name => `${name} is not set`).join('\n'));
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/feltside'],
  ['PUBLIC_URL', 'feltside.example.com'],
  ['PUBLIC_URL', 'https://example.com/feltside'],
  ['SMTP_URL', 'mail.example.com:465'],
  ['MAIL_FROM', 'Feltside'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', '10.0.0.1, true'],
  ['REDIS_URL', 'localhost:6379'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readReleaseSettings({...EXAMPLE, [name]: value})).toThrow(`${name} is invalid: `);
});

test('spaces, case and a trailing slash in PUBLIC_URL are ignored', () => {
  const settings = readReleaseSettings({...EXAMPLE, PUBLIC_URL: ' https://Poker.Example.com/ '});

  expect(settings.PUBLIC_URL).toBe('https://poker.example.com');
});
