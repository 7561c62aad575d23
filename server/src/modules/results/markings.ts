import { eq, sql, type SQL } from 'drizzle-orm';
import { queryRows, type Database } from '../../db/database.ts';
import {
  questionResults,
  type QuestionResultRow,
} from '../../db/schema/index.ts';

/** What each response to one question is worth. */
export type Marking = Pick<
  QuestionResultRow,
  | 'questionId'
  | 'rule'
  | 'acceptedIndexes'
  | 'maxMarks'
  | 'blankMarks'
  | 'optionMarks'
  | 'correctionReason'
>;

/** Selects a `Marking` per question, with every key correction applied, whether or not it is published. */
export function buildLatestMarkingsSql(paperId: string | SQL): SQL {
  return sql`
    select question_id as "questionId", marking.rule, marking.accepted_indexes as "acceptedIndexes",
      max_marks as "maxMarks", blank_marks as "blankMarks", option_marks as "optionMarks",
      key_corrections.reason as "correctionReason"
    from question_markings as marking
    left join key_corrections using (question_id)
    where marking.paper_id = ${paperId}`;
}

/** Selects a `Marking` per question, as a result version applied it. */
export function buildVersionMarkingsSql(versionId: string | SQL): SQL {
  return sql`
    select question_id as "questionId", rule, accepted_indexes as "acceptedIndexes",
      max_marks as "maxMarks", blank_marks as "blankMarks", option_marks as "optionMarks",
      correction_reason as "correctionReason"
    from question_results
    where question_results.version_id = ${versionId}`;
}

export function loadLatestMarkings(
  database: Database,
  paperId: string,
): Promise<Marking[]> {
  return queryRows<Marking>(database, buildLatestMarkingsSql(paperId));
}

/** The markings that a result version applied, each with its cohort's totals. */
export function loadQuestionResults(
  database: Database,
  versionId: string,
): Promise<QuestionResultRow[]> {
  return database
    .select()
    .from(questionResults)
    .where(eq(questionResults.versionId, versionId));
}

export function getMarking<Item extends Marking>(
  markings: Item[],
  questionId: string,
): Item {
  const marking = markings.find(
    candidate => candidate.questionId === questionId,
  );
  if (!marking) {
    throw new Error(`question ${questionId} has no marking`);
  }
  return marking;
}
