import {useCallback, useSyncExternalStore} from 'react';
import {getServerTime, onClockOffsetChange} from '../store/tables';

function subscribeToSeconds(deadline: number, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleTick() {
    clearTimeout(timer);
    const remainingMs = deadline - getServerTime();
    if (remainingMs > 0) {
      timer = setTimeout(handleTick, remainingMs % 1000 || 1000);
    }
    onChange();
  }

  handleTick();
  const unsubscribe = onClockOffsetChange(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function getSecondsLeft(deadline: number | null): number {
  return deadline === null ? 0 : Math.max(0, Math.ceil((deadline - getServerTime()) / 1000));
}

function useTickingValue<Value>(deadline: number | null, getValue: () => Value): Value {
  const subscribe = useCallback(
    (onChange: () => void) =>
      deadline === null ? () => {} : subscribeToSeconds(deadline, onChange),
    [deadline],
  );
  return useSyncExternalStore(subscribe, getValue);
}

/** The seconds until `deadline` on the server's clock, rounded up. Returns 0 for null. */
export function useCountdown(deadline: number | null): number {
  return useTickingValue(deadline, () => getSecondsLeft(deadline));
}

/** Whether at most `seconds` are left. It re-renders when that changes, not every second. */
export function useIsDueWithin(deadline: number | null, seconds: number): boolean {
  return useTickingValue(deadline, () => getSecondsLeft(deadline) <= seconds);
}
