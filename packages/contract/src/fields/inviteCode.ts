import * as z from 'zod';
import {withMessage} from '../validation';

/** Crockford's Base32, which has no I, L, O or U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

const MAX_MESSAGE_LENGTH = 4000;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015]/g;

/** In order of certainty. The first group of each pattern is the code. */
const CODE_PATTERNS = [
  // A link, which a redirector may have URL-encoded.
  /(?:\/|%2F)I(?:\/|%2F)((?:[\s-]*[A-Z\d]){12})(?![A-Z\d])/,
  // The code alone.
  /^[^A-Z\d]*((?:[A-Z\d][^A-Z\d]*){12})$/,
  // A code inside a sentence. Every code has a digit, which tells it from a word.
  /\b(?=[A-Z-]{0,13}\d)([A-Z\d]{4}-?[A-Z\d]{4}-?[A-Z\d]{4})\b/,
];

/** Finds the code in a typed code, a link or a pasted message. */
export function extractInviteCode(text: string): string | null {
  const normalized = text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .toUpperCase();
  const match = CODE_PATTERNS.map(pattern => normalized.match(pattern)?.[1]).find(Boolean);
  if (!match) {
    return null;
  }
  return match
    .replace(/[^A-Z\d]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** `ABCD-2345-EFGH`. */
export function formatInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export const inviteInputSchema = z
  .string()
  .trim()
  .min(1, withMessage('required'))
  .max(MAX_MESSAGE_LENGTH, withMessage('text_too_long'))
  .transform(extractInviteCode)
  .pipe(z.string(withMessage('invite_code_invalid')));
