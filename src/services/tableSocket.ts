import type {TableIntent} from '@feltside/contract';
import {ApiError} from './apiError';
import {getSocket} from './socket';

const REPLY_TIMEOUT_MS = 4000;
const MAX_ATTEMPTS = 3;
const UNKNOWN_OUTCOME_CODES: (ApiError['code'] | null)[] = ['timeout', 'internal_error'];

/** The server applies these once, by their request id or by the turn that they name. */
function isIdempotent(intent: TableIntent): boolean {
  return 'requestId' in intent || intent.type === 'act';
}

async function emitIntent(intent: TableIntent): Promise<ApiError['code'] | null> {
  try {
    const reply = await getSocket().timeout(REPLY_TIMEOUT_MS).emitWithAck('table:intent', intent);
    return reply.error;
  } catch {
    return 'timeout';
  }
}

/**
 * Resolves after the update that `intent` caused has arrived, or rejects with an ApiError.
 * A retry that is emitted during a reconnect waits in Socket.IO's buffer until its timeout.
 */
export async function sendIntent(intent: TableIntent): Promise<void> {
  if (!getSocket().connected) {
    throw new ApiError('network');
  }
  let code = await emitIntent(intent);
  let remainingAttempts = isIdempotent(intent) ? MAX_ATTEMPTS - 1 : 0;
  while (UNKNOWN_OUTCOME_CODES.includes(code) && remainingAttempts > 0) {
    remainingAttempts -= 1;
    code = await emitIntent(intent);
  }
  if (code) {
    throw new ApiError(code);
  }
}

/** Whether the intent that `sendIntent` rejected with `error` may still have been applied. */
export function hasUnknownOutcome(error: unknown): boolean {
  return error instanceof ApiError && UNKNOWN_OUTCOME_CODES.includes(error.code);
}

/** Asks for `table:seats`. A socket that is reconnecting receives it without asking. */
export function requestSeats(): void {
  if (getSocket().connected) {
    getSocket().emit('table:sync', () => {});
  }
}
