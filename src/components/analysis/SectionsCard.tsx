import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { createThemedStyles } from '../../theme';
import { formatScore } from '../../utils/formatResult';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../results/CardHeader';
import { getMeasureTone, ScoreBar } from './ScoreBar';

export function SectionsCard({
  stats,
}: {
  stats: Schemas['ResultStats'];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const weakNames = stats.findings.weakSections.map(({ name }) => name);
  return (
    <Card>
      <CardHeader title={t('results.sections.title')}>
        {stats.averageScore !== null && (
          <View aria-hidden style={styles.legend}>
            <AppText variant="caption" color="secondaryText">
              {t('results.comparison.average')}
            </AppText>
          </View>
        )}
      </CardHeader>
      {stats.sectionScores.map(({ name, score, maxScore, averageScore }) => (
        <ScoreBar
          key={name}
          label={translateExamText(name)}
          valueText={formatScore(score, maxScore)}
          value={score}
          maximum={maxScore}
          average={averageScore}
          tone={
            weakNames.includes(name) ? 'error' : getMeasureTone(score, maxScore)
          }
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: { paddingLeft: 6, borderLeftWidth: 2, borderLeftColor: colors.text },
}));
