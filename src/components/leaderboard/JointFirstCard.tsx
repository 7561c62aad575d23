import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Medal } from '../illustrations/Medal';

/** Replaces the podium when more students tie for first than it can hold. */
export function JointFirstCard({
  studentCount,
  scoreText,
}: {
  studentCount: number;
  scoreText: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.medals}>
        {[36, 52, 72, 52, 36].map((size, index) => (
          <Medal key={index} size={size} />
        ))}
      </View>
      <AppText variant="heading" align="center" headingLevel={2}>
        {t('results.leaderboard.jointFirst', {
          total: formatNumber(studentCount),
        })}
      </AppText>
      <AppText color="secondaryText" align="center">
        {t('results.leaderboard.jointScore', { score: scoreText })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  medals: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    marginBottom: spacing.sm,
  },
});
