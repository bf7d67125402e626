import type {PhotoDetails} from '../../../functions/src/photos/storePhoto';
import type {PhotoScene} from '../photos/photoScene.types';
import type {VehicleContext} from '../seed.types';

/** Returns the ID of the photo. */
export function addPhoto(
  {data, faker, scope: {branchId, vehicleId}}: VehicleContext,
  owner: Omit<PhotoDetails, 'photoId' | 'branchId' | 'vehicleId'>,
  scene: PhotoScene,
): string {
  const photoId = faker.string.uuid();
  data.photos.push({details: {...owner, photoId, branchId, vehicleId}, scene});
  return photoId;
}
