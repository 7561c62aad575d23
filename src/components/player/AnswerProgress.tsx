import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { useAnswerCounts } from './questionStatus';

export function AnswerProgress(): ReactElement {
  const { t } = useTranslation();
  const { answeredCount, questionCount } = useAnswerCounts();
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label={t('attempt.player.progress')}
          value={answeredCount}
          maximum={questionCount}
        />
      </View>
      <AppText
        aria-hidden
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
      >
        {t('attempt.player.answeredCount', { answeredCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
