import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyllabus } from '../../hooks/queries/useExams';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { QueryView } from '../QueryView';
import { SectionHeader } from '../SectionHeader';
import { Skeleton } from '../Skeleton';
import { SyllabusCard } from './SyllabusCard';

interface SyllabusSectionProps {
  examId: string;
  classLevel: number;
}

export function SyllabusSection({
  examId,
  classLevel,
}: SyllabusSectionProps): ReactElement {
  const { t } = useTranslation();
  const syllabusQuery = useSyllabus(examId, classLevel);
  return (
    <>
      <SectionHeader title={t('exams.detail.syllabus', { classLevel })} />
      <QueryView query={syllabusQuery} skeleton={<Skeleton height={210} />}>
        {syllabus =>
          syllabus.sections.length > 0 ? (
            <SyllabusCard syllabus={syllabus} />
          ) : (
            <Card>
              <AppText color="secondaryText">
                {t('exams.detail.noSyllabus')}
              </AppText>
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
