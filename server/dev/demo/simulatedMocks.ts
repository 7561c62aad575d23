import { randomUUID } from 'node:crypto';
import { addSeconds, subDays } from 'date-fns';
import { and, eq, inArray } from 'drizzle-orm';
import type { PooledDatabase } from '../../src/db/database.ts';
import {
  attempts,
  students,
  type StudentRow,
} from '../../src/db/schema/index.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { startAttempt } from '../../src/modules/attempts/start.service.ts';
import { submitAttempt } from '../../src/modules/attempts/submit.service.ts';
import { createAccountSession } from '../../src/modules/auth/accountSessions.ts';
import type { StoredPaper } from '../../src/modules/papers/papers.queries.ts';

/** The test student's share of correct answers in each past attempt, oldest first. */
const TEST_STUDENT_ACCURACIES = [0.45, 0.6, 0.55, 0.75];

async function simulateMockAttempt(
  database: PooledDatabase,
  student: StudentRow,
  mock: StoredPaper,
  accuracy: number,
  startedAt: Date,
): Promise<void> {
  const deviceId = 'simulated';
  const responses = mock.questions.map(
    ({ id, correctIndex, options }, index) => {
      // Multiples of the golden ratio spread the wrong answers evenly through the paper.
      const isCorrect = ((index + accuracy * 10) * 0.618) % 1 < accuracy;
      const chosenIndex = isCorrect
        ? correctIndex
        : (correctIndex + 1) % options.length;
      return {
        questionId: id,
        chosenIndex,
        markedForReview: index % 7 === 3,
        timeSpentSec: 8 + Math.floor(Math.random() * 100),
        updatedAt: startedAt,
      };
    },
  );
  const submittedAt = addSeconds(
    startedAt,
    responses.reduce((total, { timeSpentSec }) => total + timeSpentSec, 0),
  );
  const session = await createAccountSession(
    database,
    { accountId: student.accountId, isPersistent: true },
    startedAt,
  );
  const requestedStudent = {
    accountSessionId: session.id,
    studentId: student.id,
  };
  const { id } = await startAttempt(
    database,
    requestedStudent,
    { id: randomUUID(), deviceId, paperId: mock.id, startedAt },
    startedAt,
  );
  await submitAttempt(
    database,
    requestedStudent,
    id,
    { deviceId, responses, submittedAt, reason: 'manual' },
    submittedAt,
  );
}

/** Gives the test student a history at one mock, and enough other first attempts to be compared with. */
export async function simulateMockHistory(
  { database, clock }: Dependencies,
  mock: StoredPaper,
  testStudent: StudentRow,
  otherStudentIds: string[],
): Promise<void> {
  if (
    (await database.$count(
      attempts,
      and(
        eq(attempts.paperId, mock.id),
        eq(attempts.studentId, testStudent.id),
      ),
    )) > 0
  ) {
    return;
  }
  const now = clock.getNow();
  for (const student of await database
    .select()
    .from(students)
    .where(inArray(students.id, otherStudentIds))) {
    await simulateMockAttempt(
      database,
      student,
      mock,
      0.2 + 0.35 * (Math.random() + Math.random()),
      subDays(now, 20),
    );
  }
  for (const [index, accuracy] of TEST_STUDENT_ACCURACIES.entries()) {
    await simulateMockAttempt(
      database,
      testStudent,
      mock,
      accuracy,
      subDays(now, 3 * (TEST_STUDENT_ACCURACIES.length - index)),
    );
  }
}
