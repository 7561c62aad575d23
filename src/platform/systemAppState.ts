import { AppState } from 'react-native';
import type { AppStateSource } from './Services';

/** react-native-web maps AppState to the page's visibility, so both platforms share this. */
export const systemAppState: AppStateSource = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
