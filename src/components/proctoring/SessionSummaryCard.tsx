import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing, useBreakpoint } from '../../theme';
import { formatDateTime } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { ExamIcon } from '../ExamIcon';
import { HeroCard } from '../HeroCard';

export function SessionSummaryCard({
  enrolment: { exam, session },
}: {
  enrolment: Schemas['Enrolment'];
}): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useBreakpoint();
  return (
    <HeroCard style={styles.card}>
      {!isCompact && <ExamIcon examCode={exam.code} size={56} isOnHero />}
      <View style={styles.text}>
        <AppText variant="subtitle" color="onHero" headingLevel={2}>
          {translateExamText(exam.title)}
        </AppText>
        <AppText color="onHeroSecondary">
          {t('common.classLevel', { classLevel: session.classLevel })} ·{' '}
          {formatDateTime(session.startsAt)}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
});
