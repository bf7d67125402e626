import {useTranslation} from 'react-i18next';
import {Callout, SwitchCard} from '../../../shared/components';
import {StateGrid} from '../../vehicles/components/StateGrid';
import {formatVehicleCodes} from '../formatVehicleCodes';
import type {BulkState} from '../hooks/useBulkState';

interface BulkStateFieldsProps {
  bulkState: BulkState;
}

export function BulkStateFields({bulkState}: BulkStateFieldsProps) {
  const {t} = useTranslation();
  const {targetCount, rentedVehicles} = bulkState;

  return (
    <>
      {rentedVehicles.length > 0 && (
        <SwitchCard
          icon="person"
          tone="location"
          title={t('bulk.state.includeRented', {count: rentedVehicles.length})}
          subtitle={formatVehicleCodes(rentedVehicles, t)}
          isOn={bulkState.includesRented}
          onChange={bulkState.setIncludesRented}
        />
      )}
      {targetCount === 0 ? (
        <Callout
          icon="information-circle-outline"
          message={t('bulk.state.allRented')}
        />
      ) : (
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
      )}
    </>
  );
}
