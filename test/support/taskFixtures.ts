import {selectOpenTasks} from '../../src/store/tasks/tasks.selectors';
import {DEPOT_CENTER} from './builders';
import type {TestPhone} from './testPhone';

const METERS_PER_LATITUDE_DEGREE = 111_195;

export const COMPLETE_ACTION = {
  type: 'complete',
  note: '',
  photo: null,
  inspection: null,
};

/** A network fault rule that answers each Firestore write with a denial. */
export const denyWrites = (url: string) =>
  url.includes(':commit') && {statusCode: 403, status: 'PERMISSION_DENIED'};

/** Returns the position `distanceMeters` north of `DEPOT_CENTER`. */
export function getPositionNorth(distanceMeters: number) {
  return {
    lat: DEPOT_CENTER.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    lng: DEPOT_CENTER.lng,
  };
}

export function getOpenTaskIds(phone: Pick<TestPhone, 'getState'>): string[] {
  return selectOpenTasks(phone.getState()).map(task => task.id);
}
