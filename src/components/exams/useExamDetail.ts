import { useState } from 'react';
import { useEnrolments } from '../../hooks/queries/useEnrolments';
import { useExams, useSessions } from '../../hooks/queries/useExams';
import type { Schemas } from '../../services/api';
import {
  getEnrolmentStage,
  isUnfinished,
} from '../../services/exams/enrolmentStage';
import { combineQueries, type QueryState } from '../QueryView';

type Session = Schemas['ExamSession'];

interface ExamDetail {
  query: QueryState<unknown>;
  exam: Schemas['Exam'] | undefined;
  sessions: Session[];
  session: Session | undefined;
  enrolment: Schemas['Enrolment'] | undefined;
  selectSession: (sessionId: string) => void;
}

/** One exam with its sessions. Until one is selected, `session` is the one that the student is to sit, else the first to enrol in. */
export function useExamDetail(examId: string, nowMs: number): ExamDetail {
  const [selectedSessionId, selectSession] = useState<string>();
  const query = combineQueries({
    exams: useExams(),
    sessions: useSessions(),
    enrolments: useEnrolments(),
  });
  const enrolments =
    query.data?.enrolments.filter(({ exam }) => exam.id === examId) ?? [];
  const listedSessions =
    query.data?.sessions.filter(session => session.examId === examId) ?? [];

  const findEnrolment = (
    sessionId: string | undefined,
  ): Schemas['Enrolment'] | undefined =>
    enrolments.find(enrolment => enrolment.sessionId === sessionId);
  const enrolledSession = enrolments.find(enrolment =>
    isUnfinished(getEnrolmentStage(enrolment, nowMs)),
  )?.session;
  // An attempt outlasts its session's start window, after which the session is no longer listed.
  const sessions =
    enrolledSession &&
    !listedSessions.some(({ id }) => id === enrolledSession.id)
      ? [enrolledSession, ...listedSessions]
      : listedSessions;
  const session =
    sessions.find(({ id }) => id === selectedSessionId) ??
    enrolledSession ??
    sessions.find(
      ({ id, enrolmentClosesAt }) =>
        !findEnrolment(id) && nowMs < Date.parse(enrolmentClosesAt),
    ) ??
    sessions[0];

  return {
    query,
    exam: query.data?.exams.find(({ id }) => id === examId),
    sessions,
    session,
    enrolment: findEnrolment(session?.id),
    selectSession,
  };
}
