import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { i18n } from '../i18n';

/** An ISO string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

// IST has no daylight saving, so a fixed offset replaces the time zone support that Hermes lacks.
const IST_OFFSET_MS = 5.5 * millisecondsInHour;
const MAX_RELATIVE_DAY_COUNT = 6;

/** Returns a Date whose UTC fields are the IST wall-clock time of `instant`. */
function shiftToIst(instant: Instant): Date {
  return new Date(new Date(instant).getTime() + IST_OFFSET_MS);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function getDayPeriod(hour: number): string {
  if (hour < 4) {
    return i18n.t('dates.periods.afterMidnight');
  }
  if (hour < 12) {
    return i18n.t('dates.periods.morning');
  }
  if (hour < 16) {
    return i18n.t('dates.periods.afternoon');
  }
  return i18n.t(hour < 20 ? 'dates.periods.evening' : 'dates.periods.night');
}

/** "17 Jan", with a no-break space. */
export function formatShortDate(instant: Instant): string {
  const date = shiftToIst(instant);
  const months = i18n.t('dates.months', { returnObjects: true });
  return `${date.getUTCDate()}\u00A0${months[date.getUTCMonth()]}`;
}

/** "Sun 17 Jan" */
export function formatDate(instant: Instant): string {
  const weekdays = i18n.t('dates.weekdays', { returnObjects: true });
  return `${weekdays[shiftToIst(instant).getUTCDay()]} ${formatShortDate(instant)}`;
}

/** "17 Jan 2027" */
export function formatFullDate(instant: Instant): string {
  return `${formatShortDate(instant)} ${shiftToIst(instant).getUTCFullYear()}`;
}

/** "10:00 am", in IST but unlabelled: the sentence around it names the zone. */
export function formatTime(
  instant: Instant,
  { hasSeconds = false } = {},
): string {
  const date = shiftToIst(instant);
  const hour = date.getUTCHours();
  const parts = [hour % 12 || 12, padTwoDigits(date.getUTCMinutes())];
  if (hasSeconds) {
    parts.push(padTwoDigits(date.getUTCSeconds()));
  }
  return i18n.t('dates.time', {
    time: parts.join(':'),
    period: getDayPeriod(hour),
  });
}

/** "Sun 17 Jan, 10:00 am IST" */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)} IST`;
}

/** "17 Jan, 10:52:07 am IST" */
export function formatTimestamp(instant: Instant): string {
  return `${formatShortDate(instant)}, ${formatTime(instant, { hasSeconds: true })} IST`;
}

/** Counts the IST midnights from `start` to `end`; negative when `end` is earlier. */
export function countCalendarDays(start: Instant, end: Instant): number {
  const getDayIndex = (instant: Instant): number =>
    Math.floor(shiftToIst(instant).getTime() / millisecondsInDay);
  return getDayIndex(end) - getDayIndex(start);
}

/** "2 hours ago", or the date once it is a week old. */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  const elapsedMs = new Date(now).getTime() - new Date(instant).getTime();
  if (elapsedMs < millisecondsInMinute) {
    return i18n.t('dates.justNow');
  }
  if (elapsedMs < millisecondsInHour) {
    return i18n.t('dates.minutesAgo', {
      count: Math.floor(elapsedMs / millisecondsInMinute),
    });
  }
  if (elapsedMs < millisecondsInDay) {
    return i18n.t('dates.hoursAgo', {
      count: Math.floor(elapsedMs / millisecondsInHour),
    });
  }
  const dayCount = countCalendarDays(instant, now);
  return dayCount > MAX_RELATIVE_DAY_COUNT
    ? formatFullDate(instant)
    : i18n.t('dates.daysAgo', { count: dayCount });
}
