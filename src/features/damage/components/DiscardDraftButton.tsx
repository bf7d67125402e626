import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, IconButton} from '../../../shared/components';

interface DiscardDraftButtonProps {
  isDisabled: boolean;
  onDiscard(): void;
}

export function DiscardDraftButton({
  isDisabled,
  onDiscard,
}: DiscardDraftButtonProps) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDiscard() {
    setIsConfirming(false);
    onDiscard();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t('damage.draft.discard')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        icon="trash-outline"
        title={t('damage.draft.discardTitle')}
        message={t('damage.draft.discardMessage')}
        confirmLabel={t('damage.draft.confirmDiscard')}
        cancelLabel={t('damage.draft.keep')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
