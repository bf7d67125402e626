import {isTaskOpen} from '../../../src/domain/task';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time';
import type {ChargeStatus, RentalStatus} from '../../../src/domain/vehicle';
import {getSimulatedKeyRef} from '../../bluetooth/simulatedKeyRef';
import type {VehicleContext, VehicleSpec} from '../seed.types';
import {addDamageReport} from './addDamageReport';
import {addStateChanges} from './addHistory';
import {addRental} from './addRental';
import {addTask} from './addTask';

function getChargeStatus({batteryPct, stateId}: VehicleSpec): ChargeStatus {
  if (batteryPct === null) {
    return 'unknown';
  }
  return stateId === 'charging' ? 'charging' : 'not_charging';
}

function getRentalStatus({isReserved, stateId}: VehicleSpec): RentalStatus {
  if (stateId === 'in_rental') {
    return 'rented';
  }
  return isReserved ? 'reserved' : 'available';
}

function generateStateAgeMs({faker, vehicle}: VehicleContext): number {
  switch (vehicle.stateId) {
    case 'in_rental':
      return faker.number.int({min: 2 * MINUTE_MS, max: 25 * MINUTE_MS});
    case 'stolen':
    case 'lost':
    case 'retired':
      return faker.number.int({min: 72 * HOUR_MS, max: 240 * HOUR_MS});
    default:
      return faker.number.int({min: 4 * HOUR_MS, max: 30 * HOUR_MS});
  }
}

/** Adds a vehicle with its tasks, damage reports, history and last rental. */
export function addVehicle(context: VehicleContext): void {
  const {data, faker, now, vehicle} = context;
  const {vehicleId, ...depotScope} = context.scope;
  const {code, type, stateId, batteryPct, position} = vehicle;

  const tasks = (vehicle.tasks ?? []).map(task => addTask(context, task));
  vehicle.reports?.forEach(report => addDamageReport(context, report));
  const stateChangedAt =
    tasks.find(isTaskOpen)?.createdAt ?? now - generateStateAgeMs(context);
  const stateChangedBy = addStateChanges(context, stateChangedAt);
  if (stateId !== 'new_unregistered') {
    const rentableUntil = stateId === 'available' ? now : stateChangedAt;
    addRental(
      context,
      rentableUntil - faker.number.int({min: 10 * MINUTE_MS, max: 2 * HOUR_MS}),
    );
  }

  const bleId = `FW${vehicleId.slice(0, 8).toUpperCase()}`;
  const lastSeenAgeMs =
    vehicle.lastSeenAgeMs ?? faker.number.int(4 * MINUTE_MS);
  data.documents.set(`vehicles/${vehicleId}`, {
    ...depotScope,
    code,
    type,
    stateId,
    stateChangedAt: new Date(stateChangedAt),
    stateChangedBy,
    batteryPct,
    chargeStatus: getChargeStatus(vehicle),
    rentalStatus: getRentalStatus(vehicle),
    // A tracker without a fix reports (0, 0).
    ...(position ?? {lat: 0, lng: 0}),
    lastSeenAt: new Date(now - lastSeenAgeMs),
    bleId,
    bleKeyRef: getSimulatedKeyRef(bleId),
    updatedAt: new Date(now),
  });
}
