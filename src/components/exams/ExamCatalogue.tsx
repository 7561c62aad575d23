import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveStudent } from '../../hooks/useAccount';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import { spacing, useBreakpoint } from '../../theme';
import { ChipGroup } from '../ChipGroup';
import { Columns } from '../Columns';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { ExamCard } from './ExamCard';

const FILTERS = ['all', 'eligible', 'enrolled'] as const;

function ExamGrid({ children }: { children: ReactNode }): ReactElement {
  const { isMedium } = useBreakpoint();
  return (
    <Columns minColumnWidth={150} gap={isMedium ? spacing.md : 10}>
      {children}
    </Columns>
  );
}

export function ExamCatalogueSkeleton(): ReactElement {
  return (
    <ExamGrid>
      {Array.from({ length: 8 }, (_, index) => (
        <Skeleton key={index} height={136} />
      ))}
    </ExamGrid>
  );
}

interface ExamCatalogueProps {
  exams: Schemas['Exam'][];
  sessions: Schemas['ExamSession'][];
  enrolments: Schemas['Enrolment'][];
}

export function ExamCatalogue({
  exams,
  sessions,
  enrolments,
}: ExamCatalogueProps): ReactElement {
  const { t } = useTranslation();
  const { classLevel } = useActiveStudent();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  function findEnrolledSession(
    examId: string,
  ): Schemas['ExamSession'] | undefined {
    return enrolments.find(
      ({ exam, status }) =>
        exam.id === examId && (status === 'enrolled' || status === 'started'),
    )?.session;
  }

  const examsByFilter = {
    all: exams,
    eligible: exams.filter(exam => isExamForClass(exam, classLevel)),
    enrolled: exams.filter(exam => findEnrolledSession(exam.id)),
  };
  const options = FILTERS.map(value => ({
    value,
    label: t(`exams.catalogue.filters.${value}`, {
      examCount: exams.length,
      classLevel,
    }),
  }));

  return (
    <>
      {exams.length > 0 && (
        <ChipGroup
          label={t('exams.catalogue.filterLabel')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      )}
      {examsByFilter[filter].length === 0 ? (
        <EmptyState
          icon={Award}
          title={t(`exams.catalogue.empty.${filter}`, { classLevel })}
          action={
            filter === 'all'
              ? undefined
              : {
                  label: t('exams.catalogue.showAll'),
                  onPress: () => setFilter('all'),
                }
          }
        />
      ) : (
        <ExamGrid>
          {examsByFilter[filter].map(exam => {
            const enrolledSession = findEnrolledSession(exam.id);
            return (
              <ExamCard
                key={exam.id}
                exam={exam}
                nextSession={
                  enrolledSession ??
                  sessions.find(({ examId }) => examId === exam.id)
                }
                isEnrolled={enrolledSession !== undefined}
              />
            );
          })}
        </ExamGrid>
      )}
    </>
  );
}
