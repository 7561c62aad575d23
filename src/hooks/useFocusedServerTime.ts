import { useIsFocused } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import { useServerClock } from './useRuntime';
import { useServerTime } from './useServerTime';

/** `useServerTime` for a screen that stays mounted under others, such as the player: it ticks only while focused. */
export function useFocusedServerTime(intervalMs: number): number {
  useServerTime(useIsFocused() ? intervalMs : millisecondsInDay);
  // The last tick is outdated at the moment when the focus returns.
  return useServerClock().getTime();
}
