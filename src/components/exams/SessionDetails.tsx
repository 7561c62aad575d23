import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import {
  countCalendarDays,
  formatDate,
  formatDateTime,
  formatTime,
} from '../../utils/formatDate';
import { formatNumber, formatSignedNumber } from '../../utils/formatNumber';
import { getFirstName } from '../../utils/names';
import { AppText } from '../AppText';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { StatRow, type Stat } from '../StatRow';

interface SessionProps {
  session: Schemas['ExamSession'];
}

export function MarkingCard({
  session: { markingScheme, durationMinutes },
}: SessionProps): ReactElement {
  const { t } = useTranslation();
  const duration = {
    value: formatNumber(durationMinutes),
    label: t('attempt.mockStart.minutes', { count: durationMinutes }),
  };
  if (!markingScheme) {
    return (
      <Card>
        <StatRow stats={[duration]} />
        <AppText variant="caption" color="secondaryText" align="center">
          {t('exams.detail.markingLater')}
        </AppText>
      </Card>
    );
  }

  const { questionCount, marksCorrect, marksWrong, sections } = markingScheme;
  const stats: Stat[] = [
    {
      value: formatNumber(questionCount),
      label: t('attempt.mockStart.questions', { count: questionCount }),
    },
    duration,
    {
      value: formatSignedNumber(marksCorrect),
      label: t('exams.detail.correct'),
      color: 'success',
    },
    {
      value: formatSignedNumber(marksWrong),
      label: t('exams.detail.wrong'),
      color: marksWrong < 0 ? 'error' : 'text',
    },
  ];
  const differingSections = sections.filter(
    section =>
      section.marksCorrect !== marksCorrect ||
      section.marksWrong !== marksWrong,
  );
  return (
    <Card>
      <StatRow stats={stats} />
      {differingSections.length > 0 && <Divider />}
      {differingSections.map(section => (
        <AppText
          key={section.name}
          variant="caption"
          color="secondaryText"
          align="center"
        >
          {`${translateExamText(section.name)}: `}
          {t('attempt.mockStart.sectionSummary', {
            count: section.questionCount,
            correct: formatSignedNumber(section.marksCorrect),
            wrong: formatSignedNumber(section.marksWrong),
          })}
        </AppText>
      ))}
    </Card>
  );
}

function ScheduleCard({ session }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const { startsAt, windowEndsAt, enrolmentClosesAt, resultsAt } = session;
  const startWindow =
    countCalendarDays(startsAt, windowEndsAt) === 0
      ? t('exams.detail.startWindow', {
          start: formatTime(startsAt),
          end: formatTime(windowEndsAt),
        })
      : t('exams.detail.longStartWindow', {
          start: formatTime(startsAt),
          end: formatDateTime(windowEndsAt),
        });
  return (
    <ListCard>
      {enrolmentClosesAt < startsAt && (
        <ListRow
          icon={CalendarClock}
          title={formatDate(enrolmentClosesAt)}
          subtitle={t('exams.detail.enrolBy', {
            time: formatTime(enrolmentClosesAt),
          })}
        />
      )}
      <ListRow
        icon={CalendarDays}
        title={formatDate(startsAt)}
        subtitle={startWindow}
      />
      <ListRow
        icon={Trophy}
        title={formatDate(resultsAt)}
        subtitle={t('exams.detail.results')}
      />
    </ListCard>
  );
}

export function SessionDetails({ session }: SessionProps): ReactElement {
  const { t } = useTranslation();
  const overlappingExams = session.overlaps.map(
    ({ examTitle, studentName }) =>
      `${translateExamText(examTitle)} (${getFirstName(studentName)})`,
  );
  return (
    <>
      <MarkingCard session={session} />
      <ScheduleCard session={session} />
      {overlappingExams.length > 0 && (
        <Callout
          tone="warning"
          title={t('exams.detail.overlapTitle')}
          message={t('exams.detail.overlap', {
            exams: overlappingExams.join(', '),
          })}
        />
      )}
    </>
  );
}
