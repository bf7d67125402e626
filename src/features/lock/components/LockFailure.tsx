import {useTranslation} from 'react-i18next';
import type {LockFailureReason} from '../../../domain/lock/lockCommand';
import {Button} from '../../../shared/components';
import {useAppDispatch} from '../../../store/hooks';
import {openSystemSettings} from '../../../store/permissions/permissions.thunks';
import {LOCK_FAILURES} from '../lockFailures';
import {LockMessage} from './LockMessage';

interface LockFailureProps {
  reason: LockFailureReason;
}

export function LockFailure({reason}: LockFailureProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {icon, settingsPage} = LOCK_FAILURES[reason];
  return (
    <>
      <LockMessage
        icon={icon}
        tone={settingsPage ? 'service' : 'problem'}
        message={t(`lock.failures.${reason}.message`)}
        hint={t(`lock.failures.${reason}.hint`)}
      />
      {settingsPage && (
        <Button
          label={t('lock.openSettings')}
          icon="settings-outline"
          variant="tonal"
          onPress={() => dispatch(openSystemSettings(settingsPage))}
        />
      )}
    </>
  );
}
