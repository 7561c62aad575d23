import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api';
import { formatDuration } from '../../utils/formatDuration';
import { formatNumber, formatPercent } from '../../utils/formatNumber';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { StatRow } from '../StatRow';

function roundToMinutes(durationSec: number): number {
  return durationSec < secondsInMinute
    ? durationSec
    : Math.round(durationSec / secondsInMinute) * secondsInMinute;
}

export function AnswerCountsCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <StatRow
        stats={[
          {
            value: formatNumber(stats.correct),
            label: t('results.counts.correct'),
            color: 'success',
          },
          {
            value: formatNumber(stats.wrong),
            label: t('results.counts.wrong'),
            color: 'error',
          },
          {
            value: formatNumber(stats.unattempted),
            label: t('results.counts.skipped'),
          },
        ]}
      />
      <Divider />
      <StatRow
        stats={[
          {
            value: formatNumber(stats.correct + stats.wrong),
            label: t('results.counts.attempted'),
          },
          {
            value: formatPercent(stats.accuracy),
            label: t('results.counts.accuracy'),
          },
          {
            value: formatDuration(roundToMinutes(stats.timeUsedSec)),
            label: t('results.counts.timeUsed'),
          },
        ]}
      />
    </Card>
  );
}
