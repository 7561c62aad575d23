import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { EnrolFooter } from '../../components/exams/EnrolFooter';
import { EnrolledFooter } from '../../components/exams/EnrolledFooter';
import { ExamHeading } from '../../components/exams/ExamHeading';
import { PracticeLinks } from '../../components/exams/PracticeLinks';
import { SessionDetails } from '../../components/exams/SessionDetails';
import { SyllabusSection } from '../../components/exams/SyllabusSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionColumns } from '../../components/SectionColumns';
import { ListSkeleton, Skeleton } from '../../components/Skeleton';
import { useExamDetail } from '../../hooks/queries/useExamDetail';
import { useActiveStudent } from '../../hooks/useAccount';
import { useFocusedServerTime } from '../../hooks/useFocusedServerTime';
import type { RootScreenProps } from '../../navigation/types';
import { isExamForClass } from '../../services/exams/eligibility';
import { formatShortDate, formatTime } from '../../utils/formatDate';

const TICK_INTERVAL_MS = 15_000;

function ExamDetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={150} />
      <SectionColumns>
        <>
          <Skeleton height={76} />
          <ListSkeleton rowCount={2} />
        </>
        <Skeleton height={240} />
      </SectionColumns>
    </>
  );
}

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
    const action = {
      label: t('home.empty.browse'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Exams' }),
    };
    return (
      <Screen>
        <QueryView query={query} skeleton={<ExamDetailSkeleton />}>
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

  const isEligible = isExamForClass(exam, classLevel);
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
      <ExamHeading exam={exam} session={session} />
      <SectionColumns>
        {(isEligible || session) && (
          <>
            {sessions.length > 1 && (
              <ChipGroup
                label={t('exams.detail.chooseDate')}
                options={sessionOptions}
                value={session?.id}
                onChange={selectSession}
              />
            )}
            {session && <SessionDetails session={session} />}
            {isEligible && <PracticeLinks examId={exam.id} />}
          </>
        )}
        <SyllabusSection examId={exam.id} classLevel={nearestClassLevel} />
      </SectionColumns>
    </Screen>
  );
}
