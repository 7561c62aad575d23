import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { spacing } from '../../theme';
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
  return (
    <HeroCard style={styles.card}>
      <ExamIcon examCode={exam.code} size={64} />
      <View style={styles.text}>
        <AppText
          variant="subtitle"
          color="onHero"
          align="center"
          headingLevel={2}
        >
          {translateExamText(exam.title)}
        </AppText>
        <AppText color="onHeroSecondary" align="center">
          {t('common.classLevel', { classLevel: session.classLevel })} ·{' '}
          {formatDateTime(session.startsAt)}
        </AppText>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xl },
  text: { gap: spacing.xs },
});
