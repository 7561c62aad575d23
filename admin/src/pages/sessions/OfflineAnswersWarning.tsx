import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { mayMissOfflineAnswers, type Timeline } from './schedule';

export function OfflineAnswersWarning(
  timeline: Pick<Timeline, 'lastDeadline' | 'resultsAt'>,
): ReactNode {
  return (
    mayMissOfflineAnswers(timeline) && (
      <Callout tone="warning" title="Offline answers may be missed">
        Results publish less than 48 hours after the exam. Answers that reach
        the server after publication don’t count.
      </Callout>
    )
  );
}
