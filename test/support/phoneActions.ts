import {randomUUID} from 'node:crypto';
import {getCommandTarget} from '../../src/domain/command';
import type {TaskInput} from '../../src/domain/task';
import type {Vehicle} from '../../src/domain/vehicle';
import type {StateId} from '../../src/domain/vehicleState';
import {setVehicleStates} from '../../src/store/fleet/fleet.thunks';
import {enqueueCommands} from '../../src/store/outbox/outbox.thunks';
import {selectUserId} from '../../src/store/session/session.slice';
import {createTasks} from '../../src/store/tasks/tasks.thunks';
import type {TestPhone} from './testPhone';
import {addSourcePhoto} from './testPhotos';

export function enqueueStateChange(
  phone: TestPhone,
  vehicle: Vehicle,
  stateId: StateId,
) {
  return phone.dispatch(setVehicleStates([{vehicleId: vehicle.id, stateId}]));
}

export function enqueueTask(
  phone: TestPhone,
  vehicle: Vehicle,
  overrides: Partial<TaskInput> = {},
) {
  const input = {
    category: 'cleaning',
    priority: 'normal',
    assigneeId: null,
    dueAt: null,
    note: '',
    damageReportId: null,
    ...overrides,
  };
  return phone.dispatch(
    createTasks([{taskId: randomUUID(), vehicleId: vehicle.id, input}]),
  );
}

export async function importTestPhoto(phone: TestPhone) {
  const photo = {
    id: randomUUID(),
    takenAt: phone.device.services.clock.getTimeMs(),
  };
  const sourceUri = await addSourcePhoto(phone.device, 'camera');
  await phone.device.services.photoFiles.importPhoto(
    selectUserId(phone.getState()),
    photo.id,
    sourceUri,
  );
  return photo;
}

export async function enqueueDamageReport(
  phone: TestPhone,
  vehicle: Vehicle,
  photoCount = 1,
) {
  const photos = await Promise.all(
    Array.from({length: photoCount}, () => importTestPhoto(phone)),
  );
  const payload = {
    vehicleType: vehicle.type,
    area: 'other',
    severity: 'minor',
    notes: 'Scratched',
    photos,
  };
  return phone.dispatch(
    enqueueCommands([
      {kind: 'damageReport', target: getCommandTarget(vehicle), payload},
    ]),
  );
}
