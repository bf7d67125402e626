import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {Pill} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';

interface CurrentStateProps {
  vehicle: Vehicle;
}

export function CurrentState({vehicle}: CurrentStateProps) {
  const {t} = useTranslation();
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, vehicle.id),
  );
  return (
    <View accessible role="status" style={styles.pills}>
      <Pill
        label={t(`domain.state.${vehicle.stateId}`)}
        tone={getStateCategory(vehicle.stateId)}
      />
      {isWaitingToSync && (
        <Pill label={t('common.waitingToSync')} icon="cloud-upload-outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {maxWidth: '48%', alignItems: 'flex-end', gap: 2},
});
