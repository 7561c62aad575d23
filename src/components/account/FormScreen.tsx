import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, useBreakpoint } from '../../theme';
import { Screen } from '../Screen';

interface FormScreenProps {
  hasDoodles?: boolean;
  children: ReactNode;
}

/** A screen with one short form, which holds its own title and is centred in a larger window. */
export function FormScreen({
  hasDoodles = false,
  children,
}: FormScreenProps): ReactElement {
  const { isMedium } = useBreakpoint();
  return (
    <Screen
      background={hasDoodles ? 'doodles' : 'gradient'}
      width="form"
      contentStyle={[styles.form, isMedium && styles.centredForm]}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { marginHorizontal: spacing.sm },
  centredForm: { justifyContent: 'center' },
});
