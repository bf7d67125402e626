import {useFocusEffect} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {getSendableItems} from '../../domain/outbox';
import {MINUTE_MS} from '../../domain/time';
import type {Clock} from '../../services/clock/clock.types';
import {repeatWithDelay} from '../../services/clock/repeatWithDelay';
import type {Unsubscribe} from '../../services/service.types';
import {useDependencies} from '../../shared/hooks/useDependencies';
import {selectOnlineScope} from '../connection/connection.selectors';
import {selectIsForeground} from '../connection/connection.slice';
import {useAppSelector, useAppStore} from '../hooks';
import {selectOutboxItems} from '../outbox/outbox.selectors';
import type {AppStore} from '../store.types';
import {combineUnsubscribes, watchState} from '../watchState';
import {refreshKpis} from './kpis.thunks';

const REFRESH_INTERVAL_MS = MINUTE_MS;

const selectIsOutboxIdle = createSelector(
  [selectOutboxItems],
  items => getSendableItems(items).length === 0,
);

function startKpiRefresh(store: AppStore, clock: Clock): Unsubscribe {
  function requestKpis() {
    store.dispatch(refreshKpis());
  }
  // With an idle outbox, watchState makes the first request.
  if (!selectIsOutboxIdle(store.getState())) {
    requestKpis();
  }
  return combineUnsubscribes(
    watchState(store, selectIsOutboxIdle, requestKpis),
    repeatWithDelay(clock, REFRESH_INTERVAL_MS, requestKpis),
  );
}

/**
 * Refreshes the KPIs while the screen is visible: on focus, for each connection
 * and depot, after the user's writes are sent, and every `REFRESH_INTERVAL_MS`.
 */
export function useKpiRefresh(): void {
  const store = useAppStore();
  const {clock} = useDependencies();
  const onlineScope = useAppSelector(selectOnlineScope);
  const isForeground = useAppSelector(selectIsForeground);

  useFocusEffect(
    useCallback(
      () =>
        onlineScope && isForeground ? startKpiRefresh(store, clock) : undefined,
      [clock, isForeground, onlineScope, store],
    ),
  );
}
