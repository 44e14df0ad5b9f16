const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let interval: ReturnType<typeof setInterval> | undefined;

/**
 * One timer drives every countdown and ring, so that they share one repaint however many tables
 * are open. Returns a function that unsubscribes.
 */
export function onClockTick(listener: () => void): () => void {
  listeners.add(listener);
  interval ??= setInterval(() => listeners.forEach(notify => notify()), TICK_INTERVAL_MS);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(interval);
      interval = undefined;
    }
  };
}
