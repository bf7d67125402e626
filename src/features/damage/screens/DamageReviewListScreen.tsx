import {useTranslation} from 'react-i18next';
import {
  Button,
  CardList,
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../shared/components';
import type {RootScreenProps} from '../../../shared/navigation.types';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {ReportRow} from '../components/ReportRow';
import {SupervisorsOnly} from '../components/SupervisorsOnly';
import {useReviewQueue} from '../hooks/useReviewQueue';

export function DamageReviewListScreen({
  navigation,
}: RootScreenProps<'DamageReviewList'>) {
  const {t} = useTranslation();
  const {reports, isLoaded, isOffline, isSupervisor} = useReviewQueue();
  const [firstReport] = reports;
  if (!isSupervisor) {
    return <SupervisorsOnly />;
  }

  const openReview = (reportId: string) =>
    navigation.navigate('DamageReview', {reportId});

  function renderEmptyQueue() {
    if (isLoaded) {
      return (
        <EmptyState
          illustration={{icon: 'checkmark-done'}}
          tone="functional"
          title={t('damage.review.allDoneTitle')}
          message={t('damage.review.allDoneMessage')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return isOffline ? (
      <EmptyState
        illustration={{icon: 'cloud-offline-outline'}}
        tone="other"
        title={t('common.offline')}
        message={t('damage.notLoaded')}
      />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <Screen
      isScrollable={!firstReport}
      header={
        <ScreenHeader
          leading="back"
          title={t('damage.review.title')}
          subtitle={
            firstReport && t('damage.review.waiting', {count: reports.length})
          }
        />
      }
      banner={<OfflineBanner />}
      footer={
        firstReport && (
          <Button
            label={t('damage.review.start')}
            onPress={() => openReview(firstReport.id)}
          />
        )
      }
    >
      {firstReport ? (
        <CardList
          data={reports}
          keyExtractor={report => report.id}
          renderItem={({item}) => (
            <ReportRow showsVehicle report={item} onPress={openReview} />
          )}
        />
      ) : (
        renderEmptyQueue()
      )}
    </Screen>
  );
}
