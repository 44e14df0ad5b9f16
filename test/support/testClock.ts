/** A clock that stands still until a test advances it. */
export function createTestClock(startTime = Date.now()) {
  let time = startTime;
  return {
    now: () => time,
    advance(durationMs: number) {
      time += durationMs;
    },
  };
}
