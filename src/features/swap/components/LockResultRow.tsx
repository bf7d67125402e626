import {useTranslation} from 'react-i18next';
import {Button, ListRow} from '../../../shared/components';
import {useLockCommand} from '../../lock/hooks/useLockCommand';
import {useLockResultToast} from '../../lock/hooks/useLockResultToast';

interface LockResultRowProps {
  vehicleId: string;
  isConfirmed: boolean;
}

/** Says "locked" only after the vehicle's confirmation, and offers the command until then. */
export function LockResultRow({vehicleId, isConfirmed}: LockResultRowProps) {
  const {t} = useTranslation();
  const {progress, runCommand} = useLockCommand(vehicleId);
  const showResultToast = useLockResultToast(vehicleId);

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
      <Button
        label={t('swap.summary.lockNow')}
        icon="bluetooth"
        variant="tonal"
        size="compact"
        isLoading={progress?.status === 'running'}
        onPress={lockVehicle}
      />
    </>
  );
}
