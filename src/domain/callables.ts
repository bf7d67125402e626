import type {
  DamageReviewCommand,
  SendOutcome,
  TaskUpdateCommand,
} from './command';
import type {DepotKpis} from './kpis';
import type {PhotoUrls} from './photo';

export interface PhotoUpload {
  photoId: string;
  branchId: string;
  vehicleId: string;
  ownerType: 'damage' | 'task';
  /** The task, or the report that is created after its photos are stored. */
  ownerId: string;
  takenAt: number;
  base64: string;
}

export interface IssuedBleKeys {
  /** Base64 of the grant bytes that a phone presents to a vehicle. */
  grant: string;
  issuedAt: number;
  expiresAt: number;
  /** Base64 session key for each `bleKeyRef` in the depot. */
  keysByRef: Record<string, string>;
}

/** The request and response of each callable Cloud Function, by name. */
export interface Callables {
  getServerTime: {request: null; response: {serverTimeMs: number}};
  getDepotKpis: {request: {depotId: string}; response: DepotKpis};
  issueBleKeys: {request: {depotId: string}; response: IssuedBleKeys};
  /** Runs the `assign` and `cancel` task actions. */
  superviseTask: {request: TaskUpdateCommand; response: SendOutcome};
  reviewDamageReport: {request: DamageReviewCommand; response: SendOutcome};
  uploadPhoto: {request: PhotoUpload; response: {storagePath: string}};
  getPhotoUrls: {request: {photoIds: string[]}; response: PhotoUrls[]};
}
