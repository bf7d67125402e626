import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {Button, ButtonRow, Pill, Sheet} from '../../../shared/components';
import {useLockSheet} from '../hooks/useLockSheet';
import {LOCK_FAILURES} from '../lockFailures';
import {KeyExpiryNote} from './KeyExpiryNote';
import {LockActionPicker} from './LockActionPicker';
import {LockMessage} from './LockMessage';
import {LockProgressView} from './LockProgressView';

interface LockSheetProps {
  vehicle: Vehicle;
  onClose(): void;
}

export function LockSheet({vehicle, onClose}: LockSheetProps) {
  const {t} = useTranslation();
  const {isOffline, progress, actionToConfirm, requestAction, confirmAction} =
    useLockSheet(vehicle);
  const {code} = vehicle;

  function renderContent() {
    if (actionToConfirm) {
      return (
        <LockMessage
          icon="person"
          tone="service"
          message={t('lock.rented.message')}
          hint={t('lock.rented.hint')}
        />
      );
    }
    return progress ? (
      <LockProgressView progress={progress} />
    ) : (
      <LockActionPicker vehicleType={vehicle.type} onSelect={requestAction} />
    );
  }

  function renderFooter() {
    const isCancellable = actionToConfirm || progress?.status === 'running';
    if (progress?.status === 'confirmed') {
      return <Button label={t('common.done')} onPress={onClose} />;
    }
    return (
      <ButtonRow>
        <Button
          label={t(isCancellable ? 'common.cancel' : 'common.close')}
          variant="secondary"
          onPress={onClose}
        />
        {renderPrimaryButton()}
      </ButtonRow>
    );
  }

  function renderPrimaryButton() {
    if (actionToConfirm) {
      return (
        <Button
          label={t(`lock.actions.${actionToConfirm}.confirm`)}
          variant="danger"
          onPress={confirmAction}
        />
      );
    }
    return progress?.status === 'failed' &&
      !LOCK_FAILURES[progress.reason].isPermanent ? (
      <Button
        label={t('common.retry')}
        icon="refresh"
        onPress={() => requestAction(progress.action)}
      />
    ) : null;
  }

  return (
    <Sheet
      isVisible
      title={
        progress && progress.status !== 'failed'
          ? t(`lock.actions.${progress.action}.${progress.status}`, {code})
          : code
      }
      subtitle={t('lock.subtitle', {
        type: t(`domain.vehicleType.${vehicle.type}`),
      })}
      headerAccessory={
        isOffline && (
          <Pill
            label={t('common.offline')}
            icon="cloud-offline-outline"
            tone="service"
          />
        )
      }
      footer={renderFooter()}
      onClose={onClose}
    >
      {renderContent()}
      <KeyExpiryNote />
    </Sheet>
  );
}
