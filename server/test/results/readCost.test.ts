import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  getFirstRow,
  queryRows,
  runTransaction,
  type Database,
} from '../../src/db/database.ts';
import { accountSessions } from '../../src/db/schema/index.ts';
import { analyzeAttempt } from '../../src/modules/results/analysis/stats.service.ts';
import type { ExamCandidate } from '../support/candidate.ts';
import { setUpServer } from '../support/setUpServer.ts';
import { sitExam } from './cohort.ts';

const server = await setUpServer();
const { database } = server.dependencies;

/** One student's attempt, and copies of it that are linked to no student. */
async function createCohort(candidateCount: number) {
  const cohort = await sitExam(server, 2, { Asha: 'AB' });
  const { attemptId } = cohort.candidates.Asha;
  await database.execute(sql`
    with copies as (
      insert into enrolments (id, session_id, status, state, created_at)
      select gen_random_uuid(), session_id, status, state, created_at
      from enrolments, generate_series(2, ${candidateCount})
      where session_id = ${cohort.session.id}
      returning id
    ), copied_attempts as (
      insert into attempts (id, enrolment_id, paper_id, status, started_at, deadline, last_seen_at, submitted_at, finalized_at, score)
      select copies.id, copies.id, paper_id, status, started_at, deadline, last_seen_at, submitted_at, finalized_at, score
      from attempts, copies
      where attempts.id = ${attemptId}
    )
    insert into responses (attempt_id, question_id, chosen_index, marked_for_review, time_spent_sec, updated_at)
    select copies.id, question_id, chosen_index, marked_for_review, time_spent_sec, updated_at
    from responses, copies
    where attempt_id = ${attemptId}`);
  return cohort;
}

async function getReadRowCount(transaction: Database) {
  const rows = await queryRows<{ rowCount: number }>(
    transaction,
    sql`select sum(seq_tup_read + idx_tup_fetch) as "rowCount" from pg_stat_xact_user_tables
      where relname in ('attempts', 'enrolments', 'responses', 'attempt_results')`,
  );
  return getFirstRow(rows).rowCount;
}

async function countRowsReadByStats({ student, attemptId }: ExamCandidate) {
  const accountSession = getFirstRow(
    await database
      .select()
      .from(accountSessions)
      .where(eq(accountSessions.accountId, student.accountId)),
  );
  return runTransaction(database, async transaction => {
    const initialCount = await getReadRowCount(transaction);
    await analyzeAttempt(
      transaction,
      { accountSessionId: accountSession.id, studentId: student.id },
      attemptId,
    );
    return (await getReadRowCount(transaction)) - initialCount;
  });
}

it("reads only the student's own rows in a cohort of 2,000", async () => {
  const cohort = await createCohort(2000);
  await cohort.publishResults();
  await database.execute(sql`analyze attempts, responses, attempt_results`);

  // The attempt, its result and its 2 responses.
  expect(await countRowsReadByStats(cohort.candidates.Asha)).toBe(4);
});
