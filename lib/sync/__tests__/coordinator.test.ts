import { createManualClock } from '@/dev/stand-ins/manualClock';
import { waitUntilIdle } from '@/dev/stand-ins/testPhone';
import { ApiError } from '@/lib/api/ApiError';

import { getBackoffDelay } from '../backoff';
import { createCoordinator, POLL_INTERVAL_MS } from '../coordinator';

function createRunningCoordinator() {
  const clock = createManualClock(0);
  const exchangeChanges = jest.fn(async () => undefined);
  const coordinator = createCoordinator({ clock, exchangeChanges, setOffline: () => undefined });
  coordinator.setTimersEnabled(true);
  return { coordinator, clock, exchangeChanges };
}

test('two requests at once share one run', async () => {
  const { coordinator, exchangeChanges } = createRunningCoordinator();

  await Promise.all([coordinator.requestSync(), coordinator.requestSync()]);

  expect(exchangeChanges).toHaveBeenCalledTimes(1);
});

test('requests during a run cause one more run, after it', async () => {
  const { coordinator, exchangeChanges } = createRunningCoordinator();
  let finishRun;
  exchangeChanges.mockReturnValueOnce(new Promise((resolve) => (finishRun = resolve)));
  coordinator.requestSync();
  await waitUntilIdle();

  const requests = [coordinator.requestSync(), coordinator.requestSync()];
  await waitUntilIdle();
  expect(exchangeChanges).toHaveBeenCalledTimes(1);
  finishRun();
  await Promise.all(requests);

  expect(exchangeChanges).toHaveBeenCalledTimes(2);
});

test('consecutive failures lengthen the retry delay', async () => {
  const { coordinator, clock, exchangeChanges } = createRunningCoordinator();
  exchangeChanges.mockRejectedValue(new Error('Network Error'));

  for (let count = 0; count < 4; count += 1) await coordinator.requestSync();

  expect(clock.listTimerDelays()[0]).toBeGreaterThanOrEqual(8_000);
  expect(clock.listTimerDelays()[0]).toBeLessThanOrEqual(16_000);
});

test('a success after a failure returns to the poll interval', async () => {
  const { coordinator, clock, exchangeChanges } = createRunningCoordinator();
  exchangeChanges.mockRejectedValueOnce(new Error('Network Error'));
  await coordinator.requestSync();

  await coordinator.requestSync();

  expect(clock.listTimerDelays()).toEqual([POLL_INTERVAL_MS]);
});

test('a clock that is set back does not extend a Retry-After delay', async () => {
  const { coordinator, clock, exchangeChanges } = createRunningCoordinator();
  exchangeChanges.mockRejectedValueOnce(
    new ApiError({ status: 429, code: 'throttled', message: '', retryAfterMs: 10_000 }),
  );
  await coordinator.requestSync();

  clock.advance(-3_600_000);
  await coordinator.requestSync();

  expect(exchangeChanges).toHaveBeenCalledTimes(2);
});

test.each([
  [1, 1_000, 2_000],
  [2, 2_000, 4_000],
  [5_000, 30_000, 60_000],
])('the backoff delay after %i failures varies from %i to %i ms', (failureCount, min, max) => {
  const delays = Array.from({ length: 100 }, () => getBackoffDelay(failureCount));

  expect(new Set(delays).size).toBeGreaterThan(1);
  expect(delays.filter((delay) => delay < min || delay > max)).toEqual([]);
});
