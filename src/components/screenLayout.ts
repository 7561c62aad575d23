import { createContext, type ReactElement } from 'react';
import type { RefreshControlProps, View } from 'react-native';

/** The width that the side rail or the brand pane takes from the window. */
export const SidePaneWidthContext = createContext(0);

/** The height that the floating tab bar covers; undefined outside the tabs. */
export const TabBarHeightContext = createContext<number | undefined>(undefined);

export interface ScreenLayout {
  contentWidth: number;
  paddingHorizontal: number;
  paddingBottom: number;
  isScrollable: boolean;
  refreshControl?: ReactElement<RefreshControlProps>;
  scrollToView?: (view: View) => void;
}

/** Provided by `Screen` to the lists, columns and fields inside it. */
export const ScreenLayoutContext = createContext<ScreenLayout>({
  contentWidth: 0,
  paddingHorizontal: 0,
  paddingBottom: 0,
  isScrollable: true,
});
