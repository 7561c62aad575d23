import type { ReactElement } from 'react';
import {
  useExamProctoring,
  type ExamProctoringInput,
} from '../../hooks/useExamProctoring';
import { CAPTURE_DEVICES } from '../../platform/Proctor';
import { BackgroundWarningDialog } from './BackgroundWarningDialog';
import { DeviceLostDialog } from './DeviceLostDialog';

/** Runs proctoring for as long as it is mounted, and shows its warnings. */
export function ExamProctoring(props: ExamProctoringInput): ReactElement {
  const { proctoring, backgroundCount, lostDevice } = useExamProctoring(props);
  return (
    <>
      <BackgroundWarningDialog backgroundCount={backgroundCount} />
      {proctoring &&
        CAPTURE_DEVICES.map(device => (
          <DeviceLostDialog
            key={device}
            proctoring={proctoring}
            device={device}
            isLost={device === lostDevice}
          />
        ))}
    </>
  );
}
