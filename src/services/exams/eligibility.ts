import type { Schemas } from '../api';

/** For display only: the server decides whether an enrolment is allowed. */
export function isExamForClass(
  { minClass, maxClass }: Schemas['Exam'],
  classLevel: number,
): boolean {
  return minClass <= classLevel && classLevel <= maxClass;
}
