import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { EnrolFooter } from '../../components/exams/EnrolFooter';
import { EnrolledFooter } from '../../components/exams/EnrolledFooter';
import { ExamHeading } from '../../components/exams/ExamHeading';
import { PracticeLinks } from '../../components/exams/PracticeLinks';
import { SessionDetails } from '../../components/exams/SessionDetails';
import { SyllabusSection } from '../../components/exams/SyllabusSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useExamDetail } from '../../hooks/queries/useExamDetail';
import { useActiveStudent } from '../../hooks/useAccount';
import { useFocusedServerTime } from '../../hooks/useFocusedServerTime';
import type { RootScreenProps } from '../../navigation/types';
import { isExamForClass } from '../../services/exams/eligibility';
import { formatShortDate, formatTime } from '../../utils/formatDate';

const TICK_INTERVAL_MS = 15_000;

export function ExamDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ExamDetail'>): ReactElement {
  const { t } = useTranslation();
  const { classLevel } = useActiveStudent();
  const nowMs = useFocusedServerTime(TICK_INTERVAL_MS);
  const { query, exam, sessions, session, enrolment, selectSession } =
    useExamDetail(route.params.examId, nowMs);

  if (!exam) {
    const skeleton = (
      <Columns>
        <>
          <Skeleton height={64} />
          <Skeleton height={76} />
        </>
        <ListSkeleton />
      </Columns>
    );
    const action = {
      label: t('home.empty.browse'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
    };
    return (
      <Screen>
        <QueryView query={query} skeleton={skeleton}>
          {() => (
            <EmptyState
              icon={Search}
              title={t('exams.detail.notFound')}
              headingLevel={1}
              action={action}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const nearestClassLevel = Math.min(
    Math.max(classLevel, exam.minClass),
    exam.maxClass,
  );
  const sessionOptions = sessions.map(({ id, startsAt }) => ({
    value: id,
    label: `${formatShortDate(startsAt)}, ${formatTime(startsAt)}`,
  }));
  const footer = enrolment ? (
    <EnrolledFooter key={enrolment.id} enrolment={enrolment} nowMs={nowMs} />
  ) : (
    <EnrolFooter
      key={session?.id}
      exam={exam}
      session={session}
      nowMs={nowMs}
    />
  );

  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <Columns>
        <>
          <ExamHeading exam={exam} session={session} />
          {sessions.length > 1 && (
            <ChipGroup
              label={t('exams.detail.chooseDate')}
              options={sessionOptions}
              value={session?.id}
              onChange={selectSession}
            />
          )}
          {session && <SessionDetails session={session} />}
          {isExamForClass(exam, classLevel) && (
            <PracticeLinks examId={exam.id} />
          )}
        </>
        <SyllabusSection examId={exam.id} classLevel={nearestClassLevel} />
      </Columns>
    </Screen>
  );
}
