import { useWindowDimensions } from 'react-native';
import { breakpoints } from './metrics';

export interface Breakpoint {
  /** A small phone, or enlarged text: rows of controls need to stack or shrink. */
  isCompact: boolean;
  isMedium: boolean;
  isWide: boolean;
}

export function useBreakpoint(): Breakpoint {
  const { width, fontScale } = useWindowDimensions();
  return {
    isCompact: width / fontScale < breakpoints.regular,
    isMedium: width >= breakpoints.medium,
    isWide: width >= breakpoints.wide,
  };
}
