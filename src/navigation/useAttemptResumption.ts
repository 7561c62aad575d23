import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAttempt } from '../hooks/useAttempt';
import type { RootNavigation } from './types';

/** Opens the player on the attempt that was in progress when the app was closed. */
export function useAttemptResumption(): void {
  const navigation = useNavigation<RootNavigation>();
  const attemptId = useAttempt(state => state.resumableAttemptId);
  useEffect(() => {
    const isAttemptOpen = navigation
      .getState()
      .routes.some(({ name }) => name === 'Player' || name === 'Submitted');
    if (attemptId && !isAttemptOpen) {
      navigation.navigate('Player', { attemptId });
    }
  }, [attemptId, navigation]);
}
