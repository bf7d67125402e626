import type {Vehicle} from '../../src/domain/vehicle';
import {getAdmin} from './admin';
import {BASE_TIME_MS} from './builders';

function addEvent(
  collectionName: string,
  {id: vehicleId, branchId, depotId}: Vehicle,
  {at = BASE_TIME_MS, ...fields},
) {
  return getAdmin()
    .firestore.collection(collectionName)
    .add({
      branchId,
      depotId,
      vehicleId,
      userId: null,
      at: new Date(at),
      ...fields,
    });
}

export function addStateChange(vehicle: Vehicle, overrides = {}) {
  return addEvent('stateChanges', vehicle, {
    fromStateId: 'available',
    toStateId: 'in_transit',
    source: 'online',
    ...overrides,
  });
}

export function addLockEvent(vehicle: Vehicle, overrides = {}) {
  return addEvent('lockEvents', vehicle, {
    action: 'lock',
    channel: 'bluetooth',
    result: 'ok',
    ...overrides,
  });
}
