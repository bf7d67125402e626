import {Sheet} from '../../../shared/components';
import {VehiclePreview, type VehiclePreviewProps} from './VehiclePreview';

export function VehiclePreviewSheet(previewProps: VehiclePreviewProps) {
  return (
    <Sheet isVisible isScrollable={false} onClose={previewProps.onClose}>
      <VehiclePreview {...previewProps} />
    </Sheet>
  );
}
