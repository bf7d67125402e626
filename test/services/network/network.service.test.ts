import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from '../../../src/services/network/network.service';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('createNetworkMonitor', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedValue) => {
    const listener = jest.fn();
    createNetworkMonitor().watchLink(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({isConnected, isInternetReachable: false});

    expect(listener).toHaveBeenCalledWith(expectedValue);
  });

  it('reports a move from Wi-Fi to cellular as a reconnection', () => {
    const listener = jest.fn();
    createNetworkMonitor().watchLink(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({isConnected: true, type: 'wifi'});
    emitState({isConnected: true, type: 'cellular'});

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });

  it('disables the reachability probe', () => {
    createNetworkMonitor();

    const [{reachabilityShouldRun}] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });
});
