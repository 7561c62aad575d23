import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { AppText } from '../AppText';
import { ExamIcon } from '../ExamIcon';
import { HeroCard } from '../HeroCard';

interface ExamHeroProps {
  exam: Schemas['Exam'];
  headingLevel: 1 | 2;
  subtitle?: string;
  message: string;
}

export function ExamHero({
  exam,
  headingLevel,
  subtitle,
  message,
}: ExamHeroProps): ReactElement {
  const { isCompact, isMedium } = useBreakpoint();
  return (
    <HeroCard style={[styles.card, isMedium && styles.largeCard]}>
      <View style={styles.text}>
        <AppText
          variant={isMedium ? 'title' : 'heading'}
          color="onHero"
          headingLevel={headingLevel}
        >
          {translateExamText(exam.title)}
        </AppText>
        {subtitle ? (
          <AppText variant="label" color="heroFigure" style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
        <AppText variant={isMedium ? 'lead' : 'body'} color="onHeroSecondary">
          {message}
        </AppText>
      </View>
      {!isCompact && (
        <ExamIcon examCode={exam.code} size={isMedium ? 96 : 56} isOnHero />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  largeCard: { gap: spacing.xxl, padding: spacing.xxl },
  text: { flex: 1, gap: spacing.xs },
  subtitle: { marginBottom: spacing.xs },
});
