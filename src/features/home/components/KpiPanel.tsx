import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {DepotKpis} from '../../../domain/kpis';
import {useFormat} from '../../../shared/hooks/useFormat';
import type {VehicleSubset} from '../../../shared/navigation.types';
import {createStyles, SPACING} from '../../../theme';
import {AvailabilityTile} from './AvailabilityTile';
import {KpiTile} from './KpiTile';

interface KpiPanelProps {
  kpis: DepotKpis | null;
  isLoading: boolean;
  onOpen(subset: VehicleSubset): void;
}

export function KpiPanel({kpis, isLoading, onOpen}: KpiPanelProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber, formatPercent} = useFormat();

  return (
    <View style={styles.panel}>
      <AvailabilityTile
        kpis={kpis}
        isLoading={isLoading}
        onPress={() => onOpen('availability')}
      />
      <View style={styles.row}>
        <KpiTile
          label={t('home.kpis.battery')}
          value={formatPercent(kpis?.averageBatteryPct ?? null)}
          icon="battery-half-outline"
          isLoading={isLoading}
          onPress={() => onOpen('battery')}
        />
        <KpiTile
          label={t('home.kpis.openTasks')}
          value={
            kpis?.vehicleCount ? formatNumber(kpis.openTaskVehicleCount) : '–'
          }
          icon="construct"
          isLoading={isLoading}
          onPress={() => onOpen('openTasks')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    backgroundColor: colors.headerBackground,
  },
  row: {flexDirection: 'row', gap: SPACING.sm},
}));
