import type {Vehicle} from '../../src/domain/vehicle';
import {getAdmin} from './admin';

export function addRental(
  {id: vehicleId, branchId}: Vehicle,
  photoIds: string[] = [],
) {
  return getAdmin()
    .firestore.collection('rentals')
    .add({
      branchId,
      vehicleId,
      photoIds,
      endedAt: new Date(2020, 0, 15, 8, 52),
    });
}
