import type {Unsubscribe} from '../service.types';

export interface AppLifecycle {
  /** Calls `listener` on each transition. The app starts in the foreground. */
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
