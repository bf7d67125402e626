import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  getLikelyStateIds,
  LIKELY_STATE_COUNT,
} from '../../../domain/likelyStates';
import type {Vehicle} from '../../../domain/vehicle';
import type {StateId} from '../../../domain/vehicleState';
import {Grid, Section} from '../../../shared/components';
import {useSetVehicleState} from '../hooks/useSetVehicleState';
import {StateOption} from './StateOption';

interface LikelyStatesProps {
  vehicle: Vehicle;
}

export function LikelyStates({vehicle}: LikelyStatesProps) {
  const {t} = useTranslation();
  const setVehicleState = useSetVehicleState();
  // The options keep their positions after a tap, so a double tap cannot set a second state.
  const [retainedStateIds, setRetainedStateIds] = useState<StateId[]>([]);
  const stateIds = retainedStateIds.includes(vehicle.stateId)
    ? retainedStateIds
    : getLikelyStateIds(vehicle);

  function handleSelect(stateId: StateId) {
    setRetainedStateIds(stateIds);
    return setVehicleState(vehicle.id, stateId);
  }

  return (
    <Section variant="group" title={t('vehicles.setState')}>
      <View role="radiogroup" aria-label={t('vehicles.setState')}>
        <Grid columnCount={LIKELY_STATE_COUNT}>
          {stateIds.map(stateId => (
            <StateOption
              key={stateId}
              layout="column"
              stateId={stateId}
              isSelected={stateId === vehicle.stateId}
              onSelect={handleSelect}
            />
          ))}
        </Grid>
      </View>
    </Section>
  );
}
