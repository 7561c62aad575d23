import { useAttempt } from './useAttempt';

/** True from the moment that a test opens or is about to be resumed, until its Submitted screen closes. */
export function useIsTestOpen(): boolean {
  return useAttempt(
    state => state.phase !== 'idle' || Boolean(state.resumableAttemptId),
  );
}
