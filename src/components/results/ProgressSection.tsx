import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { ChipGroup } from '../ChipGroup';
import { SectionHeader } from '../SectionHeader';
import { ProgressCard } from './ProgressCard';

export function ProgressSection({
  exams,
}: {
  exams: Schemas['ExamProgress'][];
}): ReactElement | null {
  const { t } = useTranslation();
  const [chosenExamId, setChosenExamId] = useState<string>();
  const examId = chosenExamId ?? exams[0]?.examId;
  if (!examId) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('results.progress.title')} />
      <ChipGroup
        label={t('results.progress.examLabel')}
        options={exams.map(exam => ({
          value: exam.examId,
          label: translateExamText(exam.examTitle),
        }))}
        value={examId}
        onChange={setChosenExamId}
        isScrollable
      />
      <ProgressCard examId={examId} />
    </>
  );
}
