import {where as whereLive} from 'firebase/firestore';
import {where} from 'firebase/firestore/lite';
import {readString, readTime} from '../../domain/documents/fields';
import {parseVehicle} from '../../domain/documents/vehicleDocument';
import type {DepotScope} from '../../domain/organization';
import {combineResults} from './combineResults';
import type {FirebaseClient} from './firebaseClient';
import {fetchAllPages, type CollectionReader} from './queries';
import type {VehicleRemoval, VehiclesApi} from './vehicles.types';
import {watchQuery} from './watchQuery';

const PAGE_SIZE = 500;
const VEHICLE_READER = {
  collectionName: 'vehicles',
  parseDocument: parseVehicle,
};

const REMOVAL_READER: CollectionReader<VehicleRemoval> = {
  collectionName: 'vehicleRemovals',
  parseDocument(_id, fields) {
    const vehicleId = readString(fields.vehicleId);
    const removedAt = readTime(fields.removedAt);
    return vehicleId && removedAt ? {vehicleId, removedAt} : null;
  },
};

function buildCursorConstraints(
  scope: DepotScope,
  timeField: string,
  cursorMs: number,
) {
  return [
    whereLive('branchId', '==', scope.branchId),
    whereLive('depotId', '==', scope.depotId),
    whereLive(timeField, '>', new Date(cursorMs)),
  ];
}

export function createVehiclesApi(client: FirebaseClient): VehiclesApi {
  return {
    fetchVehicles: ({branchId, depotId}) =>
      fetchAllPages(
        client,
        VEHICLE_READER,
        [where('branchId', '==', branchId), where('depotId', '==', depotId)],
        PAGE_SIZE,
      ),

    async fetchVehiclesByCode(branchIds, codes) {
      const requests = branchIds.map(branchId =>
        fetchAllPages(
          client,
          VEHICLE_READER,
          [where('branchId', '==', branchId), where('code', 'in', codes)],
          PAGE_SIZE,
        ),
      );
      const result = combineResults(await Promise.all(requests));
      return result.status === 'ok'
        ? {status: 'ok', value: result.value.flat()}
        : result;
    },

    watchChangedVehicles: (scope, cursorMs, observer) =>
      watchQuery(
        client,
        VEHICLE_READER,
        buildCursorConstraints(scope, 'updatedAt', cursorMs),
        observer,
      ),

    watchRemovals: (scope, cursorMs, observer) =>
      watchQuery(
        client,
        REMOVAL_READER,
        buildCursorConstraints(scope, 'removedAt', cursorMs),
        observer,
      ),
  };
}
