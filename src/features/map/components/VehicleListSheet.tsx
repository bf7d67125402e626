import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {compareByCode} from '../../../domain/vehicleCode';
import {EmptyState, Sheet} from '../../../shared/components';
import {createStyles, SPACING} from '../../../theme';
import {VehiclePreviewSheet} from '../../vehicles/components/VehiclePreviewSheet';
import {VehicleList} from './VehicleList';

const WINDOW_HEIGHT_SHARE = 0.68;

interface VehicleListSheetProps {
  title: string;
  /** Rows stay live, but none is added or moved while the sheet is open. */
  vehicles: Vehicle[];
  onClose(): void;
  /** Controls shown above the list. */
  children?: ReactNode;
}

export function VehicleListSheet({
  title,
  vehicles,
  onClose,
  children,
}: VehicleListSheetProps) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const styles = useStyles();
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const vehicleIds = useMemo(
    () => [...vehicles].sort(compareByCode).map(({id}) => id),
    [vehicles],
  );

  return (
    <Sheet isVisible isScrollable={false} title={title} onClose={onClose}>
      {children && <View style={styles.controls}>{children}</View>}
      <View style={[styles.list, {height: height * WINDOW_HEIGHT_SHARE}]}>
        <VehicleList
          vehicleIds={vehicleIds}
          onVehiclePress={setPreviewedId}
          onNavigate={onClose}
          emptyState={
            <EmptyState
              illustration={{icon: 'map-outline'}}
              title={t('map.list.emptyTitle')}
              message={t('map.list.emptyMessage')}
            />
          }
        />
      </View>
      <VehiclePreviewSheet
        vehicleId={previewedId}
        onClose={() => setPreviewedId(null)}
      />
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  controls: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
  list: {
    flexShrink: 1,
    // The sheet and the list's footer both pad their bottom edge.
    marginBottom: -SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
