import type { Schemas } from '../api';
import { getEntryTimes } from '../proctoring/examEntry';

type Enrolment = Schemas['Enrolment'];

/** In the order of how soon each needs the student's attention. */
const STAGES = [
  'running',
  'open',
  'upcoming',
  'awaiting',
  'published',
  'missed',
] as const;

export type EnrolmentStage = (typeof STAGES)[number];

const STAGE_BY_STATUS = {
  started: 'running',
  submitted: 'awaiting',
  resultPublished: 'published',
  absent: 'missed',
} as const;

/** For display only: the server decides whether a start is allowed. */
export function getEnrolmentStage(
  { status, session }: Enrolment,
  nowMs: number,
): EnrolmentStage {
  if (status !== 'enrolled') {
    return STAGE_BY_STATUS[status];
  }
  const { opensAtMs, closesAtMs } = getEntryTimes(session);
  if (nowMs < opensAtMs) {
    return 'upcoming';
  }
  return nowMs < closesAtMs ? 'open' : 'missed';
}

export function isUnfinished(
  stage: EnrolmentStage,
): stage is 'running' | 'open' | 'upcoming' {
  return stage === 'running' || stage === 'open' || stage === 'upcoming';
}

/** By stage, then by distance from `nowMs`. */
export function sortByUrgency(
  enrolments: Enrolment[],
  nowMs: number,
): Enrolment[] {
  const getStageIndex = (enrolment: Enrolment): number =>
    STAGES.indexOf(getEnrolmentStage(enrolment, nowMs));
  const getDistanceMs = ({ session }: Enrolment): number =>
    Math.abs(Date.parse(session.startsAt) - nowMs);
  return [...enrolments].sort(
    (first, second) =>
      getStageIndex(first) - getStageIndex(second) ||
      getDistanceMs(first) - getDistanceMs(second),
  );
}
