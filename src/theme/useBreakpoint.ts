import { useWindowDimensions } from 'react-native';
import { breakpoints } from './metrics';

const MIN_ROW_WIDTH = 260;
const MIN_REGULAR_HEIGHT = 700;
const MIN_PORTRAIT_TABLET_HEIGHT = 900;

export interface Breakpoint {
  /** A small phone, or enlarged text: rows of controls need to stack or shrink. */
  isCompact: boolean;
  /** Text so enlarged that a row fits little beside its label. */
  hasLargeText: boolean;
  /** A small phone, a phone on its side, or enlarged text: little fits without scrolling. */
  isShort: boolean;
  isMedium: boolean;
  isWide: boolean;
  /** A medium window with height to spare. */
  isPortraitTablet: boolean;
  /** What texts call the device. */
  deviceKind: 'phone' | 'device';
}

export function useBreakpoint(): Breakpoint {
  const { width, height, fontScale } = useWindowDimensions();
  const isMedium = width >= breakpoints.medium;
  const isWide = width >= breakpoints.wide;
  return {
    isCompact: width / fontScale < breakpoints.regular,
    hasLargeText: width / fontScale < MIN_ROW_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    isMedium,
    isWide,
    isPortraitTablet:
      isMedium && !isWide && height / fontScale >= MIN_PORTRAIT_TABLET_HEIGHT,
    deviceKind: isMedium ? 'device' : 'phone',
  };
}
