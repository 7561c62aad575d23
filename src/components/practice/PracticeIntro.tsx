import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { AppText } from '../AppText';
import { ExamIcon } from '../ExamIcon';
import { HeroCard } from '../HeroCard';

/** Stands in for the progress chart of an exam that has no result yet. */
export function PracticeIntro({
  exam,
}: {
  exam: Schemas['Exam'];
}): ReactElement {
  const { t } = useTranslation();
  const { isCompact, isMedium } = useBreakpoint();
  return (
    <HeroCard style={[styles.card, isMedium && styles.largeCard]}>
      <View style={styles.text}>
        <AppText
          variant={isMedium ? 'title' : 'heading'}
          color="onHero"
          headingLevel={2}
        >
          {translateExamText(exam.title)}
        </AppText>
        <AppText variant={isMedium ? 'lead' : 'body'} color="onHeroSecondary">
          {t('practice.intro')}
        </AppText>
      </View>
      {!isCompact && (
        <ExamIcon examCode={exam.code} size={isMedium ? 96 : 56} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  largeCard: { padding: spacing.xxl },
  text: { flex: 1, gap: spacing.xs },
});
