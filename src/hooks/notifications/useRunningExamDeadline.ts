import { useAttempt } from '../useAttempt';

/** Null unless a scheduled exam is being played. */
export function useRunningExamDeadline(): string | null {
  return useAttempt(({ phase, attempt }) =>
    phase === 'playing' && attempt?.kind === 'exam' ? attempt.deadline : null,
  );
}
