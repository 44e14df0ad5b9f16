import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Resolves with false if `predicate` does not hold within `timeoutMs`. */
export async function waitUntil(predicate: () => boolean | Promise<boolean>, timeoutMs: number) {
  const deadline = performance.now() + timeoutMs;
  while (!(await predicate())) {
    if (performance.now() > deadline) {
      return false;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return true;
}
