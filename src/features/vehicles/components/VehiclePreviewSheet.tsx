import {Sheet} from '../../../shared/components';
import {VehiclePreview} from './VehiclePreview';

interface VehiclePreviewSheetProps {
  /** Null hides the sheet. */
  vehicleId: string | null;
  onClose(): void;
}

export function VehiclePreviewSheet({
  vehicleId,
  onClose,
}: VehiclePreviewSheetProps) {
  return vehicleId === null ? null : (
    <Sheet isVisible isScrollable={false} onClose={onClose}>
      <VehiclePreview vehicleId={vehicleId} onClose={onClose} />
    </Sheet>
  );
}
