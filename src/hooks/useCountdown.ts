import {useSyncExternalStore} from 'react';
import {getServerTime} from '../store/tables';
import {onClockTick} from '../utils/clockTicks';

const skipSubscription = () => () => {};

function getSecondsLeft(deadline: number | null): number {
  return deadline === null ? 0 : Math.max(0, Math.ceil((deadline - getServerTime()) / 1000));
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
