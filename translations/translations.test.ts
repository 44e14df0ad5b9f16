import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ERROR_STATUSES, LANGUAGES, VALIDATION_KEYS} from '@feltside/contract';
import {describe, expect, test} from 'vitest';

const FILE_NAMES = readdirSync(path.join(__dirname, 'en')).filter(name => name.endsWith('.json'));

function readTexts(language, fileName) {
  return JSON.parse(readFileSync(path.join(__dirname, language, fileName), 'utf8'));
}

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(texts) {
  if (typeof texts === 'string') {
    return [...new Set(texts.match(/(?<=\{\{)\w+/g))].sort();
  }
  return Object.fromEntries(
    Object.entries(texts).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', language => {
  test.each(FILE_NAMES)('%s has the keys and placeholders of the English file', fileName => {
    expect(extractPlaceholders(readTexts(language, fileName))).toEqual(
      extractPlaceholders(readTexts('en', fileName)),
    );
  });
});

test('every error code has a text', () => {
  const {codes} = readTexts('en', 'errors.json');
  expect(Object.keys(ERROR_STATUSES).filter(code => !codes[code])).toEqual([]);
});

test('every validation key has a text', () => {
  const {validation} = readTexts('en', 'errors.json');
  expect(VALIDATION_KEYS.filter(key => !validation[key])).toEqual([]);
});
