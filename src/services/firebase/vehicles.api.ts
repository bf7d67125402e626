import {where as whereLive} from 'firebase/firestore';
import {where} from 'firebase/firestore/lite';
import {readString} from '../../domain/documents/fields';
import {parseVehicle} from '../../domain/documents/vehicleDocument';
import {buildFleetChanges} from '../../domain/fleetChanges';
import type {DepotScope} from '../../domain/organization';
import type {Vehicle} from '../../domain/vehicle';
import type {Observer} from './api.types';
import {combineResults} from './combineResults';
import type {FirebaseClient} from './firebaseClient';
import {fetchAllPages, type CollectionReader} from './queries';
import type {VehiclesApi} from './vehicles.types';
import {watchQuery} from './watchQuery';

const PAGE_SIZE = 500;

interface ChangeReader<Item> extends CollectionReader<Item> {
  timeField: string;
}

const VEHICLE_READER: ChangeReader<Vehicle> = {
  collectionName: 'vehicles',
  timeField: 'updatedAt',
  parseDocument: parseVehicle,
};

const REMOVED_ID_READER: ChangeReader<string> = {
  collectionName: 'vehicleRemovals',
  timeField: 'removedAt',
  parseDocument: (_id, fields) => readString(fields.vehicleId),
};

function buildDepotConstraints({branchId, depotId}: DepotScope) {
  return [where('branchId', '==', branchId), where('depotId', '==', depotId)];
}

export function createVehiclesApi(client: FirebaseClient): VehiclesApi {
  function fetchPeriod<Item>(
    reader: ChangeReader<Item>,
    scope: DepotScope,
    fromMs: number,
    toMs: number,
    signal: AbortSignal,
  ) {
    const constraints = [
      ...buildDepotConstraints(scope),
      where(reader.timeField, '>', new Date(fromMs)),
      where(reader.timeField, '<=', new Date(toMs)),
    ];
    return fetchAllPages(client, reader, constraints, PAGE_SIZE, signal);
  }

  function watchPeriod<Item>(
    reader: ChangeReader<Item>,
    scope: DepotScope,
    fromMs: number,
    observer: Observer<Item[]>,
  ) {
    const constraints = [
      whereLive('branchId', '==', scope.branchId),
      whereLive('depotId', '==', scope.depotId),
      whereLive(reader.timeField, '>', new Date(fromMs)),
    ];
    return watchQuery(client, reader, constraints, observer);
  }

  return {
    fetchVehicles: (scope, signal) =>
      fetchAllPages(
        client,
        VEHICLE_READER,
        buildDepotConstraints(scope),
        PAGE_SIZE,
        signal,
      ),

    async fetchVehiclesByCode(branchIds, codes) {
      if (codes.length === 0) {
        return {status: 'ok', value: []};
      }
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

    async fetchChanges(scope, fromMs, toMs, signal) {
      const [vehicles, removedIds] = await Promise.all([
        fetchPeriod(VEHICLE_READER, scope, fromMs, toMs, signal),
        fetchPeriod(REMOVED_ID_READER, scope, fromMs, toMs, signal),
      ]);
      if (vehicles.status === 'failed') {
        return vehicles;
      }
      if (removedIds.status === 'failed') {
        return removedIds;
      }
      const value = buildFleetChanges(vehicles.value, removedIds.value);
      return {status: 'ok', value};
    },

    watchChanges(scope, fromMs, {onData, onFailure}) {
      const results: {vehicles?: Vehicle[]; removedIds?: string[]} = {};
      function updateResults(update: typeof results) {
        const {vehicles, removedIds} = Object.assign(results, update);
        if (vehicles && removedIds) {
          onData(buildFleetChanges(vehicles, removedIds));
        }
      }
      const unsubscribes = [
        watchPeriod(VEHICLE_READER, scope, fromMs, {
          onData: vehicles => updateResults({vehicles}),
          onFailure,
        }),
        watchPeriod(REMOVED_ID_READER, scope, fromMs, {
          onData: removedIds => updateResults({removedIds}),
          onFailure,
        }),
      ];
      return () => unsubscribes.forEach(unsubscribe => unsubscribe());
    },
  };
}
