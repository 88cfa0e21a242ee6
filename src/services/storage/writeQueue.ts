import debounce from 'lodash/debounce';

/** Longer than the pause between two keystrokes, so that a burst of typing is written once. */
const WRITE_DELAY_MS = 400;

/** Bounds what a crash during continuous typing can lose. */
export const MAX_WRITE_DELAY_MS = 3000;

/** Resolves to false if the write failed. */
type Write = () => Promise<boolean>;

export interface WriteQueue {
  /** Schedules `write`. A function that is already pending runs only once. */
  readonly scheduleWrite: (write: Write) => void;
  /** Runs the pending writes without waiting for the delay. */
  readonly flushWrites: () => Promise<void>;
  /** Outside the foreground the system may end the app at any time, so no write waits. */
  readonly setIsForeground: (isForeground: boolean) => void;
}

/** A failed write stays pending. `onFailure` is called once for consecutive failing batches. */
export function createWriteQueue(onFailure: () => void): WriteQueue {
  const pendingWrites = new Set<Write>();
  let lastBatch = Promise.resolve();
  let hasLastBatchFailed = false;
  let isDelayEnabled = true;

  async function runBatch(): Promise<void> {
    const writes = [...pendingWrites];
    pendingWrites.clear();
    const results = await Promise.all(writes.map((write) => write()));
    const failedWrites = writes.filter((_, index) => !results[index]);
    failedWrites.forEach((write) => pendingWrites.add(write));
    if (failedWrites.length > 0 && !hasLastBatchFailed) onFailure();
    hasLastBatchFailed = failedWrites.length > 0;
  }

  function flushWrites(): Promise<void> {
    // Batches run in sequence, so that an older value never overwrites a newer one.
    lastBatch = lastBatch.then(runBatch);
    return lastBatch;
  }

  const flushAfterDelay = debounce(flushWrites, WRITE_DELAY_MS, { maxWait: MAX_WRITE_DELAY_MS });

  function scheduleWrite(write: Write): void {
    pendingWrites.add(write);
    if (isDelayEnabled) flushAfterDelay();
    else flushWrites();
  }

  function setIsForeground(isForeground: boolean): void {
    isDelayEnabled = isForeground;
    if (!isForeground) flushWrites();
  }

  return { scheduleWrite, flushWrites, setIsForeground };
}
