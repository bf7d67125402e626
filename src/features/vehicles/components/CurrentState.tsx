import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {getStateCategory} from '../../../domain/vehicleState';
import {AppText, Icon, Pill} from '../../../shared/components';
import {useAppSelector} from '../../../store/hooks';
import {selectIsWaitingToSync} from '../../../store/outbox/outbox.selectors';
import {SPACING} from '../../../theme';

interface CurrentStateProps {
  vehicle: Vehicle;
}

export function CurrentState({vehicle}: CurrentStateProps) {
  const {t} = useTranslation();
  const isWaitingToSync = useAppSelector(state =>
    selectIsWaitingToSync(state, vehicle.id),
  );
  return (
    <View accessible role="status" style={styles.status}>
      <Pill
        label={t(`domain.state.${vehicle.stateId}`)}
        tone={getStateCategory(vehicle.stateId)}
      />
      {isWaitingToSync && (
        <View style={styles.syncStatus}>
          <Icon name="cloud-upload-outline" size={14} color="textSecondary" />
          <AppText
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {t('common.waitingToSync')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {maxWidth: '50%', alignItems: 'flex-end', gap: 2},
  syncStatus: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
