import { ApiError, isNetworkError } from './ApiError';

const MAX_RETRY_COUNT = 2;
const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 16_000;

/** The policy for requests that a screen waits for. `retryCount` is 0 after the first failure. */
export function shouldRetry(retryCount: number, error: unknown): boolean {
  return (
    retryCount < MAX_RETRY_COUNT &&
    error instanceof ApiError &&
    (isNetworkError(error) || (error.status ?? 0) >= 500) &&
    getRetryAfterMs(error) <= MAX_DELAY_MS
  );
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
}

/**
 * Exponential backoff on top of `Retry-After`. The jitter keeps the devices of one
 * exam from returning to a recovering server at the same instant.
 */
export function calculateRetryDelayMs(
  retryCount: number,
  error: unknown,
): number {
  const backoffMs = Math.min(BASE_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return getRetryAfterMs(error) + backoffMs * (0.25 + 0.75 * Math.random());
}

/** Applies the policy to an idempotent request made outside react-query and the upload queue. */
export async function retryRequest<Result>(
  sendRequest: () => Promise<Result>,
  isOnline: () => boolean,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isOnline() || !shouldRetry(retryCount, error)) {
        throw error;
      }
      const delayMs = calculateRetryDelayMs(retryCount, error);
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
  }
}
