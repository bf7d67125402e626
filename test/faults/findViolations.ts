import {isDeepStrictEqual} from 'node:util';
import type {Command} from '../../src/domain/command';
import {parseDamageReport} from '../../src/domain/documents/damageReportDocument';
import {parseTask} from '../../src/domain/documents/taskDocument';
import {parseVehicle} from '../../src/domain/documents/vehicleDocument';
import {getCommandPhotos, getDocumentId} from '../../src/domain/outbox';
import {isTaskOpen} from '../../src/domain/task';
import {MINUTE_MS} from '../../src/domain/time';
import {selectUnresolvedReports} from '../../src/store/damage/damage.selectors';
import {selectVehicles} from '../../src/store/fleet/fleet.selectors';
import {selectOpenTasks} from '../../src/store/tasks/tasks.selectors';
import {getAdmin} from '../support/admin';
import type {TestDepot} from '../support/testDepot';
import {waitUntil} from '../support/waitUntil';
import type {FaultyPhone} from './faultyPhone';
import type {Journal} from './journal';

const CONVERGENCE_TIMEOUT_MS = 2 * MINUTE_MS;

async function readServerData({branchId}: TestDepot) {
  async function readCollection(
    name: string,
    parseDocument = (id, fields) => ({id, ...fields}),
  ) {
    const {docs} = await getAdmin()
      .firestore.collection(name)
      .where('branchId', '==', branchId)
      .get();
    return docs.map(snapshot => parseDocument(snapshot.id, snapshot.data()));
  }
  return {
    vehicles: await readCollection('vehicles', parseVehicle),
    tasks: await readCollection('tasks', parseTask),
    reports: await readCollection('damageReports', parseDamageReport),
    stateChanges: await readCollection('stateChanges'),
    lockEvents: await readCollection('lockEvents'),
    photos: await readCollection('photos'),
  };
}

/** Returns one command ID for each write on the server, repeats included. */
function listAppliedIds({tasks, reports, stateChanges, lockEvents}): string[] {
  const reviewIds = reports.flatMap(report => report.reviewId ?? []);
  // A review's repair task carries the ID of that review.
  const taskMutationIds = tasks
    .flatMap(task => task.mutationIds)
    .filter(id => !reviewIds.includes(id));
  return [
    ...[...stateChanges, ...lockEvents, ...reports].map(({id}) => id),
    ...reviewIds,
    ...taskMutationIds,
  ];
}

function findDivergences(server, phones: FaultyPhone[]): string[] {
  const indexById = items => new Map(items.map(item => [item.id, item]));
  const comparisons = [
    ['vehicles', selectVehicles, server.vehicles],
    ['open tasks', selectOpenTasks, server.tasks.filter(isTaskOpen)],
    [
      'unresolved reports',
      selectUnresolvedReports,
      server.reports.filter(report => !report.isResolved),
    ],
  ];
  return phones.flatMap((phone, phoneIndex) =>
    comparisons
      .filter(
        ([, selectItems, serverItems]) =>
          !isDeepStrictEqual(
            indexById(selectItems(phone.getState())),
            indexById(serverItems),
          ),
      )
      .map(([name]) => `phone ${phoneIndex}: ${name} differ from the server`),
  );
}

function findPhotoViolations(
  server,
  phones: FaultyPhone[],
  commands: Command[],
  appliedIds: string[],
): string[] {
  const takenPhotoIds = commands.flatMap(getCommandPhotos).map(({id}) => id);
  const isStored = (command, photo) =>
    server.photos.some(
      ({id, ownerId}) => id === photo.id && ownerId === getDocumentId(command),
    );
  return [
    ...commands
      .filter(({id}) => appliedIds.includes(id))
      .flatMap(command =>
        getCommandPhotos(command).filter(photo => !isStored(command, photo)),
      )
      .map(({id}) => `photo ${id} is missing on the server`),
    ...server.photos
      .filter(({id}) => !takenPhotoIds.includes(id))
      .map(({id}) => `photo ${id} is a duplicate`),
    ...phones
      .flatMap(phone => [
        ...phone.device.services.photoFiles.durableFiles.keys(),
      ])
      .map(filePath => `local file ${filePath} was not deleted`),
  ];
}

export async function findViolations(
  depot: TestDepot,
  phones: FaultyPhone[],
  journal: Journal,
) {
  let server;
  // After the timeout, the divergences that remain are reported below.
  await waitUntil(async () => {
    server = await readServerData(depot);
    return findDivergences(server, phones).length === 0;
  }, CONVERGENCE_TIMEOUT_MS).catch(() => {});

  const commands = [...journal.commandsById.values()];
  const appliedIds = listAppliedIds(server);
  const outcomeCounts = {
    applied: 0,
    superseded: 0,
    conflict: 0,
    refused: 0,
    photos: server.photos.length,
  };
  const violations = [
    ...findDivergences(server, phones),
    ...findPhotoViolations(server, phones, commands, appliedIds),
    ...appliedIds
      .filter(id => !journal.commandsById.has(id))
      .map(id => `write ${id} matches no action`),
  ];

  for (const {id, kind} of commands) {
    const appliedCount = appliedIds.filter(
      appliedId => appliedId === id,
    ).length;
    const shownCause = journal.shownCauseByCommandId.get(id);
    if (appliedCount !== (shownCause ? 0 : 1)) {
      violations.push(
        `${kind} ${id} was applied ${appliedCount} times and shown as ${shownCause ?? 'saved'}`,
      );
    }
    const outcome = shownCause ?? 'applied';
    outcomeCounts[outcome in outcomeCounts ? outcome : 'refused'] += 1;
  }
  return {violations, outcomeCounts};
}
