import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {VehiclePreviewSheet} from '../../vehicles/components/VehiclePreviewSheet';
import type {MapSheet} from '../hooks/useFleetMap';
import {FilterSheet} from './FilterSheet';
import {FleetListSheet} from './FleetListSheet';
import {VehicleListSheet} from './VehicleListSheet';

interface ActiveSheetProps {
  sheet: MapSheet;
  onClose(): void;
}

export const ActiveSheet = memo(function ActiveSheetContent({
  sheet,
  onClose,
}: ActiveSheetProps) {
  const {t} = useTranslation();
  switch (sheet.kind) {
    case 'filter':
      return <FilterSheet onClose={onClose} />;
    case 'list':
      return (
        <FleetListSheet vehiclesInView={sheet.vehicles} onClose={onClose} />
      );
    case 'stack':
      return (
        <VehicleListSheet
          title={t('map.list.stackTitle', {value: sheet.vehicles.length})}
          vehicles={sheet.vehicles}
          onClose={onClose}
        />
      );
    case 'preview':
      return (
        <VehiclePreviewSheet vehicleId={sheet.vehicleId} onClose={onClose} />
      );
  }
});
