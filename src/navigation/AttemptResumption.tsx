import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAttempt } from '../hooks/useAttempt';
import type { RootStackParamList } from './types';

/** Opens the player on the attempt that was in progress when the app was closed. */
export function AttemptResumption({
  navigationRef,
}: {
  navigationRef: NavigationContainerRef<RootStackParamList>;
}): null {
  const attemptId = useAttempt(state => state.resumableAttemptId);
  useEffect(() => {
    const routeName = navigationRef.getCurrentRoute()?.name;
    if (attemptId && routeName !== 'Player' && routeName !== 'Submitted') {
      navigationRef.navigate('Player', { attemptId });
    }
  }, [attemptId, navigationRef]);
  return null;
}
