import { formatClassLevel } from './classLevels';
import { formatDate } from './formatDate';
import { joinParts } from './formatText';

/** "Mathematics Olympiad · Class 6 · 17 Jan 2027" */
export function formatSession(
  examTitle: string,
  { classLevel, startsAt }: { classLevel: number; startsAt: string },
): string {
  return joinParts(
    examTitle,
    formatClassLevel(classLevel),
    formatDate(startsAt),
  );
}
