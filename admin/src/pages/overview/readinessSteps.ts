import type { Schemas } from '../../api/types';
import { formatDate } from '../../utils/formatDate';

type Readiness = Schemas['Readiness'];

interface ReadinessStep {
  label: string;
  status: 'ready' | 'incomplete' | 'missing';
  statusText: string;
  /** The page on which the step is completed. */
  path: string;
}

function buildFilterQuery({ examId, classLevel }: Readiness): string {
  return `examId=${examId}&classLevel=${classLevel}`;
}

function describeSyllabus({
  examId,
  classLevel,
  hasSyllabus,
}: Readiness): ReadinessStep {
  return {
    label: 'Syllabus',
    status: hasSyllabus ? 'ready' : 'missing',
    statusText: hasSyllabus ? 'Written' : 'Missing',
    path: `/exams/${examId}?classLevel=${classLevel}`,
  };
}

function describePaper(
  label: string,
  paper: Readiness['paper'],
  listPath: string,
): ReadinessStep {
  if (!paper) {
    return { label, status: 'missing', statusText: 'Missing', path: listPath };
  }
  return {
    label,
    status: paper.isPublished ? 'ready' : 'incomplete',
    statusText: paper.isPublished ? 'Published' : 'Draft',
    path: `/papers/${paper.id}`,
  };
}

function describeSession(readiness: Readiness): ReadinessStep {
  const { sessionId, sessionStartsAt, sessionHasPaper, hasSessionEnded } =
    readiness;
  const label = 'Session';
  if (!sessionStartsAt) {
    return {
      label,
      status: 'missing',
      statusText: 'Not scheduled',
      path: `/sessions/new?${buildFilterQuery(readiness)}`,
    };
  }
  const path = `/sessions/${sessionId}`;
  if (!sessionHasPaper) {
    return { label, status: 'incomplete', statusText: 'No paper chosen', path };
  }
  const date = formatDate(sessionStartsAt);
  return {
    label,
    status: 'ready',
    statusText: hasSessionEnded ? `Started ${date}` : date,
    path,
  };
}

export function listReadinessSteps(readiness: Readiness): ReadinessStep[] {
  const papersPath = `/papers?${buildFilterQuery(readiness)}`;
  return [
    describeSyllabus(readiness),
    describePaper(
      'Sample questions',
      readiness.sample,
      `${papersPath}&kind=sample`,
    ),
    describePaper('Mock test', readiness.mock, `${papersPath}&kind=mock`),
    describePaper('Exam paper', readiness.paper, `${papersPath}&kind=exam`),
    describeSession(readiness),
  ];
}

export function isFullyReady(readiness: Readiness): boolean {
  return listReadinessSteps(readiness).every(
    ({ status }) => status === 'ready',
  );
}
