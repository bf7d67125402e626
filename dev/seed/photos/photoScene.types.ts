import type {VehicleType} from '../../../src/domain/vehicleTypes';

/** A point in the 320 × 180 viewBox of a vehicle drawing. */
export interface DrawingPoint {
  x: number;
  y: number;
}

export type Backdrop = 'stone' | 'brick' | 'night';

export interface PhotoScene {
  type: VehicleType;
  backdrop: Backdrop;
  /** The centre of a close-up and of the damage. */
  focus: DrawingPoint;
  isCloseUp: boolean;
  damage: 'crack' | 'scratch' | null;
}
