import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { ErrorState } from '../components/ErrorState';
import { LoadingView } from '../components/LoadingView';
import { Screen } from '../components/Screen';
import { ListSkeleton } from '../components/Skeleton';
import type { RootScreenProps, StackScreenName } from './types';

type StackScreenProps = RootScreenProps<StackScreenName>;

// A store and not React.lazy, whose fallback stays for 300 ms even when the chunk has loaded.
const useChunkStore = create<{
  StackScreen?: ComponentType<StackScreenProps>;
  error?: unknown;
}>(() => ({}));

// The stack screens download without blocking the first screen. They share one chunk,
// so that an exam never needs the network to open its next screen.
import('./StackScreen').then(
  ({ StackScreen }) => useChunkStore.setState({ StackScreen }),
  error => useChunkStore.setState({ error }),
);

export function LazyStackScreen(props: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const { StackScreen, error } = useChunkStore();
  if (StackScreen) {
    return <StackScreen {...props} />;
  }
  return (
    <Screen title={t('common.appName')} width="reading">
      {error ? (
        // A browser does not request a failed module again until the page reloads.
        <ErrorState error={error} onRetry={() => window.location.reload()} />
      ) : (
        <LoadingView>
          <ListSkeleton />
        </LoadingView>
      )}
    </Screen>
  );
}
