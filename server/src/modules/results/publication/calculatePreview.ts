import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { getFirstRow, type Database } from '../../../db/database.ts';
import {
  questionResults,
  resultVersions,
  type ResultVersionRow,
} from '../../../db/schema/index.ts';
import { groupItems, sumBy } from '../aggregation.ts';
import {
  insertAttemptResults,
  scorePaperAttempts,
  selectAppliedMarkings,
  selectCohortSummary,
  selectResponseTotals,
} from './calculation.queries.ts';

async function insertQuestionResults(
  transaction: Database,
  versionId: string,
): Promise<void> {
  const markings = await selectAppliedMarkings(transaction);
  const totalsByQuestionId = new Map(
    groupItems(
      await selectResponseTotals(transaction),
      ({ questionId }) => questionId,
    ),
  );
  const rows = markings.map(marking => {
    const totals = totalsByQuestionId.get(marking.questionId) ?? [];
    const optionTotals = marking.optionMarks.map((_, optionIndex) =>
      totals.find(({ chosenIndex }) => chosenIndex === optionIndex),
    );
    return {
      ...marking,
      versionId,
      optionCounts: optionTotals.map(option => option?.count ?? 0),
      optionScoreSums: optionTotals.map(option => option?.scoreSum ?? 0),
      timeSpentSec: sumBy(totals, ({ timeSpentSec }) => timeSpentSec),
      visitorCount: sumBy(totals, ({ visitorCount }) => visitorCount),
    };
  });
  await transaction.insert(questionResults).values(rows);
}

export function buildPreviewCondition(sessionId: string): SQL | undefined {
  return and(
    eq(resultVersions.sessionId, sessionId),
    isNull(resultVersions.publishedAt),
  );
}

/** Scores and ranks the session into an unpublished version, which replaces the earlier preview. */
export async function calculatePreview(
  transaction: Database,
  sessionId: string,
  paperId: string,
  now: Date,
): Promise<ResultVersionRow> {
  await transaction
    .delete(resultVersions)
    .where(buildPreviewCondition(sessionId));
  const publishedCount = await transaction.$count(
    resultVersions,
    eq(resultVersions.sessionId, sessionId),
  );

  await scorePaperAttempts(transaction, paperId);
  const summary = await selectCohortSummary(transaction);
  const preview = getFirstRow(
    await transaction
      .insert(resultVersions)
      .values({
        ...summary,
        sessionId,
        version: publishedCount + 1,
        calculatedAt: now,
      })
      .returning(),
  );
  await insertQuestionResults(transaction, preview.id);
  const changeCounts = await insertAttemptResults(transaction, preview);
  await transaction
    .update(resultVersions)
    .set(changeCounts)
    .where(eq(resultVersions.id, preview.id));
  return { ...preview, ...changeCounts };
}
