import type { CohortTotals, ScoreCount } from '../../../db/schema/index.ts';
import { sumBy, sumMarks } from '../aggregation.ts';
import type { ReleasedResult } from '../releasedResults.queries.ts';
import type { ResultStats, Standing } from '../results.schemas.ts';
import {
  buildDistribution,
  countCandidates,
  summarizeScores,
} from '../scoreStatistics.ts';
import type { MarkedAnswer } from './markedAnswers.ts';

/** How the cohort did on one question. */
export interface QuestionAverages {
  correctPercent: number;
  marks: number;
  /** Among the candidates who opened the question. Null when none did. */
  timeSec: number | null;
}

export interface ComparedAnswer extends MarkedAnswer {
  /** Null without a cohort. */
  averages: QuestionAverages | null;
}

type ScoreComparison = Pick<
  ResultStats,
  'topperScore' | 'averageScore' | 'distribution'
> &
  Partial<Standing>;

export function compareAnswers(
  answers: MarkedAnswer[],
  cohort: CohortTotals | null,
): ComparedAnswer[] {
  const candidateCount = countCandidates(cohort?.scoreCounts ?? []);
  return answers.map(answer => {
    const totals = cohort?.totalsByQuestionId[answer.question.id];
    if (!totals) {
      return { averages: null, ...answer };
    }
    const { optionMarks, blankMarks } = answer.marking;
    const getCount = (optionIndex: number): number =>
      totals.optionCounts[optionIndex] ?? 0;
    const correctCount = sumBy(optionMarks, (marks, index) =>
      marks > 0 ? getCount(index) : 0,
    );
    const marksAboveBlank = sumMarks(
      optionMarks,
      (marks, index) => (marks - blankMarks) * getCount(index),
    );
    const averages = {
      correctPercent: (correctCount * 100) / candidateCount,
      marks: blankMarks + marksAboveBlank / candidateCount,
      timeSec:
        totals.visitorCount > 0
          ? totals.timeSpentSec / totals.visitorCount
          : null,
    };
    return { averages, ...answer };
  });
}

function calculateStanding(
  score: number,
  scoreCounts: ScoreCount[],
): Partial<Standing> {
  const cohortSize = countCandidates(scoreCounts);
  const higherCount = countCandidates(
    scoreCounts.filter(entry => entry.score > score),
  );
  return {
    rankNational: higherCount + 1,
    cohortSizeNational: cohortSize,
    percentile: ((cohortSize - higherCount) * 100) / cohortSize,
  };
}

/** An exam's cohort includes the attempt. A mock's holds only other students, so the attempt is ranked as one more member. */
export function compareScore(
  { kind, score, maxScore }: ReleasedResult,
  cohort: CohortTotals | null,
): ScoreComparison {
  if (!cohort) {
    return { topperScore: null, averageScore: null, distribution: [] };
  }
  const { topperScore, averageScore } = summarizeScores(cohort.scoreCounts);
  if (kind === 'exam') {
    return {
      topperScore,
      averageScore,
      distribution: buildDistribution(cohort.scoreCounts, maxScore),
    };
  }
  const scoreCounts = [...cohort.scoreCounts, { score, count: 1 }];
  return {
    topperScore,
    averageScore,
    distribution: buildDistribution(scoreCounts, maxScore),
    ...calculateStanding(score, scoreCounts),
  };
}
