import {isDeepStrictEqual} from 'node:util';
import {getRentalScenes} from '../photos/photoScenes';
import type {VehicleContext} from '../seed.types';
import {addLockEvent} from './addHistory';
import {addPhoto} from './addPhoto';

const PHOTO_SET_WEIGHTS = [
  {value: 'day', weight: 6},
  {value: 'night', weight: 2},
  {value: 'none', weight: 2},
] as const;

/** Adds a rental. The rentals of a branch share one photo of each scene. */
export function addRental(context: VehicleContext, endedAt: number): void {
  const {data, faker, vehicle} = context;
  const {branchId, vehicleId} = context.scope;
  const id = faker.string.uuid();
  const photoSet =
    vehicle.rentalPhotos ??
    faker.helpers.weightedArrayElement(PHOTO_SET_WEIGHTS);
  const scenes =
    photoSet === 'none' ? [] : getRentalScenes(vehicle.type)[photoSet];
  const photoIds = scenes.map(scene => {
    const sharedPhoto = data.photos.find(
      photo =>
        photo.details.branchId === branchId &&
        isDeepStrictEqual(photo.scene, scene),
    );
    return (
      sharedPhoto?.details.photoId ??
      addPhoto(
        context,
        {ownerType: 'rental', ownerId: id, uploaderId: null, takenAt: endedAt},
        scene,
      )
    );
  });
  data.documents.set(`rentals/${id}`, {
    branchId,
    vehicleId,
    endedAt: new Date(endedAt),
    photoIds,
  });
  addLockEvent(context, {
    userId: null,
    action: 'lock',
    channel: 'network',
    result: 'ok',
    at: endedAt,
  });
}
