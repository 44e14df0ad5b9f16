import {useSyncExternalStore} from 'react';
import {getServerTime} from '../store/tables';
import {onClockTick} from '../utils/clockTicks';

const skipSubscription = () => () => {};

function getRemainingMs(deadline: number): number {
  return Math.max(0, deadline - getServerTime());
}

function getSecondsLeft(deadline: number | null): number {
  return deadline === null ? 0 : Math.ceil(getRemainingMs(deadline) / 1000);
}

function useTickingValue<Value>(deadline: number | null, getValue: () => Value): Value {
  return useSyncExternalStore(deadline === null ? skipSubscription : onClockTick, getValue);
}

/** The seconds until `deadline` on the server's clock, rounded up. Returns 0 for null. */
export function useCountdown(deadline: number | null): number {
  return useTickingValue(deadline, () => getSecondsLeft(deadline));
}

/** Whether at most `seconds` are left. It re-renders when that changes, not every second. */
export function useIsDueWithin(deadline: number | null, seconds: number): boolean {
  return useTickingValue(deadline, () => getSecondsLeft(deadline) <= seconds);
}

/** Counts from `stepCount` down to 0, in whole numbers, over the `durationMs` before `deadline`. */
export function useRemainingSteps(deadline: number, durationMs: number, stepCount: number): number {
  return useTickingValue(deadline, () => {
    const remainingMs = Math.min(durationMs, getRemainingMs(deadline));
    return Math.ceil((stepCount * remainingMs) / durationMs);
  });
}
