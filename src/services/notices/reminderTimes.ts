import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Schemas } from '../api';

const LEAD_TIMES = [
  { kind: 'dayBefore', leadMs: millisecondsInDay },
  { kind: 'minutesBefore', leadMs: 15 * millisecondsInMinute },
] as const;

// notifee schedules at most 50 on Android, and iOS keeps 64.
const MAX_REMINDER_COUNT = 50;

export interface ReminderTime {
  kind: (typeof LEAD_TIMES)[number]['kind'];
  exam: Schemas['UpcomingExam'];
  serverTimeMs: number;
}

/** The reminders after `earliestTimeMs`, soonest first. */
export function listReminderTimes(
  exams: Schemas['UpcomingExam'][],
  earliestTimeMs: number,
): ReminderTime[] {
  return exams
    .flatMap(exam =>
      LEAD_TIMES.map(({ kind, leadMs }) => ({
        kind,
        exam,
        serverTimeMs: Date.parse(exam.startsAt) - leadMs,
      })),
    )
    .filter(({ serverTimeMs }) => serverTimeMs > earliestTimeMs)
    .sort((first, second) => first.serverTimeMs - second.serverTimeMs)
    .slice(0, MAX_REMINDER_COUNT);
}
