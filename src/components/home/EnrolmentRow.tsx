import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import {
  getEnrolmentStage,
  isUnfinished,
  type EnrolmentStage,
} from '../../services/exams/enrolmentStage';
import { useBreakpoint, type Tone } from '../../theme';
import {
  countCalendarDays,
  formatDateTime,
  formatShortDate,
} from '../../utils/formatDate';
import { formatDuration } from '../../utils/formatDuration';
import { Badge } from '../Badge';
import { ExamIcon } from '../ExamIcon';
import { ListRow } from '../ListRow';

const TONE_BY_STAGE: Record<EnrolmentStage, Tone> = {
  running: 'error',
  open: 'success',
  upcoming: 'warning',
  awaiting: 'info',
  published: 'success',
  missed: 'neutral',
};

interface EnrolmentRowProps {
  enrolment: Schemas['Enrolment'];
  nowMs: number;
}

export function EnrolmentRow({
  enrolment,
  nowMs,
}: EnrolmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useBreakpoint();
  const { id, exam, session, attemptId } = enrolment;
  const stage = getEnrolmentStage(enrolment, nowMs);
  const remainingDayCount = countCalendarDays(nowMs, session.startsAt);

  function getBadgeLabel(): string {
    if (stage !== 'upcoming') {
      return t(`home.stages.${stage}`);
    }
    const remainingMinutes = Math.ceil(
      (Date.parse(session.startsAt) - nowMs) / millisecondsInMinute,
    );
    return remainingDayCount > 0
      ? t('home.remainingDays', { count: remainingDayCount })
      : t('home.startsIn', {
          duration: formatDuration(remainingMinutes * secondsInMinute),
        });
  }

  function openEnrolment(): void {
    if (stage === 'published' && attemptId) {
      navigation.navigate('Analysis', { attemptId });
    } else if (!isUnfinished(stage)) {
      navigation.navigate('Tabs', { screen: 'Results' });
    } else if (remainingDayCount > 0) {
      navigation.navigate('ExamDetail', { examId: exam.id });
    } else {
      navigation.navigate('PreExam', { enrolmentId: id });
    }
  }

  const isTaken = stage === 'awaiting' || stage === 'published';
  const badge = <Badge label={getBadgeLabel()} tone={TONE_BY_STAGE[stage]} />;
  return (
    <ListRow
      leading={<ExamIcon examCode={exam.code} />}
      title={translateExamText(exam.title)}
      subtitle={
        isTaken
          ? t('home.takenOn', { date: formatShortDate(session.startsAt) })
          : formatDateTime(session.startsAt)
      }
      trailing={!isCompact && badge}
      detail={isCompact && badge}
      onPress={openEnrolment}
    />
  );
}
