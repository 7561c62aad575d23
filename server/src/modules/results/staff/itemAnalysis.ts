import {
  runReadOnlyTransaction,
  type PooledDatabase,
} from '../../../db/database.ts';
import type {
  QuestionResultRow,
  ResultVersionRow,
} from '../../../db/schema/index.ts';
import {
  getSectionName,
  loadStoredPaper,
  mergeFormulas,
} from '../../papers/papers.queries.ts';
import { sumBy } from '../aggregation.ts';
import { getMarking, loadQuestionResults } from '../markings.ts';
import type { ItemAnalysis, ItemStatistics } from '../results.admin.schemas.ts';
import { sumScores } from '../scoreStatistics.ts';
import { loadVersion } from './sessionResults.ts';

/** Differences below this are floating-point error. */
const EPSILON = 1e-9;

/** The candidates who gave the same response to a question. */
interface ResponseGroup {
  count: number;
  /** What that response is worth. */
  marks: number;
  /** The sum of their total scores. */
  scoreSum: number;
}

/** The cohort's scores on the rest of the paper: the total score minus one question's marks. */
interface RestScores {
  candidateCount: number;
  mean: number;
  variance: number;
}

function getOptionGroups({
  optionMarks,
  optionCounts,
  optionScoreSums,
}: QuestionResultRow): ResponseGroup[] {
  return optionMarks.map((marks, index) => ({
    marks,
    count: optionCounts[index] ?? 0,
    scoreSum: optionScoreSums[index] ?? 0,
  }));
}

function countMembers(groups: ResponseGroup[]): number {
  return sumBy(groups, ({ count }) => count);
}

function sumRestScores(groups: ResponseGroup[]): number {
  return sumBy(
    groups,
    ({ count, marks, scoreSum }) => scoreSum - count * marks,
  );
}

/** `groups` covers the whole cohort. Σ(score − marks)² expands to Σscore² − 2·Σ(marks·score) + Σmarks². */
function describeRestScores(
  { candidateCount, scoreCounts }: ResultVersionRow,
  groups: ResponseGroup[],
): RestScores {
  const squareSum =
    sumBy(scoreCounts, ({ score, count }) => count * score ** 2) +
    sumBy(
      groups,
      ({ count, marks, scoreSum }) => count * marks ** 2 - 2 * marks * scoreSum,
    );
  const mean = sumRestScores(groups) / candidateCount;
  return {
    candidateCount,
    mean,
    variance: squareSum / candidateCount - mean ** 2,
  };
}

/** Correlates membership of `groups` with the rest score. Null when either does not vary. */
function calculatePointBiserial(
  { candidateCount, mean, variance }: RestScores,
  groups: ResponseGroup[],
): number | null {
  const memberCount = countMembers(groups);
  if (
    memberCount === 0 ||
    memberCount === candidateCount ||
    variance < EPSILON
  ) {
    return null;
  }
  const memberMean = sumRestScores(groups) / memberCount;
  return (
    ((memberMean - mean) / Math.sqrt(variance)) *
    Math.sqrt(memberCount / (candidateCount - memberCount))
  );
}

/** The distractor with the highest correlation, when that exceeds the key's. A key that nobody chose counts as 0. */
function findSuspectedKey(
  options: ItemStatistics['options'],
  acceptedIndexes: number[],
  keyCorrelation: number | null,
): number | null {
  const [bestDistractor] = options
    .flatMap(({ pointBiserial }, index) =>
      pointBiserial === null || acceptedIndexes.includes(index)
        ? []
        : [{ index, pointBiserial }],
    )
    .sort((first, second) => second.pointBiserial - first.pointBiserial);
  return bestDistractor &&
    bestDistractor.pointBiserial > (keyCorrelation ?? 0) + EPSILON
    ? bestDistractor.index
    : null;
}

function analyzeItem(
  version: ResultVersionRow,
  row: QuestionResultRow,
  optionTexts: string[],
): Omit<ItemStatistics, 'number' | 'section' | 'text' | 'originalIndex'> {
  const { candidateCount, scoreCounts } = version;
  const { questionId, rule, acceptedIndexes } = row;
  const optionGroups = getOptionGroups(row);
  const blankGroup = {
    count: candidateCount - countMembers(optionGroups),
    marks: row.blankMarks,
    scoreSum:
      sumScores(scoreCounts) - sumBy(optionGroups, ({ scoreSum }) => scoreSum),
  };
  const restScores = describeRestScores(version, [...optionGroups, blankGroup]);
  const keyGroups = optionGroups.filter((_, index) =>
    acceptedIndexes.includes(index),
  );
  const pointBiserial = calculatePointBiserial(restScores, keyGroups);
  const options = optionTexts.map((text, index) => {
    const groups = optionGroups.slice(index, index + 1);
    return {
      text,
      count: countMembers(groups),
      pointBiserial: calculatePointBiserial(restScores, groups),
    };
  });
  return {
    questionId,
    rule,
    acceptedIndexes,
    difficulty:
      candidateCount > 0 ? countMembers(keyGroups) / candidateCount : null,
    pointBiserial,
    options,
    blankCount: blankGroup.count,
    suspectedKeyIndex:
      rule === 'acceptOptions'
        ? findSuspectedKey(options, acceptedIndexes, pointBiserial)
        : null,
  };
}

/** Kuder–Richardson formula 20, on right and not-right answers to the questions that were not dropped. */
function calculateKr20(
  { candidateCount, correctCountVariance }: ResultVersionRow,
  rows: QuestionResultRow[],
): number | null {
  const items = rows.filter(({ rule }) => rule !== 'dropped');
  if (items.length < 2 || correctCountVariance < EPSILON) {
    return null;
  }
  const itemVarianceSum = sumBy(items, item => {
    const correctShare =
      countMembers(getOptionGroups(item).filter(({ marks }) => marks > 0)) /
      candidateCount;
    return correctShare * (1 - correctShare);
  });
  return (
    (items.length / (items.length - 1)) *
    (1 - itemVarianceSum / correctCountVariance)
  );
}

export function getItemAnalysis(
  database: PooledDatabase,
  versionId: string,
): Promise<ItemAnalysis> {
  return runReadOnlyTransaction(database, async transaction => {
    const version = await loadVersion(transaction, versionId);
    const paper = await loadStoredPaper(transaction, version.paperId);
    const rows = await loadQuestionResults(transaction, versionId);
    return {
      kr20: calculateKr20(version, rows),
      questions: paper.questions.map((question, index) => ({
        number: index + 1,
        section: getSectionName(paper, question),
        text: question.text,
        originalIndex: question.correctIndex,
        ...analyzeItem(
          version,
          getMarking(rows, question.id),
          question.options,
        ),
      })),
      formulas: mergeFormulas(paper),
    };
  });
}
