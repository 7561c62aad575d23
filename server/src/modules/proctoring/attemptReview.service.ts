import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import {
  attempts,
  earlierAnswers,
  enrolments,
  examSessions,
  proctorEvents,
  replacedDevices,
  responses,
  reviewVerdicts,
  staffMembers,
  students,
  type AttemptRow,
  type EnrolmentRow,
} from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { calculateEarlierScore } from '../attempts/lateUpload.ts';
import { recordAudit } from '../audit/recordAudit.ts';
import { selectReview } from './review.queries.ts';
import type { AttemptReview } from './review.schemas.ts';
import { listFlags } from './reviewFlags.ts';
import { saveSeenFlags } from './seenFlags.ts';

export interface Reviewer {
  staff: { id: string };
  now: Date;
}

interface ExamAttempt {
  attempt: AttemptRow;
  enrolment: EnrolmentRow;
  studentId: string;
  accountId: string;
  proctored: boolean;
}

/** A mock, and the attempt of a deleted student, cannot be reviewed. */
async function loadExamAttempt(
  database: Database,
  attemptId: string,
): Promise<ExamAttempt> {
  const [row] = await database
    .select({
      attempt: attempts,
      enrolment: enrolments,
      studentId: students.id,
      accountId: students.accountId,
      proctored: examSessions.proctored,
    })
    .from(attempts)
    .innerJoin(students, eq(students.id, attempts.studentId))
    .innerJoin(enrolments, eq(enrolments.id, attempts.enrolmentId))
    .innerJoin(examSessions, eq(examSessions.id, enrolments.sessionId))
    .where(eq(attempts.id, attemptId));
  if (!row) {
    throw new NotFoundError('exam attempt', attemptId);
  }
  return row;
}

function listEvents(
  database: Database,
  attemptId: string,
): Promise<AttemptReview['events']> {
  const { id, type, at, level, deviceModel, fileKey } = proctorEvents;
  return database
    .select({
      id,
      type,
      at,
      level,
      deviceModel,
      hasSnapshot: isNotNull(fileKey).mapWith(Boolean),
    })
    .from(proctorEvents)
    .where(eq(proctorEvents.attemptId, attemptId))
    .orderBy(at, id);
}

async function listDevices(
  database: Database,
  attempt: AttemptRow,
): Promise<AttemptReview['devices']> {
  const earlierDevices = await database
    .select({
      deviceModel: replacedDevices.deviceModel,
      replacedAt: replacedDevices.replacedAt,
    })
    .from(replacedDevices)
    .where(eq(replacedDevices.attemptId, attempt.id))
    .orderBy(replacedDevices.replacedAt);
  return [
    ...earlierDevices,
    { deviceModel: attempt.deviceModel, replacedAt: null },
  ];
}

function listSharedAccountAttempts(
  database: Database,
  { attempt, accountId }: ExamAttempt,
): Promise<AttemptReview['sharedAccountAttempts']> {
  return database
    .select({
      attemptId: attempts.id,
      studentName: students.name,
      score: attempts.score,
    })
    .from(students)
    .innerJoin(attempts, eq(attempts.studentId, students.id))
    .where(
      and(
        eq(students.accountId, accountId),
        eq(attempts.paperId, attempt.paperId),
        ne(attempts.id, attempt.id),
      ),
    )
    .orderBy(students.name);
}

async function describeLateUpload(
  database: Database,
  attempt: AttemptRow,
): Promise<AttemptReview['lateUpload']> {
  if (!attempt.lateUploadAt) {
    return null;
  }
  const changedAnswers = await database
    .select({ questionId: earlierAnswers.questionId })
    .from(earlierAnswers)
    .innerJoin(
      responses,
      and(
        eq(responses.attemptId, attempt.id),
        eq(responses.questionId, earlierAnswers.questionId),
      ),
    )
    .where(
      and(
        eq(earlierAnswers.attemptId, attempt.id),
        sql`${responses.chosenIndex} is distinct from ${earlierAnswers.chosenIndex}`,
      ),
    );
  return {
    receivedAt: attempt.lateUploadAt,
    changedAnswerCount: changedAnswers.length,
    earlierScore: await calculateEarlierScore(database, attempt.id),
  };
}

async function findVerdict(
  database: Database,
  attemptId: string,
): Promise<AttemptReview['verdict']> {
  const { verdict, reason, reviewedAt, reviewerId } = reviewVerdicts;
  const [row] = await database
    .select({ verdict, reason, reviewedAt, reviewerName: staffMembers.name })
    .from(reviewVerdicts)
    .innerJoin(staffMembers, eq(staffMembers.id, reviewerId))
    .where(eq(reviewVerdicts.attemptId, attemptId));
  return row ?? null;
}

/** The flags are read before the events and answers, so the review shows the evidence for every flag that it lists. */
export async function loadAttemptReview(
  database: Database,
  attemptId: string,
): Promise<AttemptReview> {
  const examAttempt = await loadExamAttempt(database, attemptId);
  const { attempt, enrolment, studentId, proctored } = examAttempt;
  const { sessionId, school, city, state } = enrolment;
  const review = await selectReview(
    database,
    { paperId: attempt.paperId, proctored },
    attemptId,
  );
  return {
    ...attempt,
    ...review,
    sessionId,
    studentId,
    school,
    city,
    state,
    flags: listFlags(review),
    devices: await listDevices(database, attempt),
    events: await listEvents(database, attemptId),
    sharedAccountAttempts: await listSharedAccountAttempts(
      database,
      examAttempt,
    ),
    lateUpload: await describeLateUpload(database, attempt),
    verdict: await findVerdict(database, attemptId),
  };
}

/** Only an attempt's review lists its event ids, so no snapshot is viewed without an audit entry. */
export async function viewAttemptReview(
  database: Database,
  reviewer: Reviewer,
  attemptId: string,
): Promise<AttemptReview> {
  const review = await loadAttemptReview(database, attemptId);
  await recordAudit(database, reviewer, {
    action: 'attempt.viewed',
    targetId: attemptId,
    studentId: review.studentId,
  });
  await saveSeenFlags(database, reviewer.staff.id, review);
  return review;
}
