import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {Pill, Sheet} from '../../../shared/components';
import {useLockSheet} from '../hooks/useLockSheet';
import {KeyExpiryNote} from './KeyExpiryNote';
import {LockActionPicker} from './LockActionPicker';
import {LockMessage} from './LockMessage';
import {LockProgressView} from './LockProgressView';
import {LockSheetFooter} from './LockSheetFooter';

const TITLE_KEYS = {
  rented: 'title',
  running: 'running',
  confirmed: 'confirmed',
  failed: 'title',
} as const;

interface LockSheetProps {
  vehicle: Vehicle;
  onClose(): void;
}

export function LockSheet({vehicle, onClose}: LockSheetProps) {
  const {t} = useTranslation();
  const {state, isOffline, requestAction, runAction} = useLockSheet(vehicle);
  const {code, type} = vehicle;
  // The vehicle's clock decides, and can contradict the expiry on the phone.
  const isKeyExpired =
    state?.status === 'failed' && state.reason === 'keyExpired';

  return (
    <Sheet
      isVisible
      title={
        state
          ? t(`lock.actions.${state.action}.${TITLE_KEYS[state.status]}`, {
              code,
            })
          : code
      }
      subtitle={t('lock.subtitle', {type: t(`domain.vehicleType.${type}`)})}
      headerAccessory={
        isOffline && (
          <Pill
            label={t('common.offline')}
            icon="cloud-offline-outline"
            tone="service"
          />
        )
      }
      footer={
        <LockSheetFooter
          state={state}
          onConfirm={runAction}
          onRetry={requestAction}
          onClose={onClose}
        />
      }
      onClose={onClose}
    >
      {!state && (
        <LockActionPicker vehicleType={type} onSelect={requestAction} />
      )}
      {state?.status === 'rented' && (
        <LockMessage
          icon="person"
          tone="service"
          message={t('lock.rented.message')}
          hint={t('lock.rented.hint')}
        />
      )}
      {state && state.status !== 'rented' && (
        <LockProgressView progress={state} />
      )}
      {!isKeyExpired && <KeyExpiryNote />}
    </Sheet>
  );
}
