import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {Vehicle} from '../../../domain/vehicle';
import {compareByCode} from '../../../domain/vehicleCode';
import {EmptyState, Sheet} from '../../../shared/components';
import {createStyles, SPACING} from '../../../theme';
import {VehiclePreview} from '../../vehicles/components/VehiclePreview';
import {VehicleList} from './VehicleList';

const LIST_HEIGHT_RATIO = 0.68;

interface VehicleListSheetProps {
  title: string;
  /** Rows stay live, but none is added or moved while the sheet is open. */
  vehicles: Vehicle[];
  onClose(): void;
  /** Controls shown above the list. */
  children?: ReactNode;
}

/**
 * A row's preview replaces the list in the same sheet. When nested modals unmount
 * together, iOS dismisses only the inner one, and the outer one blocks all touches.
 */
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

  const isPreviewing = previewedId !== null;
  const closePreview = () => setPreviewedId(null);

  return (
    <Sheet
      isVisible
      isScrollable={false}
      title={isPreviewing ? undefined : title}
      onClose={isPreviewing ? closePreview : onClose}
    >
      <View
        aria-hidden={isPreviewing}
        collapsable={false}
        style={isPreviewing ? styles.hiddenContent : styles.content}
      >
        {children && <View style={styles.controls}>{children}</View>}
        <View style={[styles.list, {height: height * LIST_HEIGHT_RATIO}]}>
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
      </View>
      {isPreviewing && (
        <VehiclePreview vehicleId={previewedId} onClose={closePreview} />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  content: {flexShrink: 1},
  // `display: 'none'` would discard the scroll offset.
  hiddenContent: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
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
