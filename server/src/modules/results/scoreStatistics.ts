import type { ScoreCount } from '../../db/schema/index.ts';
import { sumBy, sumMarks } from './aggregation.ts';
import type { ScoreBin } from './results.schemas.ts';

const TARGET_BIN_COUNT = 18;

export interface ScoreSummary {
  topperScore: number | null;
  averageScore: number | null;
  medianScore: number | null;
  standardDeviation: number | null;
}

export function countCandidates(scoreCounts: ScoreCount[]): number {
  return sumBy(scoreCounts, ({ count }) => count);
}

export function sumScores(scoreCounts: ScoreCount[]): number {
  return sumMarks(scoreCounts, ({ score, count }) => score * count);
}

/** The score at a 0-based index of the ascending list of all candidates' scores. */
function getScoreAt(scoreCounts: ScoreCount[], index: number): number {
  let cumulativeCount = 0;
  for (const { score, count } of scoreCounts) {
    cumulativeCount += count;
    if (index < cumulativeCount) {
      return score;
    }
  }
  throw new RangeError(`index ${index} is outside 0..${cumulativeCount - 1}`);
}

/** `scoreCounts` is in ascending order of score. Every figure is null for an empty cohort. */
export function summarizeScores(scoreCounts: ScoreCount[]): ScoreSummary {
  const candidateCount = countCandidates(scoreCounts);
  if (candidateCount === 0) {
    return {
      topperScore: null,
      averageScore: null,
      medianScore: null,
      standardDeviation: null,
    };
  }
  const lastIndex = candidateCount - 1;
  const averageScore = sumScores(scoreCounts) / candidateCount;
  const squaredDeviationSum = sumBy(
    scoreCounts,
    ({ score, count }) => count * (score - averageScore) ** 2,
  );
  const middleIndexes = [Math.floor(lastIndex / 2), Math.ceil(lastIndex / 2)];
  return {
    topperScore: getScoreAt(scoreCounts, lastIndex),
    averageScore,
    medianScore:
      sumMarks(middleIndexes, index => getScoreAt(scoreCounts, index)) / 2,
    standardDeviation: Math.sqrt(squaredDeviationSum / candidateCount),
  };
}

/** Bins that start at multiples of one whole-number width, from zero or the lowest negative score to `maxScore`. */
export function buildDistribution(
  scoreCounts: ScoreCount[],
  maxScore: number,
): ScoreBin[] {
  const lowestScore = scoreCounts.reduce(
    (lowest, { score }) => Math.min(lowest, score),
    0,
  );
  const binWidth = Math.ceil((maxScore - lowestScore + 1) / TARGET_BIN_COUNT);
  const firstMultiple = Math.floor(lowestScore / binWidth);
  const binCount = Math.floor(maxScore / binWidth) - firstMultiple + 1;
  return Array.from({ length: binCount }, (_, binIndex) => {
    const fromScore = (firstMultiple + binIndex) * binWidth;
    const toScore = fromScore + binWidth;
    return {
      fromScore,
      toScore,
      count: countCandidates(
        scoreCounts.filter(
          ({ score }) => fromScore <= score && score < toScore,
        ),
      ),
    };
  });
}
