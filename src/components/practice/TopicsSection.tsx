import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyllabus } from '../../hooks/queries/useExams';
import { useActiveStudent } from '../../hooks/useAccount';
import { SyllabusCard } from '../exams/SyllabusCard';
import { SectionHeader } from '../SectionHeader';

/** Renders nothing until the syllabus has loaded, because practice works offline without it. */
export function TopicsSection({
  examId,
}: {
  examId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { classLevel } = useActiveStudent();
  const syllabus = useSyllabus(examId, classLevel).data;
  if (!syllabus?.sections.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('practice.topics')} />
      <SyllabusCard syllabus={syllabus} />
    </>
  );
}
