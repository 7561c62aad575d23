import { useEffect, useEffectEvent, useState } from 'react';
import type { CaptureDevice } from '../platform/Proctor';
import { BACKGROUND_LIMIT } from '../services/proctoring/absenceRules';
import {
  startExamProctoring,
  type ExamProctoring,
} from '../services/proctoring/examProctoring';
import { useAttempt } from './useAttempt';
import { useRuntime } from './useRuntime';

export interface ExamProctoringInput {
  attemptId: string;
  backgroundCount: number;
  onBackgroundLimit: () => void;
}

interface ExamProctoringState {
  proctoring: ExamProctoring | null;
  backgroundCount: number;
  lostDevice: CaptureDevice | null;
}

/** Proctors the attempt while the caller is mounted. Re-renders never restart the camera. */
export function useExamProctoring(
  input: ExamProctoringInput,
): ExamProctoringState {
  const { attemptId } = input;
  const { services, records, clock } = useRuntime();
  const enqueueEvent = useAttempt(state => state.enqueueProctorEvent);
  const reopenedAt = useAttempt(state => state.attempt?.reopenedAt ?? null);
  const [proctoring, setProctoring] = useState<ExamProctoring | null>(null);
  const [backgroundCount, setBackgroundCount] = useState(0);
  const [lostDevice, setLostDevice] = useState<CaptureDevice | null>(null);

  const getServerBackgroundCount = useEffectEvent(() => input.backgroundCount);
  const applyBackgroundCount = useEffectEvent((count: number) => {
    setBackgroundCount(count);
    if (count >= BACKGROUND_LIMIT) {
      input.onBackgroundLimit();
    }
  });

  useEffect(() => {
    const started = startExamProctoring({
      proctor: services.proctor,
      records,
      attempt: {
        id: attemptId,
        reopenedAt,
        backgroundCount: getServerBackgroundCount(),
      },
      enqueueEvent,
      getServerTimeMs: clock.getTime,
      getMonotonicTimeMs: services.deviceClock.getMonotonicTime,
      onBackgroundCount: count => applyBackgroundCount(count),
      onLostDeviceChange: setLostDevice,
    });
    setProctoring(started);
    return started.stop;
  }, [attemptId, reopenedAt, services, records, clock, enqueueEvent]);

  useEffect(() => {
    proctoring?.mergeBackgroundCount(input.backgroundCount);
  }, [proctoring, input.backgroundCount]);

  return { proctoring, backgroundCount, lostDevice };
}
