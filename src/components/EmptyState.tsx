import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentWidths, spacing, useBreakpoint } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import {
  Illustration,
  type IllustrationProps,
} from './illustrations/Illustration';

export interface EmptyStateProps extends Omit<IllustrationProps, 'width'> {
  title: string;
  message?: string;
  action?: ButtonProps;
  /** 1 on a screen that has no header. */
  headingLevel?: 1 | 2;
  /** Further actions, under `action`. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  badgeColor,
  title,
  message,
  action,
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactElement {
  const { isCompact } = useBreakpoint();
  return (
    <View style={styles.container}>
      <Illustration
        icon={icon}
        badgeColor={badgeColor}
        width={isCompact ? 140 : 200}
      />
      <View style={styles.text}>
        <AppText variant="subtitle" align="center" headingLevel={headingLevel}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="lead" color="secondaryText" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: contentWidths.form,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { gap: spacing.md, marginVertical: spacing.md },
});
