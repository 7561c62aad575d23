import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useBreakpoint } from '../../theme';
import { Screen } from '../Screen';
import { SidePaneWidthContext } from '../screenLayout';
import { BrandPane } from './BrandPane';

const BRAND_PANE_FRACTION = 0.45;

interface AuthLayoutProps {
  hasDoodles?: boolean;
  children: ReactNode;
}

/** The frame of the signed-out screens: a form, and a second pane when wide. */
export function AuthLayout({
  hasDoodles = false,
  children,
}: AuthLayoutProps): ReactElement {
  const { isMedium, isWide } = useBreakpoint();
  const { width } = useWindowDimensions();
  const paneWidth = isWide ? Math.round(width * BRAND_PANE_FRACTION) : 0;
  return (
    <SidePaneWidthContext value={paneWidth}>
      <View style={styles.panes}>
        {isWide && <BrandPane width={paneWidth} />}
        <Screen
          background={hasDoodles ? 'doodles' : 'gradient'}
          width="form"
          contentStyle={[styles.form, isMedium && styles.centredForm]}
        >
          {children}
        </Screen>
      </View>
    </SidePaneWidthContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  form: { marginHorizontal: spacing.sm },
  centredForm: { justifyContent: 'center' },
});
