import { millisecondsInMinute } from 'date-fns/constants';
import type { Schemas } from '../api';

export const PHOTO_LEAD_MINUTES = 15;

export interface EntryTimes {
  photoOpensAtMs: number;
  opensAtMs: number;
  closesAtMs: number;
}

/** For display only: the server decides whether a start is in time. */
export function getEntryTimes({
  startsAt,
  windowEndsAt,
}: Schemas['ExamSession']): EntryTimes {
  const opensAtMs = Date.parse(startsAt);
  return {
    photoOpensAtMs: opensAtMs - PHOTO_LEAD_MINUTES * millisecondsInMinute,
    opensAtMs,
    closesAtMs: Date.parse(windowEndsAt),
  };
}
