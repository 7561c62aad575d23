import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrefetchPapers } from '../../hooks/queries/usePrefetchPapers';
import { useActiveStudent } from '../../hooks/useAccount';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import { useBreakpoint } from '../../theme';
import { ChipGroup } from '../ChipGroup';
import { Columns } from '../Columns';
import { EmptyState } from '../EmptyState';
import { ExamHero } from '../exams/ExamHero';
import { ProgressCard } from '../results/ProgressCard';
import { LearnSection } from './LearnSection';
import { MockSection } from './MockSection';
import { TopicsSection } from './TopicsSection';

interface PracticeListProps {
  exams: Schemas['Exam'][];
  enrolments: Schemas['Enrolment'][];
  papers: Schemas['PaperSummary'][];
  selectedExamId: string | undefined;
  onSelectExam: (examId: string) => void;
}

/** Every exam of the student's class can be practised. The enrolled ones come first, and are stored for use offline. */
export function PracticeList({
  exams,
  enrolments,
  papers,
  selectedExamId,
  onSelectExam,
}: PracticeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classLevel } = useActiveStudent();
  const { isMedium } = useBreakpoint();
  const enrolledExamIds = new Set(
    enrolments.map(enrolment => enrolment.exam.id),
  );
  const classExams = exams.filter(candidate =>
    isExamForClass(candidate, classLevel),
  );
  const orderedExams = [
    ...classExams.filter(({ id }) => enrolledExamIds.has(id)),
    ...classExams.filter(({ id }) => !enrolledExamIds.has(id)),
  ];
  const exam =
    orderedExams.find(({ id }) => id === selectedExamId) ?? orderedExams[0];
  usePrefetchPapers(
    papers.filter(
      ({ examId }) => examId === exam?.id || enrolledExamIds.has(examId),
    ),
  );

  if (!exam || papers.length === 0) {
    const action = {
      label: t('home.empty.browse'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Exams' }),
    };
    return (
      <EmptyState
        icon={PencilLine}
        title={t('practice.empty', { classLevel })}
        action={action}
      />
    );
  }

  const examPapers = papers.filter(({ examId }) => examId === exam.id);
  return (
    <>
      <ChipGroup
        label={t('practice.examLabel')}
        options={orderedExams.map(({ id, subject }) => ({
          value: id,
          label: translateExamText(subject),
        }))}
        value={exam.id}
        onChange={onSelectExam}
        isScrollable
      />
      <ProgressCard
        examId={exam.id}
        fallback={
          <ExamHero
            exam={exam}
            headingLevel={2}
            message={t('practice.intro')}
          />
        }
      />
      <Columns>
        <LearnSection
          exam={exam}
          sampleSets={examPapers.filter(({ kind }) => kind === 'sample')}
        />
        <MockSection
          examId={exam.id}
          mocks={examPapers.filter(({ kind }) => kind === 'mock')}
        />
      </Columns>
      {isMedium && <TopicsSection examId={exam.id} />}
    </>
  );
}
