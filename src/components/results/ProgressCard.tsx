import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProgress } from '../../hooks/queries/useResults';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatPercent } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ChipGroup } from '../ChipGroup';
import { CardHeader } from './CardHeader';
import { ProgressChart, type ProgressPoint } from './ProgressChart';

const METRICS = ['score', 'accuracy'] as const;

/** A fall is shown by the line only: the badge then names the best result. */
function TrendBadge({
  points,
}: {
  points: ProgressPoint[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [firstPercent, ...laterPercents] = points.map(({ percent }) =>
    Math.round(percent),
  );
  const lastPercent = laterPercents.at(-1);
  if (firstPercent === undefined || lastPercent === undefined) {
    return null;
  }
  return lastPercent > firstPercent ? (
    <Badge
      label={t('results.progress.up', { count: lastPercent - firstPercent })}
      tone="success"
      icon={TrendingUp}
    />
  ) : (
    <Badge
      label={t('results.progress.best', {
        percent: formatPercent(Math.max(firstPercent, ...laterPercents)),
      })}
    />
  );
}

/** Score and accuracy over the latest tests of one exam. Renders `fallback` until there is a result. */
export function ProgressCard({
  examId,
  fallback = null,
}: {
  examId: string;
  fallback?: ReactElement | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [metric, setMetric] = useState<(typeof METRICS)[number]>('score');
  const progress = useProgress().data?.find(exam => exam.examId === examId);
  if (!progress) {
    return fallback;
  }
  const points = progress.points.map(
    ({ attemptId, takenAt, kind, score, maxScore, accuracy }) => {
      const scorePercent = maxScore > 0 ? (score * 100) / maxScore : 0;
      return {
        attemptId,
        takenAt,
        isExam: kind === 'exam',
        percent: metric === 'score' ? scorePercent : accuracy,
      };
    },
  );

  return (
    <Card style={styles.card}>
      <CardHeader title={t(`results.progress.titles.${metric}`)}>
        <TrendBadge points={points} />
      </CardHeader>
      {points.length === 1 && (
        <AppText variant="caption" color="secondaryText">
          {t('results.progress.firstResult')}
        </AppText>
      )}
      <ProgressChart points={points} />
      <View style={styles.footer}>
        <ChipGroup
          label={t('results.progress.metricLabel')}
          options={METRICS.map(value => ({
            value,
            label: t(`results.progress.metrics.${value}`),
          }))}
          value={metric}
          onChange={setMetric}
        />
        {points.some(({ isExam }) => isExam) && (
          <View aria-hidden style={styles.legend}>
            <View style={styles.marker} />
            <AppText variant="caption" color="secondaryText">
              {t('results.progress.mock')}
            </AppText>
            <View style={[styles.marker, styles.examMarker]} />
            <AppText variant="caption" color="secondaryText">
              {t('results.progress.exam')}
            </AppText>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  marker: {
    width: 11,
    height: 11,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    borderColor: colors.selectedBorder,
  },
  examMarker: {
    marginLeft: spacing.xs,
    borderColor: colors.text,
    backgroundColor: colors.text,
  },
}));
