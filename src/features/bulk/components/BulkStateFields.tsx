import {useTranslation} from 'react-i18next';
import {MAX_BULK_VEHICLE_COUNT} from '../../../domain/limits';
import {Callout, EmptyState, SwitchCard} from '../../../shared/components';
import {StateGrid} from '../../vehicles/components/StateGrid';
import {formatVehicleCodes} from '../formatVehicleCodes';
import type {BulkState} from '../hooks/useBulkState';

interface BulkStateFieldsProps {
  bulkState: BulkState;
}

export function BulkStateFields({bulkState}: BulkStateFieldsProps) {
  const {t} = useTranslation();
  const {targetCount, rentedVehicles} = bulkState;
  const rentedCount = rentedVehicles.length;

  function renderStates() {
    if (targetCount === 0) {
      return (
        <EmptyState
          illustration={{icon: 'person'}}
          tone="location"
          title={t('bulk.state.allRented', {count: rentedCount})}
          message={t('bulk.state.allRentedHint', {count: rentedCount})}
        />
      );
    }
    if (targetCount > MAX_BULK_VEHICLE_COUNT) {
      return (
        <EmptyState
          illustration={{icon: 'layers'}}
          tone="service"
          title={t('bulk.state.overLimit')}
          message={t('bulk.state.overLimitHint', {
            maxCount: MAX_BULK_VEHICLE_COUNT,
          })}
        />
      );
    }
    return (
      <>
        <Callout
          tone="primary"
          icon={{mdi: 'gesture-tap'}}
          message={t('bulk.state.hint', {count: targetCount})}
        />
        <StateGrid
          value={bulkState.commonStateId}
          onSelect={bulkState.applyState}
        />
      </>
    );
  }

  return (
    <>
      {rentedCount > 0 && (
        <SwitchCard
          icon="person"
          tone="location"
          title={t('bulk.state.includeRented', {count: rentedCount})}
          subtitle={formatVehicleCodes(rentedVehicles, t)}
          isOn={bulkState.includesRented}
          onChange={bulkState.setIncludesRented}
        />
      )}
      {renderStates()}
    </>
  );
}
