import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {RadioStatus} from '../../../services/bluetooth/bluetooth.types';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {useToast} from '../../../shared/toast/useToast';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {selectActiveDepotId} from '../../../store/directory/directory.selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {refreshLockKeys} from '../../../store/lock/lock.thunks';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import {
  openSystemSettings,
  requestPermissionOrOpenSettings,
} from '../../../store/permissions/permissions.thunks';

export function useBluetoothSettings() {
  const {t} = useTranslation();
  const {bluetooth} = useDependencies();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const hasDepot = useAppSelector(selectActiveDepotId) !== null;
  const isGranted = useAppSelector(
    state => selectPermissionStatus(state, 'bluetooth') === 'granted',
  );
  const [radioStatus, setRadioStatus] = useState<RadioStatus | 'unknown'>(
    'unknown',
  );
  const [isRefreshing, setIsRefreshing] = useState(false);

  // Watching the radio without the permission would show the iOS prompt.
  useEffect(
    () => (isGranted ? bluetooth.watchRadioStatus(setRadioStatus) : undefined),
    [bluetooth, isGranted],
  );

  async function refreshKeys() {
    if (isOffline) {
      showToast({kind: 'error', message: t('lock.failures.noKey.message')});
      return;
    }
    setIsRefreshing(true);
    const isRefreshed = await dispatch(refreshLockKeys());
    setIsRefreshing(false);
    showToast(
      isRefreshed
        ? {message: t('lock.settings.refreshed')}
        : {kind: 'error', message: t('lock.settings.refreshFailed')},
    );
  }

  return {
    radioStatus: isGranted ? radioStatus : 'unauthorized',
    hasDepot,
    isRefreshing,
    refreshKeys,
    allowBluetooth: () =>
      dispatch(requestPermissionOrOpenSettings('bluetooth')),
    openBluetoothSettings: () => dispatch(openSystemSettings('bluetooth')),
  };
}
