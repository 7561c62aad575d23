import { addMinutes, min } from 'date-fns';
import { and, desc, eq, gt, isNotNull, type SQL } from 'drizzle-orm';
import {
  runTransaction,
  type Database,
  type PooledDatabase,
} from '../../db/database.ts';
import {
  attempts,
  papers,
  students,
  type PaperRow,
} from '../../db/schema/index.ts';
import { NotFoundError } from '../../http/errors.ts';
import { freezePaper } from '../papers/paperFreeze.ts';
import type { ActiveStudent } from '../students/activeStudent.ts';
import type { StartInput } from './attempts.schemas.ts';
import { insertAttempt } from './insertAttempt.ts';

async function findLatestAttemptId(
  database: Database,
  filter: SQL | undefined,
): Promise<string | undefined> {
  const [attempt] = await database
    .select({ id: attempts.id })
    .from(attempts)
    .where(filter)
    .orderBy(desc(attempts.startedAt))
    .limit(1);
  return attempt?.id;
}

async function freezeMock(
  transaction: Database,
  paperId: string,
  classLevel: number | undefined,
  now: Date,
): Promise<PaperRow & { durationMinutes: number }> {
  const isAvailable = and(
    eq(papers.id, paperId),
    eq(papers.kind, 'mock'),
    isNotNull(papers.publishedAt),
    classLevel ? eq(papers.classLevel, classLevel) : undefined,
  );
  const [paper] = await transaction.select().from(papers).where(isAvailable);
  if (
    !paper?.durationMinutes ||
    !(await freezePaper(transaction, paperId, now))
  ) {
    throw new NotFoundError('paperId', paperId);
  }
  return { ...paper, durationMinutes: paper.durationMinutes };
}

/** Starts an attempt at a mock or resumes the one in progress, and returns its id. */
export function startMock(
  database: PooledDatabase,
  student: ActiveStudent,
  paperId: string,
  input: StartInput,
  now: Date,
): Promise<string> {
  // A mock that started offline already has responses queued under its own id, and may predate a class change.
  const isOfflineStart = input.startedAt !== undefined;
  const isOwnAttempt = and(
    eq(attempts.studentId, student.id),
    eq(attempts.paperId, paperId),
  );

  return runTransaction(database, async transaction => {
    // Serializes the student's starts, so that a repeated request finds the first one's attempt.
    await transaction
      .select({ id: students.id })
      .from(students)
      .where(eq(students.id, student.id))
      .for('no key update');
    if (
      await findLatestAttemptId(
        transaction,
        and(isOwnAttempt, eq(attempts.id, input.id)),
      )
    ) {
      return input.id;
    }
    const runningAttemptId = await findLatestAttemptId(
      transaction,
      and(
        isOwnAttempt,
        eq(attempts.status, 'inProgress'),
        gt(attempts.deadline, now),
      ),
    );
    if (runningAttemptId && !isOfflineStart) {
      await transaction
        .update(attempts)
        .set({ deviceId: input.deviceId })
        .where(eq(attempts.id, runningAttemptId));
      return runningAttemptId;
    }

    const { durationMinutes, shuffleQuestions } = await freezeMock(
      transaction,
      paperId,
      isOfflineStart ? undefined : student.classLevel,
      now,
    );
    const startedAt = min([input.startedAt ?? now, now]);
    await insertAttempt(transaction, input, {
      student,
      paperId,
      enrolmentId: null,
      shuffleQuestions,
      startedAt,
      deadline: addMinutes(startedAt, durationMinutes),
    });
    return input.id;
  });
}
