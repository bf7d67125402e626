import type {Firestore} from 'firebase-admin/firestore';
import {storePhoto} from '../../functions/src/photos/storePhoto';
import {
  grantOperatorAccess,
  type AdminServices,
} from '../../scripts/admin/operatorAccess';
import {loadStateDefinitions} from '../../scripts/admin/stateDefinitions';
import type {LatLng} from '../../src/domain/geo';
import {connectAdmin} from '../emulators/connectAdmin';
import {getEmulatorDirectory} from '../emulators/writeEmulatorProject';
import {createDiskPhotoStore} from '../photos/diskPhotoStore';
import {buildSeedData} from './buildSeedData';
import {readStreetPositions} from './chicago/readStreetPositions';
import {SEED_ACCOUNTS, type SeedAccount} from './operators';
import {renderScene} from './photos/renderScene';
import type {FleetFeed} from './readFleetFeed';
import type {SeedData} from './seed.types';

const BATCH_SIZE = 500;

async function createAccount(
  admin: AdminServices,
  {uid, password, role, ...profile}: SeedAccount,
): Promise<void> {
  await admin.auth.createUser({uid, password, email: profile.email});
  if (role) {
    await grantOperatorAccess(admin, {...profile, role});
  }
}

export async function writeDocuments(
  firestore: Firestore,
  documents: SeedData['documents'],
): Promise<void> {
  const entries = [...documents];
  for (let offset = 0; offset < entries.length; offset += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, fields] of entries.slice(offset, offset + BATCH_SIZE)) {
      batch.set(firestore.doc(path), fields);
    }
    await batch.commit();
  }
}

/** Renders and stores `photos`, and returns their documents. */
async function storePhotos(
  basePort: number,
  photos: SeedData['photos'],
): Promise<SeedData['documents']> {
  const photoStore = createDiskPhotoStore(getEmulatorDirectory(basePort));
  const entries = photos.map(async ({details, scene}) => {
    const fields = await storePhoto(
      photoStore,
      details,
      await renderScene(scene),
    );
    return [`photos/${details.photoId}`, fields] as const;
  });
  return new Map(await Promise.all(entries));
}

/**
 * Fills the empty emulators at `basePort`. With `feed`, its vehicles replace
 * those of the test users' default branch.
 */
export async function seedEmulators(
  basePort: number,
  feed?: FleetFeed,
): Promise<{userPosition: LatLng}> {
  const {documents, photos, userPosition} = buildSeedData({
    now: Date.now(),
    streetPositions: readStreetPositions(),
    feed,
  });
  const admin = connectAdmin(basePort);
  try {
    const [photoDocuments] = await Promise.all([
      storePhotos(basePort, photos),
      writeDocuments(admin.firestore, documents),
      loadStateDefinitions(admin.firestore),
    ]);
    await Promise.all([
      writeDocuments(admin.firestore, photoDocuments),
      ...SEED_ACCOUNTS.map(account => createAccount(admin, account)),
    ]);
    return {userPosition};
  } finally {
    await admin.close();
  }
}
