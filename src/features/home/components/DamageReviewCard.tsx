import {useTranslation} from 'react-i18next';
import {LinkCard} from '../../../shared/components';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {
  selectAreReportsLoaded,
  selectPendingReports,
} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';
import {useFocusedSelector} from '../../../store/useFocusedSelector';
import {useServerTime} from '../../../store/useServerTime';

export function DamageReviewCard() {
  const {t} = useTranslation();
  const {formatDuration} = useFormat();
  const navigation = useRootNavigation();
  const nowMs = useServerTime();
  const reports = useFocusedSelector(selectPendingReports);
  const isLoaded = useAppSelector(selectAreReportsLoaded);

  function describeQueue(): string | undefined {
    if (reports.length === 0) {
      return isLoaded ? t('home.damageReview.none') : undefined;
    }
    const oldestAt = Math.min(...reports.map(report => report.createdAt));
    return [
      t('damage.review.waiting', {count: reports.length}),
      t('home.damageReview.oldest', {age: formatDuration(nowMs - oldestAt)}),
    ].join(' · ');
  }

  return (
    <LinkCard
      icon="camera-outline"
      tone={reports.length > 0 ? 'problem' : 'primary'}
      title={t('damage.review.title')}
      subtitle={describeQueue()}
      onPress={() => navigation.navigate('DamageReviewList')}
    />
  );
}
