import type { ReactElement } from 'react';
import {
  useExamProctoring,
  type ExamProctoringInput,
} from '../../hooks/useExamProctoring';
import { useScreenProtection } from '../../hooks/useScreenProtection';
import { ProctoringDialog } from './ProctoringDialog';

/** Runs proctoring for as long as it is mounted, and shows its warnings. */
export function ExamProctoring(
  props: ExamProctoringInput,
): ReactElement | null {
  const { proctoring, backgroundCount, isCameraLost } =
    useExamProctoring(props);
  useScreenProtection(true);
  return (
    proctoring && (
      <ProctoringDialog
        proctoring={proctoring}
        backgroundCount={backgroundCount}
        isCameraLost={isCameraLost}
      />
    )
  );
}
