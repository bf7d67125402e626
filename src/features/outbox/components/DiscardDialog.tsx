import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../shared/components';

interface DiscardDialogProps {
  isVisible: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

export function DiscardDialog(dialogProps: DiscardDialogProps) {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      icon="trash-outline"
      title={t('outbox.discardTitle')}
      message={t('outbox.discardMessage')}
      confirmLabel={t('outbox.discardConfirm')}
      cancelLabel={t('outbox.keep')}
    />
  );
}
