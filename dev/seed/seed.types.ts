import type {Faker} from '@faker-js/faker';
import type {MultiPolygon} from 'geojson';
import type {PhotoDetails} from '../../functions/src/photos/storePhoto';
import type {DamageReport, ReportStatus} from '../../src/domain/damageReport';
import type {DocumentFields} from '../../src/domain/documents/fields';
import type {LatLng} from '../../src/domain/geo';
import type {Branch, DepotScope} from '../../src/domain/organization';
import type {ReleaseReason, Task} from '../../src/domain/task';
import type {Vehicle} from '../../src/domain/vehicle';
import type {StateId} from '../../src/domain/vehicleState';
import type {OperatorId} from './operators';
import type {DrawingPoint, PhotoScene} from './photos/photoScene.types';

export interface TaskSpec
  extends
    Pick<Task, 'category'>,
    Partial<
      Pick<
        Task,
        'priority' | 'status' | 'note' | 'completionNote' | 'damageReportId'
      >
    > {
  assigneeId?: OperatorId;
  /** Time since the creation. */
  ageMs?: number;
  /** Negative for an overdue task. */
  dueInMs?: number;
  releaseReason?: ReleaseReason;
}

export interface ReportSpec extends Pick<
  DamageReport,
  'area' | 'severity' | 'notes'
> {
  status: ReportStatus | 'repaired';
  reporterId: OperatorId;
  ageMs: number;
  rejectReason?: string;
  /** Where the generated photos show the damage. */
  focus: DrawingPoint;
  damage: PhotoScene['damage'];
}

/** The builders derive or generate whatever a spec leaves out. */
export interface VehicleSpec extends Pick<
  Vehicle,
  'code' | 'type' | 'stateId' | 'batteryPct' | 'position'
> {
  isReserved?: boolean;
  lastSeenAgeMs?: number;
  /** The states before `stateId`, newest first. */
  previousStateIds?: StateId[];
  rentalPhotos?: 'day' | 'night' | 'none';
  tasks?: TaskSpec[];
  reports?: ReportSpec[];
}

export interface DepotSpec extends DepotScope {
  name: string;
  geofence: MultiPolygon;
  vehicles: VehicleSpec[];
}

export interface FleetSpec {
  branches: Branch[];
  depots: DepotSpec[];
  userPosition: LatLng;
}

export interface SeedData {
  /** Fields by document path. */
  documents: Map<string, DocumentFields>;
  photos: {details: PhotoDetails; scene: PhotoScene}[];
}

/** What the builders of one vehicle's documents share. */
export interface VehicleContext {
  data: SeedData;
  faker: Faker;
  now: number;
  vehicle: VehicleSpec;
  scope: DepotScope & {vehicleId: string};
}
