import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectPermissionStatus} from '../../../store/permissions/permissions.slice';
import {
  openSystemSettings,
  requestPermission,
} from '../../../store/permissions/permissions.thunks';
import {taskFiltersCleared} from '../../../store/tasks/taskFilters.slice';
import type {RadarIdleStatus} from './useRadarTargets';

/** Returns the next steps for `status`, the primary one first. */
export function useIdleActions(status: RadarIdleStatus): ButtonProps[] {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const canPrompt = useAppSelector(
    state => selectPermissionStatus(state, 'location') === 'requestable',
  );

  const allowAction = {
    label: t('radar.allowLocation'),
    onPress: () => dispatch(requestPermission('location')),
  };
  const settingsAction = {
    label: t('radar.openSettings'),
    onPress: () =>
      dispatch(openSystemSettings(status === 'denied' ? 'app' : 'location')),
  };

  switch (status) {
    case 'denied':
      return canPrompt ? [allowAction, settingsAction] : [settingsAction];
    case 'servicesOff':
      return [settingsAction];
    case 'noMatch':
      return [
        {
          label: t('radar.filters.clear'),
          onPress: () => dispatch(taskFiltersCleared()),
        },
      ];
    case 'searching':
    case 'noPosition':
      return [
        {
          label: t('radar.openList'),
          onPress: () => navigation.popTo('Main', {screen: 'Tasks'}),
        },
      ];
    case 'noTasks':
      return [
        {
          label: t('radar.openMap'),
          onPress: () => navigation.popTo('Main', {screen: 'Map'}),
        },
      ];
    case 'loading':
    case 'notLoaded':
      return [];
  }
}
