const MIN_BUY_IN_BIG_BLINDS = 20;
const MAX_BUY_IN_BIG_BLINDS = 100;

export const DEFAULT_TURN_SECONDS = 20;
export const EXTRA_TIME_MS = 30_000;
export const EXTRA_TIME_INTERVAL_HANDS = 10;
export const TIMEOUTS_BEFORE_SITTING_OUT = 2;
export const REBUY_WINDOW_MS = 120_000;
export const SITTING_OUT_LIMIT_MS = 30 * 60_000;

/** The range of a buy-in or rebuy. `max` also caps a stack that chips are added to. */
export function getBuyInRange({bigBlind}: {bigBlind: number}): {min: number; max: number} {
  return {min: MIN_BUY_IN_BIG_BLINDS * bigBlind, max: MAX_BUY_IN_BIG_BLINDS * bigBlind};
}

export function getMaxTopUp(stakes: {bigBlind: number}, stack: number): number {
  return Math.max(0, getBuyInRange(stakes).max - stack);
}
