import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveStudent } from '../../hooks/useAccount';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import { spacing, useBreakpoint } from '../../theme';
import { formatShortDate } from '../../utils/formatDate';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ExamIcon } from '../ExamIcon';
import { Skeleton } from '../Skeleton';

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
  const { isCompact, isMedium, isWide } = useBreakpoint();
  const { minClass, maxClass } = exam;
  const isEligible = isExamForClass(exam, classLevel);
  const classRange = t('exams.classRange', { minClass, maxClass });
  const date = nextSession
    ? formatShortDate(nextSession.startsAt)
    : t('exams.catalogue.noDate');

  const icon = <ExamIcon examCode={exam.code} size={isMedium ? 56 : 44} />;
  const badge = (
    <>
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
    </>
  );
  const summary = (
    <View style={styles.text}>
      <AppText variant={isWide ? 'heading' : 'label'}>
        {translateExamText(exam.title)}
      </AppText>
      {!exam.title.includes(exam.subject) && (
        <AppText variant="caption" color="secondaryText">
          {translateExamText(exam.subject)}
        </AppText>
      )}
      <AppText variant="caption" color="secondaryText">
        {isEligible ? `${classRange} · ${date}` : classRange}
      </AppText>
    </View>
  );

  return (
    <Card
      onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}
      style={[styles.card, !isMedium && styles.smallCard]}
    >
      {isCompact || isWide ? (
        <View style={styles.row}>
          {icon}
          <View style={[isCompact ? styles.stack : styles.top, styles.fill]}>
            {summary}
            {badge}
          </View>
        </View>
      ) : (
        <>
          <View style={styles.top}>
            {icon}
            {badge}
          </View>
          {summary}
        </>
      )}
      {isMedium && (
        <AppText color="secondaryText" numberOfLines={4}>
          {translateExamText(exam.description)}
        </AppText>
      )}
    </Card>
  );
}

export function ExamCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={48} height={48} />
      <Skeleton width="80%" />
      <Skeleton width="55%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  smallCard: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  stack: { alignItems: 'flex-start', gap: spacing.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  text: { flexShrink: 1, maxWidth: '100%', gap: 2 },
});
