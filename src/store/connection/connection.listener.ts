import {SECOND_MS} from '../../domain/time';
import type {Clock} from '../../services/clock/clock.types';
import {repeatWithDelay} from '../../services/clock/repeatWithDelay';
import type {Unsubscribe} from '../../services/service.types';
import type {AppStore, RootState, StoreListener} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {selectConnectionId} from './connection.selectors';
import {
  foregroundChanged,
  linkChanged,
  selectIsOnline,
} from './connection.slice';
import {probeConnection, startNewProbe} from './connection.thunks';

/** A listener never notices dropped packets, so the app probes while online too. */
export const ONLINE_PROBE_INTERVAL_MS = 30 * SECOND_MS;
const OFFLINE_PROBE_INTERVAL_MS = 3 * SECOND_MS;

function selectCanProbe({connection, session}: RootState): boolean {
  return (
    session.status === 'signedIn' &&
    connection.isLinkConnected &&
    connection.isForeground
  );
}

function selectProbeIntervalMs(state: RootState): number {
  return selectIsOnline(state)
    ? ONLINE_PROBE_INTERVAL_MS
    : OFFLINE_PROBE_INTERVAL_MS;
}

function startProbing(store: AppStore, clock: Clock): Unsubscribe {
  const sendProbe = () => store.dispatch(probeConnection());
  store.dispatch(startNewProbe());
  return watchState(store, selectProbeIntervalMs, intervalMs =>
    repeatWithDelay(clock, intervalMs, sendProbe),
  );
}

export const startConnectionMonitor: StoreListener = (
  store,
  {backend, clock, crashReporter, lifecycle, network},
) =>
  combineUnsubscribes(
    network.watchLink(isConnected => store.dispatch(linkChanged(isConnected))),
    lifecycle.watchForeground(isForeground =>
      store.dispatch(foregroundChanged(isForeground)),
    ),
    watchState(store, selectCanProbe, () => startProbing(store, clock)),
    watchState(store, selectConnectionId, () => {
      backend.restartListenerConnection().catch(crashReporter.recordError);
    }),
  );
