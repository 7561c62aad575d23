import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveStudent } from '../../hooks/useAccount';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import { spacing } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ExamIcon } from '../ExamIcon';

interface ExamCardProps {
  exam: Schemas['Exam'];
  nextSession: Schemas['ExamSession'] | undefined;
  isEnrolled: boolean;
}

export function ExamCard({
  exam,
  nextSession,
  isEnrolled,
}: ExamCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classLevel } = useActiveStudent();
  const { minClass, maxClass } = exam;
  const isEligible = isExamForClass(exam, classLevel);
  const classRange = t('exams.classRange', { minClass, maxClass });
  const date = nextSession
    ? formatShortDate(nextSession.startsAt)
    : t('exams.catalogue.noDate');

  return (
    <Card
      onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}
      style={styles.card}
    >
      <View style={styles.top}>
        <ExamIcon examCode={exam.code} size={44} />
        {isEnrolled && (
          <Badge label={t('exams.catalogue.enrolled')} tone="success" />
        )}
        {!isEligible && (
          <Badge
            icon={Lock}
            label={
              classLevel < minClass
                ? t('exams.catalogue.fromClass', { minClass })
                : classRange
            }
          />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="label">{translateExamText(exam.title)}</AppText>
        {!exam.title.includes(exam.subject) && (
          <AppText variant="caption" color="secondaryText">
            {translateExamText(exam.subject)}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText">
          {isEligible ? `${classRange} · ${date}` : classRange}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { gap: 2 },
});
