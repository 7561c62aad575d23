import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../services/api';
import { createThemedStyles } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';

const OWN_LABEL_HEIGHT = 20;

function countStudents(bins: Schemas['ScoreBin'][]): number {
  return bins.reduce((total, { count }) => total + count, 0);
}

export function DistributionChart({
  stats: { distribution, score, maxScore },
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const largestCount = Math.max(...distribution.map(({ count }) => count));
  const description = t('results.comparison.chartLabel', {
    higher: formatNumber(
      countStudents(distribution.filter(({ fromScore }) => fromScore > score)),
    ),
    total: formatNumber(countStudents(distribution)),
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.bars}>
        {distribution.map(({ fromScore, toScore, count }) => {
          const isOwn = fromScore <= score && score < toScore;
          return (
            <View key={fromScore} style={styles.column}>
              {isOwn && (
                <AppText
                  variant="smallLabel"
                  align="center"
                  allowFontScaling={false}
                  style={styles.ownLabel}
                >
                  {t('results.comparison.you')}
                </AppText>
              )}
              <View
                style={[
                  isOwn && styles.leaderLine,
                  { flexGrow: largestCount - count },
                ]}
              />
              <View
                style={[
                  styles.bar,
                  isOwn && styles.ownBar,
                  { flexGrow: count },
                ]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.axis}>
        {[distribution[0]?.fromScore ?? 0, maxScore].map((axisScore, index) => (
          <AppText key={index} variant="tab" color="secondaryText">
            {formatNumber(axisScore)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexGrow: 1, gap: 4, paddingTop: OWN_LABEL_HEIGHT },
  bars: { flexGrow: 1, height: 76, flexDirection: 'row', gap: 4 },
  column: { flex: 1, alignItems: 'center' },
  ownLabel: { position: 'absolute', top: -OWN_LABEL_HEIGHT, width: 40 },
  leaderLine: { width: 2, backgroundColor: colors.barGradients.primary[1] },
  bar: {
    height: 2,
    alignSelf: 'stretch',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.chartBar,
  },
  ownBar: { backgroundColor: colors.barGradients.primary[1] },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
