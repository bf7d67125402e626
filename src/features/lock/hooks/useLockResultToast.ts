import {useTranslation} from 'react-i18next';
import type {LockAction, LockResult} from '../../../domain/lock/lockCommand';
import {useToast} from '../../../shared/toast/useToast';
import {selectVehicle} from '../../../store/fleet/fleet.selectors';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {openSystemSettings} from '../../../store/permissions/permissions.thunks';
import {LOCK_FAILURES} from '../lockFailures';

/** Returns a function that reports a command's result when no sheet shows it. */
export function useLockResultToast(vehicleId: string) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {showToast} = useToast();
  const code = useAppSelector(
    state => selectVehicle(state, vehicleId)?.code ?? '',
  );

  return function showResultToast(action: LockAction, result: LockResult) {
    if (result.status === 'confirmed') {
      showToast({message: t(`lock.actions.${action}.confirmed`, {code})});
      return;
    }
    const {settingsPage} = LOCK_FAILURES[result.reason];
    showToast({
      kind: 'error',
      message: t('lock.failureToast', {
        code,
        message: t(`lock.failures.${result.reason}.message`),
      }),
      action: settingsPage && {
        label: t('lock.openSettings'),
        onPress: () => dispatch(openSystemSettings(settingsPage)),
      },
    });
  };
}
