import {useTranslation} from 'react-i18next';
import type {LoggedLockAction} from '../../../domain/lockEvent';
import {Button, ButtonRow} from '../../../shared/components';
import {useDoubleTapGuard} from '../../../shared/hooks/useDoubleTapGuard';
import type {LockSheetState} from '../hooks/useLockSheet';
import {LOCK_FAILURES} from '../lockFailures';

interface LockSheetFooterProps {
  state: LockSheetState | null;
  onConfirm(action: LoggedLockAction): void;
  onRetry(action: LoggedLockAction): void;
  onClose(): void;
}

export function LockSheetFooter({
  state,
  onConfirm,
  onRetry,
  onClose,
}: LockSheetFooterProps) {
  const {t} = useTranslation();
  const guardPress = useDoubleTapGuard();

  if (state?.status === 'confirmed') {
    return <Button label={t('common.done')} onPress={onClose} />;
  }
  return (
    <ButtonRow>
      <Button
        label={t(state?.status === 'failed' ? 'common.close' : 'common.cancel')}
        variant="secondary"
        onPress={guardPress(onClose)}
      />
      {state?.status === 'rented' && (
        <Button
          label={t(`lock.actions.${state.action}.confirm`)}
          variant="danger"
          onPress={guardPress(() => onConfirm(state.action))}
        />
      )}
      {state?.status === 'failed' &&
        !LOCK_FAILURES[state.reason].isPermanent && (
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={guardPress(() => onRetry(state.action))}
          />
        )}
    </ButtonRow>
  );
}
