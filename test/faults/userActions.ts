import type {SimpleFaker} from '@faker-js/faker';
import {getCommandTarget} from '../../src/domain/command';
import {LOGGED_LOCK_ACTIONS} from '../../src/domain/lockEvent';
import {TASK_CATEGORIES} from '../../src/domain/task';
import {STATE_IDS} from '../../src/domain/vehicleState';
import {selectPendingReports} from '../../src/store/damage/damage.selectors';
import {selectBranchOperators} from '../../src/store/directory/directory.selectors';
import {selectVehicles} from '../../src/store/fleet/fleet.selectors';
import {setVehicleStates} from '../../src/store/fleet/fleet.thunks';
import {enqueueCommands} from '../../src/store/outbox/outbox.thunks';
import {selectOpenTasks} from '../../src/store/tasks/tasks.selectors';
import {updateTask} from '../../src/store/tasks/tasks.thunks';
import {
  enqueueDamageReport,
  enqueueStateChange,
  enqueueTask,
  importTestPhoto,
} from '../support/phoneActions';
import type {FaultyPhone} from './faultyPhone';

async function changeState({phone, random, vehicle}) {
  const previousStates = await enqueueStateChange(
    phone,
    vehicle,
    random.helpers.arrayElement(STATE_IDS),
  );
  if (random.datatype.boolean(0.25)) {
    await phone.dispatch(setVehicleStates(previousStates));
  }
}

function createTask({phone, random, vehicle}) {
  return enqueueTask(phone, vehicle, {
    category: random.helpers.arrayElement(TASK_CATEGORIES),
  });
}

async function changeTask({phone, random}) {
  const tasks = selectOpenTasks(phone.getState());
  if (tasks.length === 0) {
    return;
  }
  const action = random.helpers.arrayElement([
    {type: 'start'},
    {type: 'complete', note: 'Done', photo: null, inspection: null},
    {type: 'complete', note: '', photo: null, inspection: null},
    {type: 'release', reason: 'no_access'},
    {
      type: 'assign',
      assigneeId: random.helpers.arrayElement(
        selectBranchOperators(phone.getState()),
      ).id,
    },
    {type: 'cancel'},
  ]);
  if (action.note) {
    action.photo = await importTestPhoto(phone);
  }
  const isSaved = await phone.dispatch(
    updateTask(random.helpers.arrayElement(tasks).id, action),
  );
  if (action.photo && !isSaved) {
    await phone.device.services.photoFiles.deletePhoto(
      phone.user.id,
      action.photo.id,
    );
  }
}

function reportDamage({phone, random, vehicle}) {
  return enqueueDamageReport(
    phone,
    vehicle,
    random.number.int({min: 1, max: 3}),
  );
}

async function reviewReport({phone, random}) {
  const reports = selectPendingReports(phone.getState());
  if (phone.user.role !== 'supervisor' || reports.length === 0) {
    return;
  }
  const {
    id: reportId,
    branchId,
    depotId,
    vehicleId,
    vehicleCode,
  } = random.helpers.arrayElement(reports);
  const decision = random.helpers.arrayElement([
    {type: 'approve', severity: 'severe', createsRepairTask: true},
    {type: 'reject', reason: 'Not damage'},
  ]);
  const target = {branchId, depotId, vehicleId, vehicleCode};
  await phone.dispatch(
    enqueueCommands([
      {kind: 'damageReview', target, payload: {reportId, decision}},
    ]),
  );
}

function recordLockEvent({phone, random, vehicle}) {
  const payload = {
    action: random.helpers.arrayElement(LOGGED_LOCK_ACTIONS),
    result: 'ok',
  };
  return phone.dispatch(
    enqueueCommands([
      {kind: 'lockEvent', target: getCommandTarget(vehicle), payload},
    ]),
  );
}

const WEIGHTED_ACTIONS = [
  {weight: 6, value: changeState},
  {weight: 2, value: createTask},
  {weight: 8, value: changeTask},
  {weight: 2, value: reportDamage},
  {weight: 3, value: reviewReport},
  {weight: 2, value: recordLockEvent},
  {weight: 3, value: ({phone}) => phone.handleAlerts()},
];

export async function performRandomAction(
  phone: FaultyPhone,
  random: SimpleFaker,
) {
  const vehicles = [...selectVehicles(phone.getState())].sort((first, second) =>
    first.code.localeCompare(second.code),
  );
  // A phone that restarts offline before its first mirror was saved has no vehicles.
  if (vehicles.length > 0) {
    const performAction = random.helpers.weightedArrayElement(WEIGHTED_ACTIONS);
    await performAction({
      phone,
      random,
      vehicle: random.helpers.arrayElement(vehicles),
    });
  }
}
