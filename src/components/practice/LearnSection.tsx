import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMistakeCount } from '../../hooks/queries/useMistakes';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { useTheme } from '../../theme';
import { ExamIcon } from '../ExamIcon';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { SectionHeader } from '../SectionHeader';

interface LearnSectionProps {
  exam: Schemas['Exam'];
  sampleSets: Schemas['PaperSummary'][];
}

export function LearnSection({
  exam,
  sampleSets,
}: LearnSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const mistakeCount = useMistakeCount(exam.id);
  return (
    <>
      <SectionHeader title={t('practice.learn')} />
      <ListCard>
        {sampleSets.map(({ id, title, questionCount }) => (
          <ListRow
            key={id}
            leading={<ExamIcon examCode={exam.code} />}
            title={translateExamText(title)}
            subtitle={t('practice.sampleSummary', { count: questionCount })}
            onPress={() =>
              navigation.navigate('SampleQuestions', { paperId: id })
            }
          />
        ))}
        <ListRow
          leading={<IconTile icon={RotateCcw} {...colors.tones.info} />}
          title={t('practice.mistakes')}
          subtitle={
            mistakeCount
              ? t('results.mistakes.count', { count: mistakeCount })
              : t('practice.mistakesHint')
          }
          onPress={() => navigation.navigate('Mistakes', { examId: exam.id })}
        />
      </ListCard>
    </>
  );
}
