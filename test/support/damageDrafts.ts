import {randomUUID} from 'node:crypto';
import type {Vehicle} from '../../src/domain/vehicle';
import {
  damageDraftSaved,
  type DamageDraft,
} from '../../src/store/damage/damageDrafts.slice';
import {importPhoto} from '../../src/store/photos/photos.thunks';
import type {TestPhone} from './testPhone';
import {addSourcePhoto} from './testPhotos';

/** Saves a valid draft with `photoCount` photos imported from the gallery. */
export async function saveDamageDraft(
  phone: TestPhone,
  vehicle: Vehicle,
  {photoCount = 2, ...overrides} = {},
): Promise<DamageDraft> {
  const photos = [];
  while (photos.length < photoCount) {
    const uri = await addSourcePhoto(phone.device);
    photos.push((await phone.dispatch(importPhoto(uri))).photo);
  }
  const draft = {
    reportId: randomUUID(),
    vehicleId: vehicle.id,
    inspectionItem: null,
    photos,
    area: 'deck',
    severity: null,
    notes: '',
    setsDamagedState: true,
    ...overrides,
  };
  phone.dispatch(damageDraftSaved(draft));
  return draft;
}

export function countPhotoFiles(phone: TestPhone): number {
  return phone.device.services.photoFiles.durableFiles.size;
}
