import { formatISO } from 'date-fns/formatISO';
import { subYears } from 'date-fns/subYears';

export const MAX_STUDENT_COUNT = 5;
export const CLASS_LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const MIN_AGE_YEARS = 3;
const MAX_AGE_YEARS = 20;
const AGE_BEFORE_CLASS_ONE = 5;

interface BirthDateRange {
  minimumDate: string;
  maximumDate: string;
  /** The birth date of a student of the usual age for `classLevel`. */
  initialDate: string;
}

export function getBirthDateRange(
  nowMs: number,
  classLevel = 5,
): BirthDateRange {
  function getBirthDate(ageYears: number): string {
    return formatISO(subYears(nowMs, ageYears), { representation: 'date' });
  }

  return {
    minimumDate: getBirthDate(MAX_AGE_YEARS),
    maximumDate: getBirthDate(MIN_AGE_YEARS),
    initialDate: getBirthDate(AGE_BEFORE_CLASS_ONE + classLevel),
  };
}
