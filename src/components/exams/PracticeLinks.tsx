import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePracticePapers } from '../../hooks/queries/usePractice';
import type { RootNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Columns } from '../Columns';

export function PracticeLinks({ examId }: { examId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const [sampleSet, ...otherSampleSets] =
    usePracticePapers().data?.filter(
      paper => paper.examId === examId && paper.kind === 'sample',
    ) ?? [];

  function openPractice(): void {
    navigation.popTo('Tabs', { screen: 'Practice', params: { examId } });
  }

  function openSampleQuestions(): void {
    if (sampleSet && otherSampleSets.length === 0) {
      navigation.navigate('SampleQuestions', { paperId: sampleSet.id });
    } else {
      openPractice();
    }
  }

  return (
    <Columns minColumnWidth={130} gap={10}>
      <Button
        variant="secondary"
        size="small"
        label={t('exams.detail.sampleQuestions')}
        onPress={openSampleQuestions}
        style={styles.button}
      />
      <Button
        variant="secondary"
        size="small"
        label={t('practice.mockTests')}
        onPress={openPractice}
        style={styles.button}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
