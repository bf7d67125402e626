import {
  connectAdmin,
  type AdminConnection,
} from '../../dev/emulators/connectAdmin';
import {getConfiguredBasePort} from '../../dev/emulators/portAllocation';
import {registerCleanup} from './cleanup';

let connection: AdminConnection | null = null;

/** The Admin SDK, which acts as the operator's platform and bypasses the rules. */
export function getAdmin(): AdminConnection {
  if (!connection) {
    connection = connectAdmin(getConfiguredBasePort());
    registerCleanup(async () => {
      await connection.close();
      connection = null;
    });
  }
  return connection;
}

/** Returns the fields of the document at `documentPath`, or undefined. */
export async function readServerDocument(documentPath: string) {
  return (await getAdmin().firestore.doc(documentPath).get()).data();
}

export async function readVehicleDocuments(
  collectionName: string,
  vehicleId: string,
) {
  const {docs} = await getAdmin()
    .firestore.collection(collectionName)
    .where('vehicleId', '==', vehicleId)
    .get();
  return docs.map(snapshot => ({id: snapshot.id, ...snapshot.data()}));
}
