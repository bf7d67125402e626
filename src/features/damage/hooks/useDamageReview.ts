import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReviewDecision} from '../../../domain/damageReport';
import {useDependencies} from '../../../shared/hooks/useDependencies';
import {DOUBLE_TAP_INTERVAL_MS} from '../../../shared/hooks/useDoubleTapGuard';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {useToast} from '../../../shared/toast/useToast';
import {reviewDamageReport} from '../../../store/damage/damage.thunks';
import {useAppDispatch} from '../../../store/hooks';
import {useDamageReport} from './useDamageReport';
import {useReviewQueue} from './useReviewQueue';

export function useDamageReview({
  navigation,
  route,
}: RootScreenProps<'DamageReview'>) {
  const {reportId} = route.params;
  const {t} = useTranslation();
  const {showToast} = useToast();
  const {clock} = useDependencies();
  const dispatch = useAppDispatch();
  const {reports, isSupervisor} = useReviewQueue();
  const {report, status, retry} = useDamageReport(reportId);
  const [phase, setPhase] = useState<'ready' | 'saving' | 'opening'>('opening');
  const index = reports.findIndex(({id}) => id === reportId);
  const nextReport =
    reports[index + 1] ?? reports.find(({id}) => id !== reportId);

  // The second tap of a double tap must not decide the report that the first tap opened.
  useEffect(() => {
    if (phase === 'opening') {
      return clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => setPhase('ready'));
    }
  }, [clock, phase]);

  function openNextReport() {
    if (nextReport) {
      setPhase('opening');
      navigation.setParams({reportId: nextReport.id});
    } else if (navigation.isFocused()) {
      navigation.popTo('DamageReviewList');
    }
  }

  async function saveDecision(decision: ReviewDecision) {
    setPhase('saving');
    if (await dispatch(reviewDamageReport(reportId, decision))) {
      showToast({
        message: t(`damage.review.saved.${decision.type}`, {
          code: report?.vehicleCode,
        }),
      });
      openNextReport();
    } else {
      setPhase('ready');
    }
  }

  return {
    report,
    status,
    index,
    pendingCount: reports.length,
    hasNextReport: nextReport !== undefined,
    isAlreadyReviewed: report?.status !== 'pending' && phase !== 'saving',
    isReady: phase === 'ready',
    isSupervisor,
    openNextReport,
    retry,
    saveDecision,
  };
}
