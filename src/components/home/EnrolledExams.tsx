import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFocusedServerTime } from '../../hooks/useFocusedServerTime';
import type { Schemas } from '../../services/api';
import {
  getEnrolmentStage,
  isUnfinished,
  sortByUrgency,
} from '../../services/exams/enrolmentStage';
import { countCalendarDays } from '../../utils/formatDate';
import { ListCard } from '../ListCard';
import { SectionHeader } from '../SectionHeader';
import { EnrolmentRow } from './EnrolmentRow';
import { NextExamCard } from './NextExamCard';
import { NoNextExamCard } from './NoNextExamCard';
import { QuickActions } from './QuickActions';
import { SuggestedExams } from './SuggestedExams';

const MAX_FINISHED_ROW_COUNT = 3;
/** A shorter list of enrolments is followed by suggestions, up to this many rows in all. */
const MIN_ROW_COUNT = 3;
const TICK_INTERVAL_MS = 15_000;

export function EnrolledExams({
  enrolments,
}: {
  enrolments: Schemas['Enrolment'][];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useFocusedServerTime(TICK_INTERVAL_MS);
  const sortedEnrolments = sortByUrgency(enrolments, nowMs);
  const unfinishedEnrolments = sortedEnrolments.filter(enrolment =>
    isUnfinished(getEnrolmentStage(enrolment, nowMs)),
  );
  const finishedEnrolments = sortedEnrolments.slice(
    unfinishedEnrolments.length,
  );
  const [nextEnrolment, ...laterEnrolments] = unfinishedEnrolments;
  const listedEnrolments = [
    ...laterEnrolments,
    ...finishedEnrolments.slice(0, MAX_FINISHED_ROW_COUNT),
  ];
  const isExamDay = enrolments.some(
    ({ session }) => countCalendarDays(nowMs, session.startsAt) === 0,
  );
  // Suggestions would add a request per candidate to the load peaks at start and submit.
  const suggestionCount = isExamDay
    ? 0
    : MIN_ROW_COUNT - listedEnrolments.length;
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Results' }),
  };

  return (
    <>
      {nextEnrolment ? (
        <NextExamCard enrolment={nextEnrolment} />
      ) : (
        <NoNextExamCard />
      )}
      <QuickActions />
      {listedEnrolments.length > 0 && (
        <>
          <SectionHeader
            title={t('home.myExams')}
            action={
              finishedEnrolments.length > MAX_FINISHED_ROW_COUNT
                ? seeAllAction
                : undefined
            }
          />
          <ListCard>
            {listedEnrolments.map(enrolment => (
              <EnrolmentRow
                key={enrolment.id}
                enrolment={enrolment}
                nowMs={nowMs}
              />
            ))}
          </ListCard>
        </>
      )}
      {suggestionCount > 0 && (
        <SuggestedExams enrolments={enrolments} maxRowCount={suggestionCount} />
      )}
    </>
  );
}
