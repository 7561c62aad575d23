import type { Award, ResultOverview } from '../../results/results.schemas.ts';

export interface CertificateContent {
  studentName: string;
  /** With its city. */
  school: string;
  award: Award;
  issuedAt: Date;
  verificationUrl: string;
  stats: ResultOverview;
}

export interface Figure {
  value: string;
  label: string;
  detail: string;
}

const numberFormat = new Intl.NumberFormat('en-IN', {
  maximumFractionDigits: 2,
});
const dateFormat = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'long',
  timeZone: 'Asia/Kolkata',
});

export const AWARD_TITLES: Record<Award, string> = {
  merit: 'Certificate of Merit',
  participation: 'Certificate of Participation',
};

export function formatNumber(value: number | null): string {
  return value === null ? '–' : numberFormat.format(value);
}

export function formatDate(instant: Date): string {
  return dateFormat.format(instant);
}

/** Truncated to one decimal, as in the app, so that only the top score reads 100. */
function formatPercentile(percentile: number | null): string {
  return formatNumber(percentile && Number(percentile.toFixed(7).slice(0, -6)));
}

export function describeFigures(
  stats: ResultOverview,
): Record<
  | 'score'
  | 'percentile'
  | 'accuracy'
  | 'rankNational'
  | 'rankState'
  | 'rankClass',
  Figure
> {
  function describeRank(
    label: string,
    rank: number | null,
    cohortSize: number | null,
  ): Figure {
    return {
      value: formatNumber(rank),
      label,
      detail: `of ${formatNumber(cohortSize)} ${cohortSize === 1 ? 'student' : 'students'}`,
    };
  }

  return {
    score: {
      value: formatNumber(stats.score),
      label: 'Score',
      detail: `out of ${formatNumber(stats.maxScore)}`,
    },
    percentile: {
      value: formatPercentile(stats.percentile),
      label: 'Percentile',
      detail: 'across India',
    },
    accuracy: {
      value: `${Math.round(stats.accuracy)}%`,
      label: 'Accuracy',
      detail: `${stats.correct} correct, ${stats.wrong} wrong, ${stats.unattempted} skipped`,
    },
    rankNational: describeRank(
      'Rank in India',
      stats.rankNational,
      stats.cohortSizeNational,
    ),
    rankState: describeRank(
      `Rank in ${stats.state}`,
      stats.rankState,
      stats.cohortSizeState,
    ),
    rankClass: describeRank(
      'Rank in class',
      stats.rankClass,
      stats.cohortSizeClass,
    ),
  };
}
