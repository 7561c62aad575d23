import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import type { LabelledAction } from '../SectionHeader';
import { Touchable } from '../Touchable';

interface CardHeaderProps {
  title: string;
  action?: LabelledAction;
  /** A badge or a legend, at the end of the row. */
  children?: ReactNode;
}

export function CardHeader({
  title,
  action,
  children,
}: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="label" headingLevel={2} style={styles.title}>
        {title}
      </AppText>
      {children}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="smallLabel" color="secondaryText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -14,
  },
});
