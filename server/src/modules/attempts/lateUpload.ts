import { and, eq, sql } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import {
  attempts,
  earlierAnswers,
  examSessions,
  papers,
  responses,
} from '../../db/schema/index.ts';
import { scoreAttempts } from './scoring.ts';

/** FOR SHARE waits for a publication in progress, and blocks the next one until the transaction commits. */
export async function areResultsPublished(
  transaction: Database,
  attemptId: string,
): Promise<boolean> {
  const [session] = await transaction
    .select({ resultsPublishedAt: examSessions.resultsPublishedAt })
    .from(attempts)
    .innerJoin(papers, eq(papers.id, attempts.paperId))
    .innerJoin(examSessions, eq(examSessions.id, papers.sessionId))
    .where(eq(attempts.id, attemptId))
    .for('share', { of: examSessions });
  return Boolean(session?.resultsPublishedAt);
}

/** Flags the attempt, and keeps the answer that each question had before its first late change. */
export async function recordLateUpload(
  transaction: Database,
  attemptId: string,
  answerChanges: { questionId: string; storedIndex: number | null }[],
  now: Date,
): Promise<void> {
  const rows = answerChanges.map(({ questionId, storedIndex }) => ({
    attemptId,
    questionId,
    chosenIndex: storedIndex,
  }));
  await transaction.insert(earlierAnswers).values(rows).onConflictDoNothing();
  await transaction
    .update(attempts)
    .set({ lateUploadAt: now })
    .where(eq(attempts.id, attemptId));
}

/** The score that the row of `attempts` in scope would have without its late changes. */
export const earlierScoreSql = sql<number>`(
  select coalesce(sum(coalesce(
    marking.option_marks[1 + case when earlier_answers.attempt_id is null then responses.chosen_index else earlier_answers.chosen_index end],
    marking.blank_marks
  )), 0)
  from question_markings as marking
  left join responses on responses.attempt_id = attempts.id and responses.question_id = marking.question_id
  left join earlier_answers on earlier_answers.attempt_id = attempts.id and earlier_answers.question_id = marking.question_id
  where marking.paper_id = attempts.paper_id
)`;

export async function calculateEarlierScore(
  database: Database,
  attemptId: string,
): Promise<number> {
  const rows = await queryRows<{ score: number }>(
    database,
    sql`select ${earlierScoreSql} as score from attempts where id = ${attemptId}`,
  );
  return getFirstRow(rows).score;
}

/** Undoes the late changes. Their `updatedAt` stays, so that a repeated batch cannot apply them again. */
export async function restoreEarlierAnswers(
  transaction: Database,
  attemptId: string,
): Promise<void> {
  const isPublished = await areResultsPublished(transaction, attemptId);
  await transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(eq(attempts.id, attemptId))
    .for('no key update');
  await transaction
    .update(responses)
    .set({ chosenIndex: sql`${earlierAnswers.chosenIndex}` })
    .from(earlierAnswers)
    .where(
      and(
        eq(earlierAnswers.attemptId, attemptId),
        eq(responses.attemptId, attemptId),
        eq(responses.questionId, earlierAnswers.questionId),
      ),
    );
  // A published score changes only when the results are republished.
  if (!isPublished) {
    await scoreAttempts(transaction, [attemptId]);
  }
}
