import { formatDateTime } from '../../utils/formatDate';
import { validateMinutes } from '../../utils/validateMinutes';

const MINUTE_MS = 60_000;
const GRACE_MS = 2 * MINUTE_MS;
const OFFLINE_UPLOAD_MARGIN_MS = 48 * 60 * MINUTE_MS;
const MAX_WINDOW_MINUTES = 7 * 24 * 60;
const MAX_DURATION_MINUTES = 360;

export const DEFAULT_WINDOW_MINUTES = 15;

/** The values of the schedule fields. A number input holds a string while it is empty. */
export interface ScheduleValues {
  startsAt: string | null;
  windowMinutes: number | string;
  durationMinutes: number | string;
  /** Null closes enrolment at the start. */
  enrolmentClosesAt: string | null;
  resultsAt: string | null;
  proctored: boolean;
}

export interface Schedule {
  startsAt: string;
  windowMinutes: number;
  durationMinutes: number;
  enrolmentClosesAt: string;
  resultsAt: string;
  proctored: boolean;
}

/** Instants in epoch milliseconds. */
export interface Timeline {
  enrolmentClosesAt: number;
  startsAt: number;
  windowEndsAt: number;
  lastDeadline: number;
  resultsAt: number | null;
}

/** Previews the instants that the server will derive. `grantedMs` is the time that extensions and reopenings have added. */
export function calculateTimeline(
  values: ScheduleValues,
  grantedMs = 0,
): Timeline | null {
  if (!values.startsAt) {
    return null;
  }
  const startsAt = Date.parse(values.startsAt);
  const windowEndsAt = startsAt + Number(values.windowMinutes) * MINUTE_MS;
  return {
    enrolmentClosesAt: Date.parse(values.enrolmentClosesAt ?? values.startsAt),
    startsAt,
    windowEndsAt,
    lastDeadline:
      windowEndsAt + Number(values.durationMinutes) * MINUTE_MS + grantedMs,
    resultsAt: values.resultsAt ? Date.parse(values.resultsAt) : null,
  };
}

export function calculateGrantedMs(session: {
  windowEndsAt: string;
  durationMinutes: number;
  lastDeadline: string;
}): number {
  return (
    Date.parse(session.lastDeadline) -
    Date.parse(session.windowEndsAt) -
    session.durationMinutes * MINUTE_MS
  );
}

export function mayMissOfflineAnswers({
  resultsAt,
  lastDeadline,
}: Pick<Timeline, 'resultsAt' | 'lastDeadline'>): boolean {
  return (
    resultsAt !== null &&
    resultsAt < lastDeadline + GRACE_MS + OFFLINE_UPLOAD_MARGIN_MS
  );
}

function validateResultsTime(
  resultsAt: string | null,
  timeline: Timeline | null,
): string | null {
  if (!resultsAt) {
    return 'Enter a date and a time.';
  }
  const graceEnd = timeline ? timeline.lastDeadline + GRACE_MS : -Infinity;
  return Date.parse(resultsAt) > graceEnd
    ? null
    : `Choose a time after ${formatDateTime(graceEnd)}.`;
}

export function validateSchedule(
  values: ScheduleValues,
  grantedMs = 0,
): Record<string, string | null> {
  const timeline = calculateTimeline(values, grantedMs);
  return {
    startsAt: timeline ? null : 'Enter a date and a time.',
    enrolmentClosesAt:
      timeline && timeline.enrolmentClosesAt > timeline.windowEndsAt
        ? `Choose ${formatDateTime(timeline.windowEndsAt)} or earlier.`
        : null,
    windowMinutes: validateMinutes(values.windowMinutes, MAX_WINDOW_MINUTES),
    durationMinutes: validateMinutes(
      values.durationMinutes,
      MAX_DURATION_MINUTES,
    ),
    resultsAt: validateResultsTime(values.resultsAt, timeline),
  };
}

/** Converts values that `validateSchedule` has accepted. */
export function buildSchedule({
  startsAt,
  resultsAt,
  ...values
}: ScheduleValues): Schedule {
  if (!startsAt || !resultsAt) {
    throw new Error(
      `expected two instants: startsAt is ${startsAt}, resultsAt is ${resultsAt}`,
    );
  }
  return {
    startsAt,
    windowMinutes: Number(values.windowMinutes),
    durationMinutes: Number(values.durationMinutes),
    enrolmentClosesAt: values.enrolmentClosesAt ?? startsAt,
    resultsAt,
    proctored: values.proctored,
  };
}
