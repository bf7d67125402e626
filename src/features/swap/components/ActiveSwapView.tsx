import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {AppText, Button, Callout, EmptyState} from '../../../shared/components';
import {LockButton} from '../../lock/components/LockButton';
import {LockProgressView} from '../../lock/components/LockProgressView';
import {useActiveSwap, type ActiveSwapOptions} from '../hooks/useActiveSwap';
import {ActiveSwapButtons} from './ActiveSwapButtons';
import {SwapInstructions} from './SwapInstructions';
import {SwapLayout} from './SwapLayout';

interface ActiveSwapViewProps extends ActiveSwapOptions {
  vehicle: Vehicle;
}

export function ActiveSwapView({vehicle, ...options}: ActiveSwapViewProps) {
  const {t} = useTranslation();
  const swap = useActiveSwap(vehicle.id, options);
  const {progress} = swap;
  const footer = <ActiveSwapButtons swap={swap} />;

  if (swap.isTaskRevoked) {
    return (
      <SwapLayout
        vehicle={vehicle}
        footer={<LockButton vehicleId={vehicle.id} />}
      >
        <EmptyState
          illustration={{icon: {mdi: 'account-switch'}}}
          tone="service"
          title={t('swap.revoked.title')}
          message={t('swap.revoked.message')}
        />
      </SwapLayout>
    );
  }
  if (!progress || progress.status === 'confirmed') {
    return (
      <SwapLayout vehicle={vehicle} step="replace" footer={footer}>
        <SwapInstructions
          vehicle={vehicle}
          taskId={options.taskId}
          isBayOpen={progress?.action === 'open_battery'}
          onOpenBay={swap.openBay}
        />
      </SwapLayout>
    );
  }
  const step = progress.action === 'lock' ? 'lock' : 'open';
  return (
    <SwapLayout vehicle={vehicle} step={step} footer={footer}>
      {progress.status === 'running' && (
        <AppText role="heading" variant="title" align="center">
          {t(`swap.running.${step}`)}
        </AppText>
      )}
      <LockProgressView progress={progress} />
      {progress.status === 'running' && step === 'open' && (
        <Button
          label={t('swap.openManually')}
          icon="hand-right-outline"
          variant="link"
          size="compact"
          onPress={swap.cancelCommand}
        />
      )}
      {progress.status === 'failed' && (
        <Callout
          tone="other"
          icon="hand-right-outline"
          message={t(`swap.manualHint.${step}`)}
        />
      )}
    </SwapLayout>
  );
}
