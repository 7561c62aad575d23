import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyllabus } from '../../hooks/queries/useExams';
import { translateExamText } from '../../i18n/examText';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { QueryView } from '../QueryView';
import { SectionHeader } from '../SectionHeader';
import { Skeleton } from '../Skeleton';

interface SyllabusSectionProps {
  examId: string;
  classLevel: number;
}

export function SyllabusSection({
  examId,
  classLevel,
}: SyllabusSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const syllabusQuery = useSyllabus(examId, classLevel);
  return (
    <>
      <SectionHeader title={t('exams.detail.syllabus', { classLevel })} />
      <QueryView query={syllabusQuery} skeleton={<Skeleton height={210} />}>
        {({ sections }) => (
          <Card style={styles.card}>
            {sections.length === 0 && (
              <AppText color="secondaryText">
                {t('exams.detail.noSyllabus')}
              </AppText>
            )}
            {sections.map(({ name, topics }, sectionIndex) => (
              <View key={sectionIndex} style={styles.section}>
                <AppText variant="label" headingLevel={3}>
                  {translateExamText(name)}
                </AppText>
                <View style={styles.topics}>
                  {topics.map((topic, topicIndex) => (
                    <View key={topicIndex} style={styles.topic}>
                      <AppText variant="caption">{topic}</AppText>
                    </View>
                  ))}
                </View>
              </View>
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  section: { gap: spacing.sm },
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  topic: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.mutedSurface,
  },
}));
