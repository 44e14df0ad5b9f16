import {act, renderHook} from '@testing-library/react-native';
import {useRemainingSteps} from './useCountdown';

jest.useFakeTimers();

describe('useRemainingSteps', () => {
  test.each([
    [0, 100],
    [5000, 75],
    [19_750, 2],
    [25_000, 0],
  ])('after %i ms of 20 s has %i of 100 steps left', (elapsedMs, expectedSteps) => {
    const deadline = Date.now() + 20_000;
    const {result} = renderHook(() => useRemainingSteps(deadline, 20_000, 100));

    act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expectedSteps);
  });

  test('never exceeds stepCount', () => {
    const {result} = renderHook(() => useRemainingSteps(Date.now() + 21_000, 20_000, 100));

    expect(result.current).toBe(100);
  });
});
