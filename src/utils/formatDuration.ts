import {
  secondsInDay,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';
import { i18n } from '../i18n';
import { padTwoDigits } from './formatDate';

export interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

/** Rounds up to a whole second, so that a countdown reads 0 only at its end. */
export function splitDuration(durationSec: number): DurationParts {
  const totalSec = Math.max(0, Math.ceil(durationSec));
  return {
    days: Math.floor(totalSec / secondsInDay),
    hours: Math.floor((totalSec % secondsInDay) / secondsInHour),
    minutes: Math.floor((totalSec % secondsInHour) / secondsInMinute),
    seconds: totalSec % secondsInMinute,
  };
}

/** "51 min 40 s": the largest unit, and the next one unless it is 0. */
export function formatDuration(durationSec: number): string {
  const parts = splitDuration(durationSec);
  const largestIndex = UNITS.findIndex(unit => parts[unit] > 0);
  if (largestIndex === -1) {
    return i18n.t('dates.units.seconds', { count: 0 });
  }
  return UNITS.slice(largestIndex, largestIndex + 2)
    .filter(unit => parts[unit] > 0)
    .map(unit => i18n.t(`dates.units.${unit}`, { count: parts[unit] }))
    .join(' ');
}

/** "42:18", or "1:02:18" from one hour. */
export function formatCountdown(remainingSec: number): string {
  const { days, hours, minutes, seconds } = splitDuration(remainingSec);
  const totalHours = days * 24 + hours;
  const clockText = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return totalHours > 0 ? `${totalHours}:${clockText}` : clockText;
}
