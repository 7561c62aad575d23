import { useState } from 'react';
import type { Schemas } from '../../services/api';
import { findNextSession } from '../../services/exams/nextSession';
import type { QueryState } from './combineQueries';
import { useCatalogue, type Catalogue } from './useExams';

const EMPTY_CATALOGUE: Catalogue = { exams: [], sessions: [], enrolments: [] };

interface ExamDetail {
  query: QueryState<unknown>;
  exam: Schemas['Exam'] | undefined;
  sessions: Schemas['ExamSession'][];
  /** The next session, until `selectSession` is called. */
  session: Schemas['ExamSession'] | undefined;
  enrolment: Schemas['Enrolment'] | undefined;
  selectSession: (sessionId: string) => void;
}

export function useExamDetail(examId: string, nowMs: number): ExamDetail {
  const [selectedSessionId, selectSession] = useState<string>();
  const query = useCatalogue();
  const catalogue = query.data ?? EMPTY_CATALOGUE;
  const nextSession = findNextSession(examId, catalogue, nowMs);
  const listedSessions = catalogue.sessions.filter(
    listedSession => listedSession.examId === examId,
  );
  // An attempt outlasts its session's start window, after which the session is no longer listed.
  const sessions =
    nextSession && !listedSessions.some(({ id }) => id === nextSession.id)
      ? [nextSession, ...listedSessions]
      : listedSessions;
  const session =
    sessions.find(({ id }) => id === selectedSessionId) ?? nextSession;

  return {
    query,
    exam: catalogue.exams.find(({ id }) => id === examId),
    sessions,
    session,
    enrolment: catalogue.enrolments.find(
      ({ sessionId }) => sessionId === session?.id,
    ),
    selectSession,
  };
}
