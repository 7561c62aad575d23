import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandPane } from '../components/account/BrandPane';
import { SidePaneWidthContext } from '../components/screenLayout';
import { useBreakpoint } from '../theme';
import { RAIL_WIDTH, SideRail } from './SideRail';

const BRAND_PANE_FRACTION = 0.45;

interface SidePaneLayoutProps extends PropsWithChildren {
  pane: ReactElement;
  paneWidth: number;
}

/** Puts `pane` beside the screen in a wide window. */
function SidePaneLayout({
  pane,
  paneWidth,
  children,
}: SidePaneLayoutProps): ReactElement {
  const { isWide } = useBreakpoint();
  return (
    <SidePaneWidthContext value={isWide ? paneWidth : 0}>
      <View style={styles.layout}>
        {isWide && pane}
        <View style={styles.screen}>{children}</View>
      </View>
    </SidePaneWidthContext>
  );
}

function BrandLayout({ children }: PropsWithChildren): ReactElement {
  const paneWidth = Math.round(
    useWindowDimensions().width * BRAND_PANE_FRACTION,
  );
  return (
    <SidePaneLayout
      pane={<BrandPane width={paneWidth} />}
      paneWidth={paneWidth}
    >
      {children}
    </SidePaneLayout>
  );
}

/** The `screenLayout` while the tabs are available. */
export function renderRailLayout({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <SidePaneLayout pane={<SideRail />} paneWidth={RAIL_WIDTH}>
      {children}
    </SidePaneLayout>
  );
}

/** The `screenLayout` before sign-in, during profile set-up and with a pending deletion. */
export function renderBrandLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <BrandLayout>{children}</BrandLayout>;
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
});
