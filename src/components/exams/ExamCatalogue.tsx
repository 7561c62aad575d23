import { millisecondsInMinute } from 'date-fns/constants';
import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Catalogue } from '../../hooks/queries/useExams';
import { useActiveStudent } from '../../hooks/useAccount';
import { useFocusedServerTime } from '../../hooks/useFocusedServerTime';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import {
  findEnrolledSession,
  findNextSession,
} from '../../services/exams/nextSession';
import { spacing, useBreakpoint } from '../../theme';
import { ChipGroup } from '../ChipGroup';
import { Columns } from '../Columns';
import { EmptyState } from '../EmptyState';
import { ChipsSkeleton } from '../Skeleton';
import { ExamCard, ExamCardSkeleton } from './ExamCard';

const FILTERS = ['all', 'eligible', 'enrolled'] as const;

function ExamGrid({ children }: { children: ReactNode }): ReactElement {
  const { isCompact, isMedium } = useBreakpoint();
  // A compact ExamCard has its icon beside its text, and needs a whole row.
  return (
    <Columns
      minColumnWidth={150}
      maxColumnCount={isCompact ? 1 : 2}
      gap={isMedium ? spacing.md : 10}
    >
      {children}
    </Columns>
  );
}

export function ExamCatalogueSkeleton(): ReactElement {
  return (
    <>
      <ChipsSkeleton />
      <ExamGrid>
        {Array.from({ length: 8 }, (_, index) => (
          <ExamCardSkeleton key={index} />
        ))}
      </ExamGrid>
    </>
  );
}

export function ExamCatalogue({
  catalogue,
}: {
  catalogue: Catalogue;
}): ReactElement {
  const { t } = useTranslation();
  const { classLevel } = useActiveStudent();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const nowMs = useFocusedServerTime(millisecondsInMinute);
  const { exams } = catalogue;

  function isEnrolled(exam: Schemas['Exam']): boolean {
    return findEnrolledSession(exam.id, catalogue, nowMs) !== undefined;
  }

  const examsByFilter = {
    all: exams,
    eligible: exams.filter(exam => isExamForClass(exam, classLevel)),
    enrolled: exams.filter(isEnrolled),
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
          {examsByFilter[filter].map(exam => (
            <ExamCard
              key={exam.id}
              exam={exam}
              nextSession={findNextSession(exam.id, catalogue, nowMs)}
              isEnrolled={isEnrolled(exam)}
            />
          ))}
        </ExamGrid>
      )}
    </>
  );
}
