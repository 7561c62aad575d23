import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, queryRows, type Database } from '../../db/database.ts';
import {
  attempts,
  earlierAnswers,
  examSessions,
  papers,
  responses,
} from '../../db/schema/index.ts';
import {
  buildLatestMarkingsSql,
  buildVersionMarkingsSql,
} from '../results/markings.ts';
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

/** The score that the row of `attempts` in scope would have without its late changes. `markingsSql` selects its paper's `Marking` rows. */
export function buildEarlierScoreSql(markingsSql: SQL): SQL {
  return sql`(
    select coalesce(sum(coalesce(
      "optionMarks"[1 + case when earlier_answers.attempt_id is null then responses.chosen_index else earlier_answers.chosen_index end],
      "blankMarks"
    )), 0)
    from (${markingsSql}) as marking
    left join responses on responses.attempt_id = attempts.id and responses.question_id = marking."questionId"
    left join earlier_answers on earlier_answers.attempt_id = attempts.id and earlier_answers.question_id = marking."questionId"
  )`;
}

/** Uses the key of the attempt's stored score: the published one, or the latest before the first publication. */
export async function calculateEarlierScore(
  database: Database,
  attemptId: string,
): Promise<number> {
  const rows = await queryRows<{ score: number }>(
    database,
    sql`
      select case when published.version_id is null
        then ${buildEarlierScoreSql(buildLatestMarkingsSql(sql`attempts.paper_id`))}
        else ${buildEarlierScoreSql(buildVersionMarkingsSql(sql`published.version_id`))}
      end as score
      from attempts
      left join published_results as published on published.attempt_id = attempts.id
      where attempts.id = ${attemptId}`,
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
