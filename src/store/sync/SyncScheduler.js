export const DEBOUNCE_DELAY_MS = 1000;
export const POLL_INTERVAL_MS = 60_000;
export const INITIAL_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 300_000;

/** Runs `task` one at a time: on request, at an interval after a success, and with exponential backoff after a failure. */
export class SyncScheduler {
  timer = null;
  failureCount = 0;
  isRunning = false;
  isRunRequested = false;
  isStopped = true;

  constructor(task) {
    this.task = task;
  }

  start() {
    this.isStopped = false;
  }

  stop() {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  /** Replaces the next scheduled run with one in `delayMs`. */
  scheduleRun(delayMs = DEBOUNCE_DELAY_MS) {
    clearTimeout(this.timer);
    if (this.isRunning) this.isRunRequested = true;
    else if (!this.isStopped) this.timer = setTimeout(() => this.runNow(), delayMs);
  }

  /** Starts without a timer, since timers do not fire in the background. It never rejects. */
  async runNow() {
    clearTimeout(this.timer);
    this.isRunRequested = this.isRunning;
    if (this.isRunning || this.isStopped) return;
    this.isRunning = true;
    try {
      await this.task();
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
    }
    this.isRunning = false;
    this.scheduleRun(this.getNextDelay());
  }

  getNextDelay() {
    if (this.isRunRequested) return DEBOUNCE_DELAY_MS;
    if (this.failureCount === 0) return POLL_INTERVAL_MS;
    return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (this.failureCount - 1), MAX_RETRY_DELAY_MS);
  }
}
