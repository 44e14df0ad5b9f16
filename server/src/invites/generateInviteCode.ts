import {randomInt} from 'node:crypto';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@feltside/contract';

/** Almost 60 random bits. `extractInviteCode` relies on every code having a digit. */
export function generateInviteCode(): string {
  const code = Array.from({length: INVITE_CODE_LENGTH}, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  return /\d/.test(code) ? code : generateInviteCode();
}
