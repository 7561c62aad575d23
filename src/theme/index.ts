export * from './colors';
export * from './examAppearance';
export * from './metrics';
export * from './theme';
export * from './typography';
export * from './useBreakpoint';
