import type {VehicleType} from '../../../src/domain/vehicleTypes';
import type {Backdrop, DrawingPoint, PhotoScene} from './photoScene.types';

const FOCUS_POINTS: Record<
  VehicleType,
  {front: DrawingPoint; rear: DrawingPoint}
> = {
  scooter: {front: {x: 224, y: 112}, rear: {x: 130, y: 146}},
  ebike: {front: {x: 196, y: 93}, rear: {x: 144, y: 130}},
  moped: {front: {x: 225, y: 88}, rear: {x: 100, y: 104}},
  car: {front: {x: 250, y: 106}, rear: {x: 90, y: 108}},
};

const BACKDROPS: Backdrop[] = ['stone', 'brick', 'night'];

/** Returns the pictures that a rider takes at the end of a rental. */
export function getRentalScenes(
  type: VehicleType,
): Record<'day' | 'night', PhotoScene[]> {
  const {front, rear} = FOCUS_POINTS[type];
  const overview: PhotoScene = {
    type,
    backdrop: 'stone',
    focus: front,
    isCloseUp: false,
    damage: null,
  };
  return {
    day: [
      overview,
      {...overview, isCloseUp: true},
      {...overview, isCloseUp: true, focus: rear},
    ],
    night: [{...overview, backdrop: 'night'}],
  };
}

/** Each pair of indexes is an overview and a close-up of the same damage. */
export function getVariantScene(
  type: VehicleType,
  variantIndex: number,
): PhotoScene {
  const pairIndex = Math.floor(variantIndex / 2);
  const isFront = pairIndex % 2 === 0;
  return {
    type,
    backdrop: BACKDROPS[pairIndex % BACKDROPS.length] ?? 'stone',
    focus: FOCUS_POINTS[type][isFront ? 'front' : 'rear'],
    isCloseUp: variantIndex % 2 === 1,
    damage: isFront ? 'crack' : 'scratch',
  };
}
