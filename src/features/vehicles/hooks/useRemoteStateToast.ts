import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {useToast} from '../../../shared/toast/useToast';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useAppSelector} from '../../../store/hooks';
import {selectUserId} from '../../../store/session/session.slice';

/** Shows a toast when a colleague or the platform changes the state of `vehicle`. */
export function useRemoteStateToast(vehicle: Vehicle | undefined): void {
  const {t} = useTranslation();
  const {showToast} = useToast();
  const getOperatorName = useOperatorName();
  const isFocused = useIsFocused();
  const userId = useAppSelector(selectUserId);
  const previousVehicle = useRef(vehicle);

  const handleChange = useEffectEvent((previous: Vehicle, current: Vehicle) => {
    // The revert of a refused change moves `stateChangedAt` backwards.
    const hasNewerState =
      current.id === previous.id &&
      current.stateId !== previous.stateId &&
      current.stateChangedAt > previous.stateChangedAt;
    if (isFocused && hasNewerState && current.stateChangedBy !== userId) {
      showToast({
        kind: 'info',
        message: t('vehicles.stateSetByOther', {
          name: getOperatorName(current.stateChangedBy),
          code: current.code,
          state: t(`domain.state.${current.stateId}`),
        }),
      });
    }
  });

  useEffect(() => {
    if (previousVehicle.current && vehicle) {
      handleChange(previousVehicle.current, vehicle);
    }
    previousVehicle.current = vehicle;
  }, [vehicle]);
}
