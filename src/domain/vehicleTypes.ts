import type {TaskCategory} from './task';

interface VehicleTypeEntry {
  areas: readonly string[];
  /** `area` is preselected in the damage report that a failed item opens. */
  checklist: readonly {id: string; area: string}[];
  hasSwappableBattery: boolean;
  suggestedTaskCategories: readonly TaskCategory[];
}

const VEHICLE_TYPE_TABLE = {
  scooter: {
    areas: [
      'handlebar',
      'lights',
      'battery',
      'stem',
      'front_wheel',
      'deck',
      'rear_wheel',
      'brakes',
      'other',
    ],
    checklist: [
      {id: 'brakes', area: 'brakes'},
      {id: 'throttle', area: 'handlebar'},
      {id: 'steering', area: 'stem'},
      {id: 'tyres', area: 'front_wheel'},
      {id: 'lights', area: 'lights'},
      {id: 'deck', area: 'deck'},
      {id: 'battery', area: 'battery'},
    ],
    hasSwappableBattery: true,
    suggestedTaskCategories: [
      'battery_swap',
      'relocation',
      'inspection',
      'collection',
    ],
  },
  ebike: {
    areas: [
      'handlebar',
      'basket',
      'front_wheel',
      'battery',
      'drivetrain',
      'frame',
      'seat',
      'rear_wheel',
      'brakes',
      'lights',
      'other',
    ],
    checklist: [
      {id: 'brakes', area: 'brakes'},
      {id: 'steering', area: 'handlebar'},
      {id: 'tyres', area: 'front_wheel'},
      {id: 'drivetrain', area: 'drivetrain'},
      {id: 'seat', area: 'seat'},
      {id: 'lights', area: 'lights'},
      {id: 'basket', area: 'basket'},
      {id: 'battery', area: 'battery'},
    ],
    hasSwappableBattery: true,
    suggestedTaskCategories: [
      'battery_swap',
      'maintenance',
      'inspection',
      'relocation',
    ],
  },
  moped: {
    areas: [
      'front_panel',
      'mirrors',
      'lights',
      'front_wheel',
      'footboard',
      'seat',
      'top_case',
      'rear_wheel',
      'side_panels',
      'handlebar',
      'brakes',
      'battery',
      'other',
    ],
    checklist: [
      {id: 'brakes', area: 'brakes'},
      {id: 'throttle', area: 'handlebar'},
      {id: 'tyres', area: 'front_wheel'},
      {id: 'lights', area: 'lights'},
      {id: 'mirrors', area: 'mirrors'},
      {id: 'helmets', area: 'top_case'},
      {id: 'bodywork', area: 'front_panel'},
      {id: 'seat', area: 'seat'},
      {id: 'battery', area: 'battery'},
    ],
    hasSwappableBattery: true,
    suggestedTaskCategories: [
      'battery_swap',
      'inspection',
      'cleaning',
      'repair',
    ],
  },
  car: {
    areas: [
      'front',
      'left_side',
      'right_side',
      'rear',
      'glass',
      'roof',
      'interior',
      'wheels',
      'mirrors',
      'lights',
      'other',
    ],
    checklist: [
      {id: 'front', area: 'front'},
      {id: 'left_side', area: 'left_side'},
      {id: 'rear', area: 'rear'},
      {id: 'right_side', area: 'right_side'},
      {id: 'glass', area: 'glass'},
      {id: 'tyres', area: 'wheels'},
      {id: 'lights', area: 'lights'},
      {id: 'mirrors', area: 'mirrors'},
      {id: 'interior', area: 'interior'},
      {id: 'warning_lights', area: 'other'},
    ],
    hasSwappableBattery: false,
    suggestedTaskCategories: [
      'cleaning',
      'charging',
      'inspection',
      'relocation',
    ],
  },
} as const satisfies Record<string, VehicleTypeEntry>;

export type VehicleType = keyof typeof VEHICLE_TYPE_TABLE;
type TableEntry = (typeof VEHICLE_TYPE_TABLE)[VehicleType];
export type BodyArea = TableEntry['areas'][number];
export type ChecklistItemId = TableEntry['checklist'][number]['id'];

export interface ChecklistItem {
  id: ChecklistItemId;
  area: BodyArea;
}

export interface VehicleTypeSpec extends VehicleTypeEntry {
  areas: readonly BodyArea[];
  checklist: readonly ChecklistItem[];
}

export const VEHICLE_TYPES = Object.keys(VEHICLE_TYPE_TABLE) as VehicleType[];

export function getVehicleTypeSpec(type: VehicleType): VehicleTypeSpec {
  return VEHICLE_TYPE_TABLE[type];
}
