import { useState, type ReactElement } from 'react';
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useTheme } from '../theme';

/** Spins only during a pull, never during a background refetch. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // react-native-web has no pull gesture, and its wrapper repeats the scroll view's margins.
  if (!onRefresh || Platform.OS === 'web') {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        return onRefresh().finally(() => setIsRefreshing(false));
      }}
      tintColor={colors.text}
      colors={[colors.onPrimary]}
      progressBackgroundColor={colors.primary}
    />
  );
}
