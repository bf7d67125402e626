import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ConfirmDialog} from '../../../shared/components';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {selectUnsentCount} from '../../../store/outbox/outbox.selectors';
import {signOut} from '../../../store/session/session.thunks';

export function SignOutButton() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        icon="log-out-outline"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        message={
          unsentCount > 0
            ? t('settings.signOut.unsent', {count: unsentCount})
            : t('settings.signOut.message')
        }
        confirmLabel={t('settings.signOut.confirm')}
        cancelLabel={t('settings.signOut.stay')}
        onConfirm={() => dispatch(signOut())}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
