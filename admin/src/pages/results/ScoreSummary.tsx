import '@mantine/charts/styles.layer.css';
import { BarChart } from '@mantine/charts';
import { Stack } from '@mantine/core';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { Callout } from '../../components/Callout';
import { SectionCard } from '../../components/SectionCard';
import { StatCard, StatGrid } from '../../components/StatCard';
import { formatCount, formatNumber } from '../../utils/formatNumber';

/** `toScore` is exclusive. A fractional score counts with the whole score below it. */
function formatScoreRange(
  { fromScore, toScore }: Schemas['ScoreBin'],
  maxScore: number,
): string {
  const lastScore = Math.min(toScore - 1, maxScore);
  return lastScore === fromScore
    ? String(fromScore)
    : `${fromScore} to ${lastScore}`;
}

export function ScoreSummary({
  version,
}: {
  version: Schemas['ResultVersion'];
}): ReactElement {
  const bins = version.distribution.map(bin => ({
    range: formatScoreRange(bin, version.maxScore),
    count: bin.count,
  }));
  const chartDescription = bins
    .map(({ range, count }) => `${formatNumber(count)} scored ${range}`)
    .join(', ');
  return (
    <Stack>
      <StatGrid>
        <StatCard
          label="Ranked students"
          value={version.candidateCount}
          hint={`${formatNumber(version.disqualifiedCount)} disqualified`}
        />
        <StatCard
          label="Top score"
          value={version.topperScore ?? '–'}
          hint={`Out of ${formatNumber(version.maxScore)}`}
        />
        <StatCard label="Average" value={version.averageScore ?? '–'} />
        <StatCard label="Median" value={version.medianScore ?? '–'} />
        <StatCard
          label="Standard deviation"
          value={version.standardDeviation ?? '–'}
        />
      </StatGrid>
      {version.underReviewCount > 0 && (
        <Callout tone="info">
          A late upload raised the score of{' '}
          {formatCount(version.underReviewCount, 'student')}. They get no
          leaderboard row or merit certificate until a reviewer clears it.
        </Callout>
      )}
      <SectionCard
        title="Score distribution"
        description="The number of ranked students with each score."
      >
        <BarChart
          role="img"
          aria-label={chartDescription}
          h={260}
          data={bins}
          dataKey="range"
          series={[{ name: 'count', label: 'Students', color: 'amber.6' }]}
          valueFormatter={count => formatNumber(count)}
          tickLine="none"
          xAxisProps={{ interval: 'equidistantPreserveStart' }}
          yAxisProps={{ allowDecimals: false, width: 'auto' }}
          barProps={{ radius: [6, 6, 0, 0] }}
          barChartProps={{
            accessibilityLayer: false,
            margin: { top: 12, left: 10 },
          }}
        />
      </SectionCard>
    </Stack>
  );
}
