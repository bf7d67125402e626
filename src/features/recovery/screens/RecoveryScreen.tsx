import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../../shared/components';

interface RecoveryScreenProps {
  cause: 'renderError' | 'storageError';
  onRetry(): unknown;
}

export function RecoveryScreen({cause, onRetry}: RecoveryScreenProps) {
  const {t} = useTranslation();
  return (
    <Screen
      footer={<Button label={t(`recovery.${cause}.retry`)} onPress={onRetry} />}
    >
      <EmptyState
        illustration={{vehicleType: 'moped'}}
        tone="service"
        title={t(`recovery.${cause}.title`)}
        message={t(`recovery.${cause}.message`)}
      />
    </Screen>
  );
}
