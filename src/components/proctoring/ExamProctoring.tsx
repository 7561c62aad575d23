import type { ReactElement } from 'react';
import {
  useExamProctoring,
  type ExamProctoringInput,
} from '../../hooks/useExamProctoring';
import { useScreenProtection } from '../../hooks/useScreenProtection';
import { BackgroundWarningDialog } from './BackgroundWarningDialog';
import { CameraLostDialog } from './CameraLostDialog';

/** Runs proctoring for as long as it is mounted, and shows its warnings. */
export function ExamProctoring(props: ExamProctoringInput): ReactElement {
  const { proctoring, backgroundCount, isCameraLost } =
    useExamProctoring(props);
  useScreenProtection(true);
  return (
    <>
      <BackgroundWarningDialog backgroundCount={backgroundCount} />
      {proctoring && (
        <CameraLostDialog proctoring={proctoring} isCameraLost={isCameraLost} />
      )}
    </>
  );
}
