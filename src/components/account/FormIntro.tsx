import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface FormIntroProps {
  icon: LucideIcon;
  /** Omit it on a screen whose header has the title. */
  title?: string;
  message: string;
}

export function FormIntro({
  icon,
  title,
  message,
}: FormIntroProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.intro}>
      <IconTile
        icon={icon}
        size={72}
        foreground={colors.onPrimary}
        background={colors.primary}
      />
      <View style={styles.text}>
        {title ? (
          <AppText variant="title" align="center" headingLevel={1}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="lead" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
