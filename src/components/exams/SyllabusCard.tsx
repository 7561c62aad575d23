import type { ReactElement } from 'react';
import { View } from 'react-native';
import { translateExamText } from '../../i18n/examText';
import type { Schemas } from '../../services/api';
import { createThemedStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export function SyllabusCard({
  syllabus,
}: {
  syllabus: Schemas['Syllabus'];
}): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {syllabus.sections.map(({ name, topics }, sectionIndex) => (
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
