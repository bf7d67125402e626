import {
  AggregateField,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import {readString} from '../../../src/domain/documents/fields';
import type {BatteryTotals} from '../../../src/domain/kpis';
import type {DepotScope} from '../../../src/domain/organization';
import {OPEN_TASK_STATUSES} from '../../../src/domain/task';
import {STATE_IDS, type StateId} from '../../../src/domain/vehicleState';
import {buildDepotQuery} from './depotQueries';

/** An aggregation is billed one read per 1,000 index entries. */
async function countDocuments(
  transaction: Transaction,
  query: Query,
): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

/** A missing or unrecognised `stateId` counts as `unknown`. */
export async function countVehiclesByStateId(
  transaction: Transaction,
  scope: DepotScope,
): Promise<Map<StateId, number>> {
  const vehicles = buildDepotQuery('vehicles', scope);
  const countByStateId = new Map<StateId, number>();
  let remainingCount = await countDocuments(transaction, vehicles);
  for (const stateId of STATE_IDS) {
    if (remainingCount > 0 && stateId !== 'unknown') {
      const query = vehicles.where('stateId', '==', stateId);
      const stateCount = await countDocuments(transaction, query);
      countByStateId.set(stateId, stateCount);
      remainingCount -= stateCount;
    }
  }
  return countByStateId.set('unknown', remainingCount);
}

/** As in `parseVehicle`, a negative level is unknown and one above 100 is 100. */
export async function sumBatteryLevels(
  transaction: Transaction,
  scope: DepotScope,
): Promise<BatteryTotals> {
  const vehicles = buildDepotQuery('vehicles', scope);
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
    countDocuments(transaction, vehicles.where('batteryPct', '>', 100)),
  ]);
  const {count, sum} = inRange.data();
  return {
    levelCount: count + aboveRangeCount,
    levelSum: sum + 100 * aboveRangeCount,
  };
}

/** Firestore has no distinct count, so this reads each open task. */
export async function countOpenTaskVehicles(
  transaction: Transaction,
  scope: DepotScope,
): Promise<number> {
  const {docs} = await transaction.get(
    buildDepotQuery('tasks', scope)
      .where('status', 'in', OPEN_TASK_STATUSES)
      .select('vehicleId'),
  );
  return new Set(docs.flatMap(task => readString(task.get('vehicleId')) ?? []))
    .size;
}
