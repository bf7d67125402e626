import {
  AggregateField,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import {readString} from '../../../src/domain/documents/fields';
import type {DepotAggregator} from '../../../src/domain/kpis';
import type {DepotScope} from '../../../src/domain/organization';
import {OPEN_TASK_STATUSES} from '../../../src/domain/task';
import {buildDepotQuery} from './depotQueries';

/** An aggregation query is billed one read per 1,000 index entries. */
export function createDepotAggregator(
  transaction: Transaction,
  scope: DepotScope,
): DepotAggregator {
  const vehicles = buildDepotQuery('vehicles', scope);
  const countDocuments = async (query: Query) =>
    (await transaction.get(query.count())).data().count;

  return {
    countVehicles: () => countDocuments(vehicles),

    // Firestore rejects an `in` filter with an empty array.
    countVehiclesInStates: async stateIds =>
      stateIds.length === 0
        ? 0
        : countDocuments(vehicles.where('stateId', 'in', stateIds)),

    // Firestore has no distinct count, so this reads each open task.
    async countOpenTaskVehicles() {
      const {docs} = await transaction.get(
        buildDepotQuery('tasks', scope)
          .where('status', 'in', OPEN_TASK_STATUSES)
          .select('vehicleId'),
      );
      const vehicleIds = docs.flatMap(
        task => readString(task.get('vehicleId')) ?? [],
      );
      return new Set(vehicleIds).size;
    },

    // As in `parseVehicle`, a negative level is unknown and one above 100 is 100.
    async sumBatteryLevels() {
      const [inRange, aboveRangeCount] = await Promise.all([
        transaction.get(
          vehicles
            .where('batteryPct', '>=', 0)
            .where('batteryPct', '<=', 100)
            .aggregate({
              count: AggregateField.count(),
              sum: AggregateField.sum('batteryPct'),
            }),
        ),
        countDocuments(vehicles.where('batteryPct', '>', 100)),
      ]);
      const {count, sum} = inRange.data();
      return {
        levelCount: count + aboveRangeCount,
        levelSum: sum + 100 * aboveRangeCount,
      };
    },
  };
}
