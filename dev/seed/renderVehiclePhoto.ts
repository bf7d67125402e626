import type {VehicleType} from '../../src/domain/vehicleTypes';
import {getVariantScene} from './photos/photoScenes';
import {renderScene} from './photos/renderScene';

/** Renders a JPEG street scene. Consecutive indexes give different pictures. */
export function renderVehiclePhoto(
  type: VehicleType,
  variantIndex: number,
): Promise<Buffer> {
  return renderScene(getVariantScene(type, variantIndex));
}
