import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';
import { preventWrapping } from './formatText';

dayjs.extend(utc);
// Deadlines are counted in days, so no distance is rounded to months or years.
dayjs.extend(relativeTime, {
  thresholds: [
    { l: 's', r: 59, d: 'second' },
    { l: 'm', r: 1, d: 'minute' },
    { l: 'mm', r: 59 },
    { l: 'h', r: 1, d: 'hour' },
    { l: 'hh', r: 47 },
    { l: 'dd', d: 'day' },
  ],
});

/** An ISO string or epoch milliseconds. */
type Instant = string | number;

const IST_OFFSET_MINUTES = 330;

function formatInIst(instant: Instant, template: string): string {
  return dayjs
    .utc(new Date(instant))
    .add(IST_OFFSET_MINUTES, 'minute')
    .format(template);
}

/** "17 Jan 2027" */
export function formatDate(instant: Instant): string {
  return preventWrapping(formatInIst(instant, 'D MMM YYYY'));
}

/** "10:00 am", in IST but unlabelled: the text around it names the zone. */
export function formatTime(
  instant: Instant,
  { hasSeconds = false } = {},
): string {
  return preventWrapping(
    formatInIst(instant, hasSeconds ? 'h:mm:ss a' : 'h:mm a'),
  );
}

/** "Sun 17 Jan 2027, 10:00 am IST" */
export function formatDateTime(instant: Instant): string {
  return ['ddd D MMM YYYY', 'h:mm a [IST]']
    .map(template => preventWrapping(formatInIst(instant, template)))
    .join(', ');
}

/** "in 9 days", "5 minutes ago" */
export function formatRelativeTime(instant: Instant, now: Instant): string {
  return preventWrapping(dayjs(instant).from(now));
}

/** Returns the IST wall-clock time in the format of a datetime-local input. */
export function formatIstInputValue(instant: Instant): string {
  return formatInIst(instant, 'YYYY-MM-DDTHH:mm');
}

/** Reads the value of a datetime-local input as IST, and returns an ISO string. */
export function parseIstInputValue(inputValue: string): string {
  return new Date(`${inputValue}+05:30`).toISOString();
}
