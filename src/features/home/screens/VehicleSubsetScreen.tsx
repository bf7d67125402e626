import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  SkeletonList,
} from '../../../shared/components';
import type {
  RootScreenProps,
  VehicleSubset,
} from '../../../shared/navigation.types';
import {VehicleList} from '../../map/components/VehicleList';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {VehiclePreviewSheet} from '../../vehicles/components/VehiclePreviewSheet';
import {AvailabilityChips} from '../components/AvailabilityChips';
import {useVehicleSubset} from '../hooks/useVehicleSubset';

function getTitle(subset: VehicleSubset, t: TFunction): string {
  switch (subset) {
    case 'availability':
    case 'openTasks':
      return t(`home.kpis.${subset}`);
    case 'battery':
      return t('home.subset.battery');
    default:
      return t(`domain.stateCategory.${subset}`);
  }
}

export function VehicleSubsetScreen({route}: RootScreenProps<'VehicleSubset'>) {
  const {t} = useTranslation();
  const {subset} = route.params;
  const {
    list,
    vehicleIds,
    depotName,
    isFleetLoaded,
    isOffline,
    previewVehicleId,
    setAvailabilityList,
    setPreviewVehicleId,
  } = useVehicleSubset(subset);

  const isEmpty = vehicleIds.length === 0;
  const hasChips = subset === 'availability' && isFleetLoaded;
  const hasCount = subset !== 'availability' && isFleetLoaded;
  const subtitle = [
    subset === 'battery' ? t('home.subset.lowestFirst') : depotName,
    hasCount && t('home.vehicleCount', {count: vehicleIds.length}),
  ]
    .filter(Boolean)
    .join(' · ');

  function renderEmptyState() {
    if (isFleetLoaded) {
      return (
        <EmptyState
          illustration={{vehicleType: 'scooter'}}
          title={t('home.subset.emptyTitle')}
          message={t('home.subset.emptyMessage', {depot: depotName})}
        />
      );
    }
    return isOffline ? (
      <EmptyState
        illustration={{icon: 'cloud-offline-outline'}}
        tone="other"
        title={t('home.kpis.notLoaded')}
        message={t('common.loadsWhenOnline')}
      />
    ) : (
      <SkeletonList />
    );
  }

  return (
    <>
      <Screen
        isScrollable={isEmpty}
        banner={<OfflineBanner />}
        header={
          <ScreenHeader
            leading="back"
            title={getTitle(subset, t)}
            subtitle={subtitle}
          >
            {hasChips && (
              <AvailabilityChips value={list} onChange={setAvailabilityList} />
            )}
          </ScreenHeader>
        }
      >
        {isEmpty ? (
          renderEmptyState()
        ) : (
          <VehicleList
            key={list}
            vehicleIds={vehicleIds}
            onVehiclePress={setPreviewVehicleId}
          />
        )}
      </Screen>
      <VehiclePreviewSheet
        vehicleId={previewVehicleId}
        onClose={() => setPreviewVehicleId(null)}
      />
    </>
  );
}
