import {AppState} from 'react-native';
import type {AppLifecycle} from './lifecycle.types';

export function createAppLifecycle(): AppLifecycle {
  return {
    watchForeground(listener) {
      let wasForeground = true;
      const subscription = AppState.addEventListener('change', state => {
        // iOS is `inactive` behind a system prompt, where the app still runs.
        const isForeground = state !== 'background';
        if (isForeground !== wasForeground) {
          wasForeground = isForeground;
          listener(isForeground);
        }
      });
      return () => subscription.remove();
    },
  };
}
