import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {Button, ListRow} from '../../../shared/components';
import {useLockCommand} from '../../lock/hooks/useLockCommand';
import {useLockResultToast} from '../../lock/hooks/useLockResultToast';

interface LockResultRowProps {
  vehicle: Vehicle;
  isConfirmed: boolean;
}

/** Says "locked" only after the vehicle's confirmation, and until then offers the command unless it is rented. */
export function LockResultRow({vehicle, isConfirmed}: LockResultRowProps) {
  const {t} = useTranslation();
  const {progress, runCommand} = useLockCommand(vehicle.id);
  const showResultToast = useLockResultToast(vehicle.id);

  async function lockVehicle() {
    const result = await runCommand('lock');
    if (result) {
      showResultToast('lock', result);
    }
  }

  if (isConfirmed || progress?.status === 'confirmed') {
    return (
      <ListRow
        icon="lock-closed"
        tone="functional"
        title={t('swap.summary.locked')}
        subtitle={t('lock.steps.confirming.complete')}
      />
    );
  }
  return (
    <>
      <ListRow
        icon={{mdi: 'lock-question'}}
        tone="service"
        title={t('swap.summary.lockUnconfirmed')}
        subtitle={t('swap.summary.checkLock')}
      />
      {vehicle.rentalStatus !== 'rented' && (
        <Button
          label={t('swap.summary.lockNow')}
          icon="bluetooth"
          variant="tonal"
          size="compact"
          isLoading={progress?.status === 'running'}
          onPress={lockVehicle}
        />
      )}
    </>
  );
}
