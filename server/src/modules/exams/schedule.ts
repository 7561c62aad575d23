import { addMinutes, addSeconds } from 'date-fns';
import type { ExamSessionRow } from '../../db/schema/index.ts';

/** How long after the deadline a response or a submit can be stamped and still count. */
const GRACE_SECONDS = 120;

export type Schedule = Pick<
  ExamSessionRow,
  'startsAt' | 'windowMinutes' | 'durationMinutes' | 'extraMinutes'
>;

/** The first instant at which a start is refused. */
export function calculateWindowEnd(schedule: Schedule): Date {
  return addMinutes(schedule.startsAt, schedule.windowMinutes);
}

/** A start always precedes the window's end, so this never exceeds `calculateLastDeadline`. */
export function calculateDeadline(schedule: Schedule, startedAt: Date): Date {
  return addMinutes(
    startedAt,
    schedule.durationMinutes + schedule.extraMinutes,
  );
}

function calculateLastDeadline(schedule: Schedule): Date {
  return calculateDeadline(schedule, calculateWindowEnd(schedule));
}

export function calculateGraceEnd(deadline: Date): Date {
  return addSeconds(deadline, GRACE_SECONDS);
}

export function areSchedulesOverlapping(
  first: Schedule,
  second: Schedule,
): boolean {
  return (
    first.startsAt < calculateLastDeadline(second) &&
    second.startsAt < calculateLastDeadline(first)
  );
}
