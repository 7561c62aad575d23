import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExams } from '../../hooks/queries/useExams';
import { useActiveStudent } from '../../hooks/useAccount';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { isExamForClass } from '../../services/exams/eligibility';
import { ExamIcon } from '../ExamIcon';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

interface SuggestedExamsProps {
  enrolments: Schemas['Enrolment'][];
  maxRowCount: number;
}

/** Exams of the student's class that none of `enrolments` is for. Renders nothing without one. */
export function SuggestedExams({
  enrolments,
  maxRowCount,
}: SuggestedExamsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { classLevel } = useActiveStudent();
  const exams = useExams().data?.filter(
    exam =>
      isExamForClass(exam, classLevel) &&
      !enrolments.some(enrolment => enrolment.exam.id === exam.id),
  );
  if (!exams?.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('home.suggestedExams')} />
      <ListCard>
        {exams
          .slice(0, maxRowCount)
          .map(({ id, code, title, minClass, maxClass }) => (
            <ListRow
              key={id}
              leading={<ExamIcon examCode={code} />}
              title={translateExamText(title)}
              subtitle={t('exams.classRange', { minClass, maxClass })}
              onPress={() => navigation.navigate('ExamDetail', { examId: id })}
            />
          ))}
      </ListCard>
    </>
  );
}
