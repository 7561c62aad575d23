import type { Schemas } from '../api';
import { getEnrolmentStage, isUnfinished } from './enrolmentStage';

export interface ExamSchedule {
  sessions: Schemas['ExamSession'][];
  enrolments: Schemas['Enrolment'][];
}

/** The first session of `examId` that the student is enrolled in and has yet to finish. */
export function findEnrolledSession(
  examId: string,
  { enrolments }: ExamSchedule,
  nowMs: number,
): Schemas['ExamSession'] | undefined {
  return enrolments.find(
    enrolment =>
      enrolment.exam.id === examId &&
      isUnfinished(getEnrolmentStage(enrolment, nowMs)),
  )?.session;
}

/** The enrolled session of `examId`, else the first that is open for enrolment, else the first listed. */
export function findNextSession(
  examId: string,
  schedule: ExamSchedule,
  nowMs: number,
): Schemas['ExamSession'] | undefined {
  const sessions = schedule.sessions.filter(
    session => session.examId === examId,
  );
  return (
    findEnrolledSession(examId, schedule, nowMs) ??
    sessions.find(
      ({ id, enrolmentClosesAt }) =>
        nowMs < Date.parse(enrolmentClosesAt) &&
        !schedule.enrolments.some(({ sessionId }) => sessionId === id),
    ) ??
    sessions[0]
  );
}
