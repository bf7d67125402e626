import {useFocusEffect, useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {selectIsForeground} from '../../../store/connection/connection.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import {
  requestPermission,
  requestPermissionOrOpenSettings,
} from '../../../store/permissions/permissions.thunks';

export type CameraProblem = 'requestable' | 'blocked' | 'unavailable';

/** Requests the camera permission on mount, which is the first visit to the tab. */
export function useScannerCamera() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const permissionStatus = useAppSelector(
    state => selectPermissionStatus(state, 'camera') ?? 'requestable',
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    dispatch(requestPermission('camera'));
  }, [dispatch]);

  // The next visit tries the camera again.
  useFocusEffect(useCallback(() => () => setIsUnavailable(false), []));

  function getProblem(): CameraProblem | null {
    if (permissionStatus !== 'granted') {
      return permissionStatus;
    }
    return isUnavailable ? 'unavailable' : null;
  }

  return {
    problem: getProblem(),
    isActive: isFocused && isForeground,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    reportUnavailable: () => setIsUnavailable(true),
    resolveProblem() {
      setIsUnavailable(false);
      return dispatch(requestPermissionOrOpenSettings('camera'));
    },
  };
}
