import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useIsHeldElsewhere } from '../../hooks/queries/useIsHeldElsewhere';
import { useServerTime } from '../../hooks/useServerTime';
import { useStartExam } from '../../hooks/useStartExam';
import type { RootNavigation } from '../../navigation/types';
import type { Schemas } from '../../services/api';
import { getEntryTimes } from '../../services/proctoring/examEntry';
import {
  AlreadyAttemptedNotice,
  ResumeNotice,
  WindowClosedNotice,
} from './ExamEntryNotices';
import { ProctoredEntry } from './ProctoredEntry';
import { UnproctoredEntry } from './UnproctoredEntry';

/** Chooses the pre-exam view from the enrolment's status and the server time. */
export function ExamEntry({
  enrolment,
}: {
  enrolment: Schemas['Enrolment'];
}): ReactElement {
  const { status, session } = enrolment;
  const navigation = useNavigation<RootNavigation>();
  const nowMs = useServerTime();
  const runningAttemptId = status === 'started' ? enrolment.attemptId : null;
  const holderQuery = useIsHeldElsewhere(runningAttemptId);
  const isTakeover = holderQuery.data === true;
  // `popTo` returns to a player that is still in the stack, and otherwise replaces this screen.
  const openPlayer = (attemptId: string): void =>
    navigation.popTo('Player', { attemptId });
  const startMutation = useStartExam(enrolment.id, openPlayer);

  if (status === 'submitted' || status === 'resultPublished') {
    return <AlreadyAttemptedNotice enrolment={enrolment} />;
  }
  // After a start whose reply was lost the entry view stays, because it holds the unsent photo.
  if (runningAttemptId && !isTakeover && startMutation.isIdle) {
    return (
      <ResumeNotice
        enrolment={enrolment}
        isBusy={holderQuery.isLoading}
        onResume={() => openPlayer(runningAttemptId)}
      />
    );
  }
  if (
    !runningAttemptId &&
    !startMutation.isPending &&
    nowMs >= getEntryTimes(session).closesAtMs
  ) {
    return <WindowClosedNotice enrolment={enrolment} />;
  }
  const EntryView = session.proctored ? ProctoredEntry : UnproctoredEntry;
  return (
    <EntryView
      enrolment={enrolment}
      nowMs={nowMs}
      isTakeover={isTakeover}
      startMutation={startMutation}
    />
  );
}
