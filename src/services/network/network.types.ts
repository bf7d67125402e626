import type {Unsubscribe} from '../service.types';

export interface NetworkMonitor {
  /**
   * Calls `listener` with the current link state and on each change. A
   * connected link does not imply that the backend is reachable.
   */
  watchLink(listener: (isConnected: boolean) => void): Unsubscribe;
}
