import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveStudent } from '../../hooks/useAccount';
import { createThemedStyles, radius, spacing } from '../../theme';
import { getFirstName } from '../../utils/names';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';

/** Names the child who is about to sit the exam. */
export function CandidateChip(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useActiveStudent();
  return (
    <View
      accessible
      role="group"
      aria-label={t('proctoring.preExam.candidate', { name })}
      style={styles.chip}
    >
      <Avatar name={name} size={28} />
      <AppText variant="smallLabel" numberOfLines={1} style={styles.name}>
        {getFirstName(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    maxWidth: '45%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  name: { flexShrink: 1 },
}));
