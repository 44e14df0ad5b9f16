export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The server's only source of time. SQL never calls now(), so tests can move every deadline. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
}

export const systemClock: Clock = {now: () => Date.now()};

export function getDate(clock: Clock, offsetMs = 0): Date {
  return new Date(clock.now() + offsetMs);
}
