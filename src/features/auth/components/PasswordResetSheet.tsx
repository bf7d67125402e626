import {useTranslation} from 'react-i18next';
import {Button, Callout, Sheet} from '../../../shared/components';
import {usePasswordReset} from '../hooks/usePasswordReset';
import {EmailField} from './EmailField';

interface PasswordResetSheetProps {
  initialEmail: string;
  onClose(): void;
}

export function PasswordResetSheet({
  initialEmail,
  onClose,
}: PasswordResetSheetProps) {
  const {t} = useTranslation();
  const {email, errorMessage, isSent, isSubmitting, setEmail, submitForm} =
    usePasswordReset(initialEmail);

  return (
    <Sheet
      isVisible
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.subtitle')}
      onClose={onClose}
      footer={
        isSent ? (
          <Button label={t('common.done')} onPress={onClose} />
        ) : (
          <Button
            label={t('auth.reset.submit')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      {isSent ? (
        <Callout
          icon="mail-open-outline"
          tone="functional"
          message={t('auth.reset.sent', {email: email.trim()})}
        />
      ) : (
        <EmailField
          value={email}
          errorMessage={errorMessage}
          enterKeyHint="send"
          onChangeText={setEmail}
          onSubmitEditing={submitForm}
        />
      )}
    </Sheet>
  );
}
