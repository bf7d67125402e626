import {randomUUID} from 'node:crypto';
import {FieldValue} from 'firebase-admin/firestore';
import {grantOperatorAccess} from '../../scripts/admin/operatorAccess';
import type {DamageReport} from '../../src/domain/damageReport';
import {serializeDamageReport} from '../../src/domain/documents/damageReportDocument';
import {convertTimesToDates} from '../../src/domain/documents/fields';
import {serializeTask} from '../../src/domain/documents/taskDocument';
import type {Operator} from '../../src/domain/organization';
import type {Task} from '../../src/domain/task';
import type {Vehicle} from '../../src/domain/vehicle';
import {getAdmin} from './admin';
import {buildDamageReport, buildTask, buildVehicle} from './builders';
import {registerCleanup} from './cleanup';

export type TestDepot = Awaited<ReturnType<typeof createTestDepot>>;
export type TestUser = Awaited<ReturnType<typeof createTestAccount>>;

/** Creates an account without operator claims. */
export async function createTestAccount() {
  const email = `${randomUUID()}@operator.example`;
  const password = randomUUID();
  const {uid} = await getAdmin().auth.createUser({email, password});
  return {id: uid, email, password};
}

/** Writes `fields` as the platform does, with a server-time `updatedAt`. */
export async function writeServerDocument(
  documentPath: string,
  fields: object,
) {
  await getAdmin()
    .firestore.doc(documentPath)
    .set({updatedAt: FieldValue.serverTimestamp(), ...fields}, {merge: true});
}

export function serializeVehicle({
  id: _id,
  updatedAt: _updatedAt,
  position,
  ...vehicle
}: Vehicle) {
  return {
    ...convertTimesToDates(vehicle, ['stateChangedAt', 'lastSeenAt']),
    ...position,
  };
}

/** The emulator scans a whole collection for each query, so leftover vehicles slow later tests. */
async function deleteVehicles(depotId: string) {
  const {firestore} = getAdmin();
  const {docs} = await firestore
    .collection('vehicles')
    .where('depotId', '==', depotId)
    .select()
    .get();
  const batch = firestore.batch();
  docs.forEach(({ref}) => batch.delete(ref));
  await batch.commit();
}

/** Creates a depot, in a new branch by default, so that tests never share data. */
export async function createTestDepot({
  name = 'River North',
  branchName = 'Chicago',
  branchId = randomUUID(),
  geofence = '',
} = {}) {
  const {firestore} = getAdmin();
  const scope = {branchId, depotId: randomUUID()};
  await firestore.doc(`branches/${branchId}`).set({name: branchName});
  await firestore
    .doc(`depots/${scope.depotId}`)
    .set({branchId, name, geofence});
  registerCleanup(() => deleteVehicles(scope.depotId));

  return {
    ...scope,

    async addUser(overrides: Partial<Operator> = {}) {
      const account = await createTestAccount();
      const access = {
        email: account.email,
        displayName: 'Sam Rivera',
        role: 'technician',
        branchIds: [branchId],
        ...overrides,
      };
      await grantOperatorAccess(getAdmin(), access);
      return {...access, ...account};
    },

    async addVehicle(overrides: Partial<Vehicle> = {}) {
      const vehicle = buildVehicle({
        ...scope,
        lastSeenAt: Date.now(),
        ...overrides,
      });
      await writeServerDocument(
        `vehicles/${vehicle.id}`,
        serializeVehicle(vehicle),
      );
      return vehicle;
    },

    async addTask(vehicle: Vehicle, overrides: Partial<Task> = {}) {
      const task = buildTask({...scope, vehicleId: vehicle.id, ...overrides});
      await writeServerDocument(`tasks/${task.id}`, serializeTask(task));
      return task;
    },

    async addDamageReport(
      vehicle: Vehicle,
      overrides: Partial<DamageReport> = {},
    ) {
      const report = buildDamageReport({
        ...scope,
        vehicleId: vehicle.id,
        vehicleCode: vehicle.code,
        vehicleType: vehicle.type,
        ...overrides,
      });
      await firestore
        .doc(`damageReports/${report.id}`)
        .set(serializeDamageReport(report));
      return report;
    },
  };
}
