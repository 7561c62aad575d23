import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { translateExamText } from '../../i18n/examText';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

/** With less room than this for the text, the badges wrap to their own line. */
const MIN_TEXT_WIDTH = 150;

interface QuestionHeadingProps {
  index: number;
  questionCount: number;
  section: string;
  /** Badges, shown at the end of the row. */
  children?: ReactNode;
}

export function QuestionHeading({
  index,
  questionCount,
  section,
  children,
}: QuestionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const position = t('questions.position', {
    number: index + 1,
    total: questionCount,
  });
  useAnnouncement(position);
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="button" headingLevel={2} aria-live="polite">
          {position}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {translateExamText(section)}
        </AppText>
      </View>
      <View style={[styles.row, styles.badges]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1 },
});
