import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScreenHeader} from '../../../shared/components';

/** Replaces a review screen when the user's role changes while it is open. */
export function SupervisorsOnly() {
  const {t} = useTranslation();
  return (
    <Screen
      header={<ScreenHeader leading="back" title={t('damage.review.title')} />}
    >
      <EmptyState
        illustration={{icon: 'lock-closed-outline'}}
        tone="other"
        title={t('damage.review.supervisorsOnlyTitle')}
        message={t('damage.review.supervisorsOnlyMessage')}
      />
    </Screen>
  );
}
