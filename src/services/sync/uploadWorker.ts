import { calculateRetryDelayMs, getRetryAfterMs } from '../api/retry';

export interface UploadWorker {
  /** Runs within `delayMs`, cutting a backoff short, but never before a `Retry-After` ends. */
  scheduleRun(delayMs: number): void;
  stop(): void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Runs `drainUploads` one call at a time, and repeats it with backoff until it succeeds. */
export function createUploadWorker(
  drainUploads: () => Promise<void>,
): UploadWorker {
  let runTimer: Timer | undefined;
  let retryTimer: Timer | undefined;
  let retryCount = 0;
  let state: 'idle' | 'running' | 'throttled' | 'stopped' = 'idle';
  let isRunRequested = false;

  function clearTimers(): void {
    clearTimeout(runTimer);
    clearTimeout(retryTimer);
    runTimer = undefined;
  }

  function handleSuccess(): void {
    if (state === 'stopped') {
      return;
    }
    state = 'idle';
    retryCount = 0;
    if (isRunRequested) {
      startRun();
    }
  }

  function handleFailure(error: unknown): void {
    if (state === 'stopped') {
      return;
    }
    state = getRetryAfterMs(error) > 0 ? 'throttled' : 'idle';
    // A reconnect or a new answer during the failed request restarts the backoff.
    retryCount = isRunRequested ? 0 : retryCount;
    retryTimer = setTimeout(startRun, calculateRetryDelayMs(retryCount, error));
    retryCount += 1;
  }

  function startRun(): void {
    clearTimers();
    state = 'running';
    isRunRequested = false;
    drainUploads().then(handleSuccess, handleFailure);
  }

  return {
    scheduleRun(delayMs) {
      if (state === 'running') {
        isRunRequested = true;
      } else if (state === 'idle' && delayMs === 0) {
        startRun();
      } else if (state === 'idle') {
        runTimer ??= setTimeout(startRun, delayMs);
      }
    },
    stop() {
      state = 'stopped';
      clearTimers();
    },
  };
}
