import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button, IconButton} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import type {VehicleProfileTab} from '../../../shared/navigation.types';
import {useServerTime} from '../../../store/useServerTime';
import {createStyles, SPACING} from '../../../theme';
import {RingButton} from '../../lock/components/RingButton';
import {LastRental} from '../../photos/components/LastRental';
import {PreviewTaskCard} from '../../tasks/components/PreviewTaskCard';
import {useVehicle} from '../hooks/useVehicle';
import {DamageWarning} from './DamageWarning';
import {LikelyStates} from './LikelyStates';
import {PositionWarning} from './PositionWarning';
import {PreviewHeader} from './PreviewHeader';
import {TelemetryTiles} from './TelemetryTiles';
import {VehicleActions} from './VehicleActions';
import {VehicleNotFound} from './VehicleNotFound';

export interface VehiclePreviewProps {
  vehicleId: string;
  /** Also called before another screen opens. */
  onClose(): void;
}

/** The content of a `Sheet` with `isScrollable={false}`: only the details scroll. */
export function VehiclePreview({vehicleId, onClose}: VehiclePreviewProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const nowMs = useServerTime();
  const vehicle = useVehicle(vehicleId);

  function openProfile(tab: VehicleProfileTab) {
    onClose();
    navigation.navigate('VehicleProfile', {vehicleId, tab});
  }

  if (!vehicle) {
    return <VehicleNotFound onGoBack={onClose} />;
  }
  return (
    <View key={vehicleId} style={styles.preview}>
      <PreviewHeader vehicle={vehicle} nowMs={nowMs} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.details}
      >
        <TelemetryTiles vehicle={vehicle} />
        <PositionWarning vehicle={vehicle} nowMs={nowMs} />
        <DamageWarning
          vehicleId={vehicleId}
          onPress={() => openProfile('VehicleDamage')}
        />
        <PreviewTaskCard vehicleId={vehicleId} onNavigate={onClose} />
        <LastRental vehicle={vehicle} />
      </ScrollView>
      <View style={styles.footer}>
        <LikelyStates vehicle={vehicle} />
        <VehicleActions vehicleId={vehicleId}>
          <RingButton vehicleId={vehicleId} isIconOnly />
        </VehicleActions>
        <View style={styles.buttonRow}>
          <Button
            label={t('vehicles.openProfile')}
            onPress={() => openProfile('VehicleState')}
            style={styles.profileButton}
          />
          <IconButton
            icon="close"
            accessibilityLabel={t('vehicles.hidePreview')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  preview: {flexShrink: 1},
  details: {
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  buttonRow: {flexDirection: 'row', gap: 6},
  profileButton: {flex: 1},
  closeButton: {height: 'auto'},
}));
