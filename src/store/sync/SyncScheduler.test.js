import { DEBOUNCE_DELAY_MS, POLL_INTERVAL_MS, SyncScheduler } from './SyncScheduler';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Starts a scheduler that records the time of each run. */
function startScheduler(task = async () => {}) {
  const runTimes = [];
  const scheduler = new SyncScheduler(() => {
    runTimes.push(Date.now());
    return task();
  });
  scheduler.start();
  return { scheduler, runTimes };
}

test('retry delays double up to five minutes', async () => {
  const { scheduler, runTimes } = startScheduler(() => Promise.reject(new Error('Sync failed')));

  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const delaySeconds = runTimes.slice(1).map((time, index) => (time - runTimes[index]) / 1000);
  expect(delaySeconds).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('a success ends the backoff and starts polling', async () => {
  const { scheduler, runTimes } = startScheduler(jest.fn().mockRejectedValueOnce(new Error('Sync failed')));

  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(2000 + POLL_INTERVAL_MS);

  expect(runTimes).toEqual([0, 2000, 2000 + POLL_INTERVAL_MS]);
});

test('a burst of edits causes one run', async () => {
  const { scheduler, runTimes } = startScheduler();

  scheduler.scheduleRun();
  scheduler.scheduleRun();
  await jest.advanceTimersByTimeAsync(5 * DEBOUNCE_DELAY_MS);

  expect(runTimes).toEqual([DEBOUNCE_DELAY_MS]);
});

test('a request during a run starts after that run', async () => {
  const { scheduler, runTimes } = startScheduler(() => new Promise((resolve) => setTimeout(resolve, 5000)));

  scheduler.runNow();
  scheduler.runNow();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(runTimes).toEqual([0, 5000 + DEBOUNCE_DELAY_MS]);
});

test('a stopped scheduler runs no more', async () => {
  const { scheduler, runTimes } = startScheduler();

  scheduler.runNow();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(runTimes).toEqual([0]);
});
