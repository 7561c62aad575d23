import type { Schemas } from '../../api/types';
import type { StatusAppearance } from '../../components/StatusBadge';

type StaffNotice = Schemas['StaffNotice'];

const RELATIONS_TO_EXAM: Record<StaffNotice['kind'], string> = {
  announcement: 'enrolled in',
  resultPublished: 'who sat',
  resultRevised: 'with a changed result in',
  sessionRescheduled: 'who were enrolled in',
  sessionCancelled: 'who were enrolled in',
};

/** "All students", "Class 6 students enrolled in Science Olympiad" */
export function describeAudience({
  kind,
  exam,
  classLevel,
}: Pick<StaffNotice, 'kind' | 'exam' | 'classLevel'>): string {
  const students = classLevel ? `Class ${classLevel} students` : 'All students';
  return exam
    ? `${students} ${RELATIONS_TO_EXAM[kind]} ${exam.title}`
    : students;
}

export function getNoticeStatus({
  isPublished,
}: StaffNotice): StatusAppearance {
  return isPublished
    ? { label: 'Published', color: 'green' }
    : { label: 'Scheduled', color: 'blue' };
}
