import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SidePaneWidthContext } from '../components/screenLayout';
import { useBreakpoint } from '../theme';
import { RAIL_WIDTH, SideRail } from './SideRail';

function RailLayout({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useBreakpoint();
  return (
    <SidePaneWidthContext value={isWide ? RAIL_WIDTH : 0}>
      <View style={styles.layout}>
        {isWide && <SideRail />}
        <View style={styles.screen}>{children}</View>
      </View>
    </SidePaneWidthContext>
  );
}

/** A `screenLayout` that puts the side rail beside the screen in a wide window. */
export function renderRailLayout({
  children,
}: PropsWithChildren): ReactElement {
  return <RailLayout>{children}</RailLayout>;
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
});
