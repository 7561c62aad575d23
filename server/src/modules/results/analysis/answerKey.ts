import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { getFirstRow, type Database } from '../../../db/database.ts';
import { resultVersions, type CohortTotals } from '../../../db/schema/index.ts';
import { toQuestion } from '../../papers/paperContent.ts';
import {
  getSectionName,
  loadStoredPaper,
  mergeFormulas,
} from '../../papers/papers.queries.ts';
import type { Formulas, Question } from '../../papers/papers.schemas.ts';
import {
  getMarking,
  loadLatestMarkings,
  loadQuestionResults,
  type Marking,
} from '../markings.ts';

const MAX_CACHE_CHARACTER_COUNT = 24_000_000;

export interface KeyedQuestion {
  question: Question;
  explanation: string;
  marking: Marking;
}

/** A paper with the key that its students may see. */
export interface AnswerKey {
  /** In paper order. */
  questions: KeyedQuestion[];
  formulas: Formulas;
  sections: { name: string; advice: string }[];
  /** The totals of an exam's result version. Null for a mock, whose cohort keeps growing. */
  publishedCohort: CohortTotals | null;
}

export interface AnswerKeySource {
  paperId: string;
  paperVersion: number;
  /** An exam's result version. Null for a mock, whose key cannot be corrected. */
  versionId: string | null;
}

async function loadMarkings(
  database: Database,
  { paperId, versionId }: AnswerKeySource,
): Promise<{ markings: Marking[]; publishedCohort: CohortTotals | null }> {
  if (!versionId) {
    return {
      markings: await loadLatestMarkings(database, paperId),
      publishedCohort: null,
    };
  }
  const { scoreCounts } = getFirstRow(
    await database
      .select()
      .from(resultVersions)
      .where(eq(resultVersions.id, versionId)),
  );
  const markings = await loadQuestionResults(database, versionId);
  const totalsByQuestionId = Object.fromEntries(
    markings.map(row => [row.questionId, row]),
  );
  return { markings, publishedCohort: { scoreCounts, totalsByQuestionId } };
}

async function readAnswerKey(
  database: Database,
  source: AnswerKeySource,
): Promise<AnswerKey> {
  const paper = await loadStoredPaper(database, source.paperId);
  const { markings, publishedCohort } = await loadMarkings(database, source);
  const questions = paper.questions.map(row => {
    const marking = getMarking(markings, row.id);
    const isAuthorKeyAccepted =
      marking.rule === 'acceptOptions' &&
      marking.acceptedIndexes.includes(row.correctIndex);
    return {
      question: toQuestion(row, getSectionName(paper, row)),
      explanation: isAuthorKeyAccepted ? row.explanation : '',
      marking,
    };
  });
  return {
    questions,
    formulas: mergeFormulas(paper),
    sections: paper.sections,
    publishedCohort,
  };
}

// Attempted questions are frozen and a published version never changes, so an entry is never stale.
const answerKeyCache = new LRUCache<string, AnswerKey>({
  maxSize: MAX_CACHE_CHARACTER_COUNT,
  sizeCalculation: answerKey => JSON.stringify(answerKey).length,
});

export async function loadAnswerKey(
  database: Database,
  source: AnswerKeySource,
): Promise<AnswerKey> {
  const cacheKey = `${source.paperId}:${source.paperVersion}:${source.versionId}`;
  const cachedAnswerKey = answerKeyCache.get(cacheKey);
  if (cachedAnswerKey) {
    return cachedAnswerKey;
  }
  const answerKey = await readAnswerKey(database, source);
  answerKeyCache.set(cacheKey, answerKey);
  return answerKey;
}
