import {useTranslation} from 'react-i18next';
import {
  Button,
  Callout,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {DocumentPlaceholder} from '../../tasks/components/DocumentPlaceholder';
import {PendingReview} from '../components/PendingReview';
import {ReportDetails} from '../components/ReportDetails';
import {SupervisorsOnly} from '../components/SupervisorsOnly';
import {useDamageReview} from '../hooks/useDamageReview';

export function DamageReviewScreen(props: RootScreenProps<'DamageReview'>) {
  const {t} = useTranslation();
  const getOperatorName = useOperatorName();
  const review = useDamageReview(props);
  const {report, index, pendingCount, hasNextReport, openNextReport} = review;
  if (!review.isSupervisor) {
    return <SupervisorsOnly />;
  }

  const header = (
    <ScreenHeader
      leading="back"
      title={t('damage.review.title')}
      subtitle={
        index >= 0
          ? t('damage.review.position', {position: index + 1, pendingCount})
          : undefined
      }
      actions={
        hasNextReport &&
        !review.isAlreadyReviewed && (
          <Button
            label={t('damage.review.skip')}
            variant="link"
            size="compact"
            onPress={openNextReport}
          />
        )
      }
    />
  );

  if (report && !review.isAlreadyReviewed) {
    return (
      <PendingReview
        key={report.id}
        header={header}
        report={report}
        isDisabled={!review.isReady}
        onDecide={review.saveDecision}
      />
    );
  }

  return (
    <Screen
      header={header}
      banner={<OfflineBanner />}
      footer={
        <Button
          label={t(hasNextReport ? 'damage.review.next' : 'common.done')}
          onPress={openNextReport}
        />
      }
    >
      {report ? (
        <>
          <Callout
            icon="people-outline"
            tone="location"
            message={t('damage.review.alreadyReviewed', {
              name: getOperatorName(report.reviewerId),
            })}
          />
          <ReportDetails key={report.id} report={report} />
        </>
      ) : (
        <DocumentPlaceholder
          keyPrefix="damage.detail"
          status={review.status}
          onRetry={review.retry}
        />
      )}
    </Screen>
  );
}
