import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './network.types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a Google URL on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // Null means unknown, which must not stop the app from sending.
    watchLink: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
