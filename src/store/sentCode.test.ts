import {recordSentCode, restoreSentCode, useSentCodeStore} from './sentCode';

beforeEach(() => jest.useFakeTimers());

test.each([
  [9, 'ana@example.com'],
  [10, null],
])('a restart %i minutes after sending restores the address %s', async (minutes, expectedEmail) => {
  recordSentCode('ana@example.com');
  jest.advanceTimersByTime(minutes * 60_000);

  await restoreSentCode();

  expect(useSentCodeStore.getState().email).toBe(expectedEmail);
});
