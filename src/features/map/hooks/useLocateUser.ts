import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../../domain/geo';
import {useToast} from '../../../shared/toast/useToast';
import {useAppDispatch} from '../../../store/hooks';
import {useLocation} from '../../../store/location/useLocation';
import {
  openSystemSettings,
  requestPermission,
} from '../../../store/permissions/permissions.thunks';

/** After `locateUser`, calls `onLocated` once, as soon as there is a fix. */
export function useLocateUser(onLocated: (position: LatLng) => void) {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const dispatch = useAppDispatch();
  const location = useLocation();
  const [isRequested, setIsRequested] = useState(false);
  const cancelRequest = useCallback(() => setIsRequested(false), []);
  const {status} = location;

  useFocusEffect(useCallback(() => cancelRequest, [cancelRequest]));

  useEffect(() => {
    if (isRequested && location.status === 'available') {
      setIsRequested(false);
      onLocated(location.fix.position);
    }
  }, [isRequested, location, onLocated]);

  async function locateUser() {
    if (status === 'denied') {
      await dispatch(requestPermission('location'));
    } else if (status === 'searching') {
      showToast({kind: 'info', message: t('map.location.searching')});
    }
    setIsRequested(true);
  }

  function openSettings() {
    cancelRequest();
    return dispatch(
      openSystemSettings(status === 'servicesOff' ? 'location' : 'app'),
    );
  }

  return {
    isDenied: status === 'denied',
    /** Why the request cannot be answered until the user changes a setting. */
    blockingStatus:
      isRequested && (status === 'denied' || status === 'servicesOff')
        ? status
        : null,
    locateUser,
    cancelRequest,
    openSettings,
  };
}
