import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

/** Fills the space in which the explanation will appear. */
export function PracticeHint(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <IconTile icon={Lightbulb} size={56} isRound {...colors.tones.warning} />
      <AppText variant="lead" color="secondaryText" align="center">
        {t('questions.practice.hint')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    minHeight: 200,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
