import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useBreakpoint, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';

interface FormIntroProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function FormIntro({
  icon,
  title,
  message,
}: FormIntroProps): ReactElement {
  const { colors } = useTheme();
  const { isCompact } = useBreakpoint();
  return (
    <View style={styles.intro}>
      <IconTile
        icon={icon}
        size={isCompact ? 48 : 72}
        foreground={colors.onPrimary}
        background={colors.primary}
      />
      <View style={styles.text}>
        <AppText variant="title" align="center" headingLevel={1}>
          {title}
        </AppText>
        <AppText variant="lead" color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.lg, paddingBottom: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
