import type { Schemas } from '../../api/types';
import { formatClassLevel } from '../../utils/classLevels';
import { formatDateTime } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { capitalizeText, joinParts } from '../../utils/formatText';
import { getOptionLetter } from '../../utils/optionLetters';

type AuditEntry = Schemas['AuditEntry'];

const ISO_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const ACTION_LABELS: Partial<Record<string, string>> = {
  'staff.signedIn': 'Signed in',
  'staff.passwordReset': 'Reset their password',
  'staff.invited': 'Invited a colleague',
  'staff.invitationAccepted': 'Accepted their invitation',
  'staff.roleChanged': 'Changed a colleague’s role',
  'staff.deactivated': 'Deactivated a colleague',
  'staff.reactivated': 'Reactivated a colleague',
  'exam.created': 'Added an exam',
  'exam.updated': 'Edited an exam',
  'exam.deleted': 'Deleted an exam',
  'syllabus.saved': 'Saved a syllabus',
  'paper.created': 'Created a paper',
  'paper.updated': 'Changed a paper’s settings',
  'paper.published': 'Published a paper',
  'paper.unpublished': 'Unpublished a paper',
  'paper.exported': 'Exported a paper',
  'paper.deleted': 'Deleted a paper',
  'paper.questionAdded': 'Added a question',
  'paper.questionUpdated': 'Edited a question',
  'paper.questionMoved': 'Moved a question',
  'paper.questionDeleted': 'Deleted a question',
  'paper.questionsImported': 'Imported questions',
  'image.uploaded': 'Uploaded an image',
  'session.scheduled': 'Scheduled a session',
  'session.updated': 'Changed a session',
  'session.cancelled': 'Cancelled a session',
  'session.extended': 'Gave extra time',
  'attempt.reopened': 'Reopened an attempt',
  'attempt.viewed': 'Viewed an attempt’s snapshots',
  'attempt.cleared': 'Cleared an attempt',
  'attempt.disqualified': 'Disqualified an attempt',
  'attempt.answersRestored': 'Restored earlier answers',
  'results.held': 'Held results',
  'results.released': 'Released results for publication',
  'results.published': 'Published results',
  'results.keyCorrected': 'Corrected a key',
  'results.keyCorrectionRemoved': 'Restored the author’s key',
  'results.republicationRequested': 'Asked to republish results',
  'results.republished': 'Republished results',
  'results.exported': 'Exported results',
  'notice.published': 'Published a notice',
  'notice.scheduled': 'Scheduled a notice',
  'notice.updated': 'Edited a notice',
  'notice.deleted': 'Deleted a notice',
  'student.classCorrected': 'Corrected a student’s class',
  'deletionRequest.completed': 'Completed a deletion request',
};

const DETAIL_LABELS: Partial<Record<string, string>> = {
  acceptedIndexes: 'Accepted options',
  classLevel: 'Class',
  previousClassLevel: 'Previous class',
  minClass: 'Lowest class',
  maxClass: 'Highest class',
  email: 'Email address',
  startsAt: 'Start',
  resultsAt: 'Results',
  enrolmentClosesAt: 'Enrolment closes',
};

const SECTION_PATHS_BY_TARGET_TYPE: Partial<Record<string, string>> = {
  exam: '/exams',
  syllabus: '/exams',
  paper: '/papers',
  session: '/sessions',
  results: '/results',
  notice: '/notices',
};

/** "keyCorrected" becomes "key corrected". */
function splitCamelCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
}

export function describeAction(action: string): string {
  return (
    ACTION_LABELS[action] ??
    capitalizeText(splitCamelCase(action).replace('.', ': '))
  );
}

function formatValue(value: unknown): string {
  if (value === null || value === '') {
    return 'None';
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (Array.isArray(value)) {
    return value.map(formatValue).join('; ');
  }
  if (typeof value === 'object') {
    return listDetails(value)
      .map(detail => `${detail.label}: ${detail.value}`)
      .join(', ');
  }
  const text = String(value);
  return ISO_INSTANT.test(text) ? formatDateTime(text) : text;
}

function formatDetail(name: string, value: unknown): string {
  if (name === 'acceptedIndexes' && Array.isArray(value)) {
    return value.map(getOptionLetter).join(', ');
  }
  return name === 'rule'
    ? capitalizeText(splitCamelCase(String(value)))
    : formatValue(value);
}

/** Ids are left out: they mean nothing to a reader. */
export function listDetails(
  details: object,
): { label: string; value: string }[] {
  return Object.entries(details)
    .filter(([name]) => name !== 'id' && !name.endsWith('Id'))
    .map(([name, value]) => ({
      label: DETAIL_LABELS[name] ?? capitalizeText(splitCamelCase(name)),
      value: formatDetail(name, value),
    }));
}

/** Names what an entry is about: "Rohan Verma · Mathematics Olympiad · Class 6 · 10 min". */
export function describeTarget({ student, details }: AuditEntry): string {
  const {
    title,
    email,
    role,
    classLevel,
    questionNumber,
    questionCount,
    minutes,
  } = details;
  return joinParts(
    student?.name,
    ...[title, email, role].filter(value => typeof value === 'string'),
    typeof classLevel === 'number' && formatClassLevel(classLevel),
    typeof questionNumber === 'number' && `Question ${questionNumber}`,
    typeof questionCount === 'number' && formatCount(questionCount, 'question'),
    typeof minutes === 'number' && `${minutes} min`,
  );
}

/** The page of an entry's student or target, or null when there is none. */
export function getTargetPath({
  action,
  student,
  targetId,
}: AuditEntry): string | null {
  if (student) {
    return `/students/${student.id}`;
  }
  const [targetType = '', verb] = action.split('.');
  const sectionPath = SECTION_PATHS_BY_TARGET_TYPE[targetType];
  const isRemoved = verb === 'deleted' || verb === 'cancelled';
  return sectionPath && targetId && !isRemoved
    ? `${sectionPath}/${targetId}`
    : null;
}
