import {getBearingDegrees, getDistanceMeters, type LatLng} from './geo';
import type {RankedTask} from './taskOrder';

const MIN_ARRIVAL_RADIUS_METERS = 15;
const MAX_ARRIVAL_RADIUS_METERS = 30;
const ARRIVAL_HYSTERESIS_METERS = 10;

const SECTOR_COUNT = 8;
const SECTOR_DEGREES = 360 / SECTOR_COUNT;
const SECTOR_HYSTERESIS_DEGREES = 5;

const MIN_RANGE_METERS = 200;
const MIN_RANGE_TO_DISTANCE_RATIO = 4;
const MAX_NEARBY_TARGET_COUNT = 20;

export interface RadarTarget extends RankedTask {
  position: LatLng;
}

export interface PolarOffset {
  bearingDegrees: number;
  distanceMeters: number;
}

export function isRadarTarget(task: RankedTask): task is RadarTarget {
  return task.position !== null;
}

export function getPolarOffset(from: LatLng, to: LatLng): PolarOffset {
  return {
    bearingDegrees: getBearingDegrees(from, to),
    distanceMeters: getDistanceMeters(from, to),
  };
}

/**
 * True when the target is too close for a bearing to be reliable. The radius
 * grows with `accuracyMeters`, and once `wasWithinRadius`, to absorb GPS jitter.
 */
export function isWithinArrivalRadius(
  distanceMeters: number,
  accuracyMeters: number,
  wasWithinRadius: boolean,
): boolean {
  const radiusMeters = Math.min(
    Math.max(accuracyMeters, MIN_ARRIVAL_RADIUS_METERS),
    MAX_ARRIVAL_RADIUS_METERS,
  );
  const hysteresisMeters = wasWithinRadius ? ARRIVAL_HYSTERESIS_METERS : 0;
  return distanceMeters <= radiusMeters + hysteresisMeters;
}

/** Returns the dial's range. It changes in steps, so the target visibly approaches. */
export function getRangeMeters(targetDistanceMeters: number): number {
  let rangeMeters = MIN_RANGE_METERS;
  while (rangeMeters < targetDistanceMeters * MIN_RANGE_TO_DISTANCE_RATIO) {
    rangeMeters *= 2;
  }
  return rangeMeters;
}

/** Returns the offsets of the first `targets` that are within `rangeMeters`. */
export function getNearbyOffsets(
  origin: LatLng,
  targets: readonly RadarTarget[],
  rangeMeters: number,
): PolarOffset[] {
  return targets
    .slice(0, MAX_NEARBY_TARGET_COUNT)
    .map(({position}) => getPolarOffset(origin, position))
    .filter(({distanceMeters}) => distanceMeters <= rangeMeters);
}

/** Returns the shortest rotation from `fromDegrees` to `toDegrees`, in [-180, 180). */
export function getAngleDelta(fromDegrees: number, toDegrees: number): number {
  'worklet';
  return ((((toDegrees - fromDegrees) % 360) + 540) % 360) - 180;
}

/**
 * Returns which of eight sectors, clockwise from the one centred on 0°, holds
 * `degrees`. Near a boundary it keeps `previousIndex`, to absorb sensor noise.
 */
export function getSectorIndex(
  degrees: number,
  previousIndex: number | null,
): number {
  'worklet';
  if (
    previousIndex !== null &&
    Math.abs(getAngleDelta(previousIndex * SECTOR_DEGREES, degrees)) <=
      SECTOR_DEGREES / 2 + SECTOR_HYSTERESIS_DEGREES
  ) {
    return previousIndex;
  }
  const signedIndex = Math.round(getAngleDelta(0, degrees) / SECTOR_DEGREES);
  return (signedIndex + SECTOR_COUNT) % SECTOR_COUNT;
}
