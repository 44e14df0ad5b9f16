import * as z from 'zod';
import {withMessage} from '../validation';

// PostgreSQL stores neither NUL nor unpaired surrogates, and bidirectional overrides would
// reorder the text around a name.
// eslint-disable-next-line no-control-regex
const FORBIDDEN_CHARACTERS = /[\0-\x08\x0b-\x1f\x7f\u202a-\u202e\ud800-\udfff]/u;

function createTextSchema(maxLength: number, normalizeSpaces: (text: string) => string) {
  return z
    .string(withMessage('required'))
    .overwrite(text => normalizeSpaces(text.normalize('NFC')).trim())
    .max(maxLength, withMessage('text_too_long'))
    .refine(text => !FORBIDDEN_CHARACTERS.test(text), withMessage('text_invalid_characters'));
}

/** One line, possibly empty. Runs of whitespace become one space. */
export function createLineSchema(maxLength: number) {
  return createTextSchema(maxLength, text => text.replace(/\s+/g, ' '));
}

export function createRequiredLineSchema(maxLength: number) {
  return createLineSchema(maxLength).min(1, withMessage('required'));
}

/** Several lines, possibly empty. Line endings become `\n`. */
export function createMultilineSchema(maxLength: number) {
  return createTextSchema(maxLength, text => text.replace(/\r\n?/g, '\n'));
}

/** Folds case, accents and spacing, so that "São  Paulo" matches "sao paulo". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
