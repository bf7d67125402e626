import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from './network.types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability probe polls a Google URL on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    watchLink(listener) {
      let connectedType: string | null = null;
      return NetInfo.addEventListener(({isConnected, type}) => {
        // A move between Wi-Fi and cellular strands the open sockets without an error.
        if (isConnected && connectedType && type !== connectedType) {
          listener(false);
        }
        connectedType = isConnected ? type : null;
        // Null means unknown, which must not stop the app from sending.
        listener(isConnected !== false);
      });
    },
  };
}
