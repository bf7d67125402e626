import {connectAdmin} from '../../dev/emulators/connectAdmin';
import {loadStateDefinitions} from '../../scripts/admin/stateDefinitions';

/** Loads the data that every branch shares. */
export async function prepareEmulators(basePort: number) {
  const admin = connectAdmin(basePort);
  await loadStateDefinitions(admin.firestore);
  await admin.close();
}
