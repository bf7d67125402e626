import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScreenHeader} from '../../../shared/components';
import type {
  RootScreenProps,
  VehicleSubset,
} from '../../../shared/navigation.types';
import {VehicleList} from '../../map/components/VehicleList';
import {OfflineBanner} from '../../outbox/components/OfflineBanner';
import {FleetPlaceholder} from '../../vehicles/components/FleetPlaceholder';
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
    previewVehicleId,
    setAvailabilityList,
    setPreviewVehicleId,
  } = useVehicleSubset(subset);

  const hasChips = subset === 'availability' && isFleetLoaded;
  const hasCount = subset !== 'availability' && isFleetLoaded;
  const subtitle = [
    subset === 'battery' ? t('home.subset.lowestFirst') : depotName,
    hasCount && t('vehicles.count', {count: vehicleIds.length}),
  ]
    .filter(Boolean)
    .join(' · ');

  function renderContent() {
    if (!isFleetLoaded) {
      return <FleetPlaceholder />;
    }
    return vehicleIds.length === 0 ? (
      <EmptyState
        illustration={{vehicleType: 'scooter'}}
        title={t('map.list.emptyTitle')}
        message={t('home.subset.emptyMessage', {depot: depotName})}
      />
    ) : (
      <VehicleList
        key={list}
        vehicleIds={vehicleIds}
        onVehiclePress={setPreviewVehicleId}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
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
      {renderContent()}
      {previewVehicleId !== null && (
        <VehiclePreviewSheet
          vehicleId={previewVehicleId}
          onClose={() => setPreviewVehicleId(null)}
        />
      )}
    </Screen>
  );
}
