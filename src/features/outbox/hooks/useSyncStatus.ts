import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {
  selectActionRequiredCount,
  selectUnsentCount,
} from '../../../store/outbox/outbox.selectors';
import type {Tone} from '../../../theme';

/** Summarizes the outbox in a few words. */
export function useSyncStatus(): {label: string; icon: IconName; tone: Tone} {
  const {t} = useTranslation();
  const unsentCount = useAppSelector(selectUnsentCount);
  const actionRequiredCount = useAppSelector(selectActionRequiredCount);

  if (actionRequiredCount > 0) {
    return {
      label: t('outbox.status.actionRequired', {count: actionRequiredCount}),
      icon: 'alert-circle-outline',
      tone: 'problem',
    };
  }
  if (unsentCount > 0) {
    return {
      label: t('outbox.status.waiting', {count: unsentCount}),
      icon: 'cloud-upload-outline',
      tone: 'service',
    };
  }
  return {
    label: t('outbox.status.synced'),
    icon: 'cloud-done-outline',
    tone: 'primary',
  };
}
