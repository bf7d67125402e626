import type {TaskCategory} from './task';

/** A point on the type's 320×180 drawing. */
type Hotspot = readonly [x: number, y: number];

interface VehicleTypeEntry {
  areas: readonly string[];
  /** At least 48 apart. An area without a hotspot is chosen by its chip. */
  hotspots: Partial<Record<string, Hotspot>>;
  /** `area` is preselected in the damage report that a failed item opens. */
  checklist: readonly {id: string; area: string}[];
  hasSwappableBattery: boolean;
  suggestedTaskCategories: readonly TaskCategory[];
}

const VEHICLE_TYPE_TABLE = {
  scooter: {
    areas: [
      'brakes',
      'handlebar',
      'lights',
      'battery',
      'stem',
      'front_wheel',
      'deck',
      'rear_wheel',
      'other',
    ],
    hotspots: {
      handlebar: [180, 18],
      lights: [228, 32],
      battery: [214, 78],
      stem: [208, 126],
      front_wheel: [246, 156],
      deck: [150, 146],
      rear_wheel: [84, 152],
    },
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
      'brakes',
      'handlebar',
      'basket',
      'front_wheel',
      'battery',
      'drivetrain',
      'frame',
      'seat',
      'rear_wheel',
      'lights',
      'other',
    ],
    hotspots: {
      handlebar: [196, 20],
      basket: [248, 50],
      front_wheel: [246, 132],
      battery: [196, 92],
      drivetrain: [150, 136],
      frame: [130, 88],
      seat: [116, 40],
      rear_wheel: [76, 132],
      lights: [26, 104],
    },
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
      'brakes',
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
      'battery',
      'other',
    ],
    hotspots: {
      front_panel: [228, 92],
      mirrors: [212, 2],
      lights: [242, 44],
      front_wheel: [248, 146],
      footboard: [180, 134],
      seat: [128, 72],
      top_case: [50, 54],
      rear_wheel: [86, 150],
      side_panels: [62, 106],
      handlebar: [184, 42],
      battery: [130, 120],
    },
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
    hotspots: {
      front: [294, 90],
      left_side: [132, 35],
      right_side: [132, 145],
      rear: [22, 90],
      glass: [206, 90],
      roof: [92, 90],
      interior: [148, 90],
      wheels: [244, 156],
      mirrors: [204, 14],
      lights: [284, 42],
    },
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
  hotspots: Partial<Record<BodyArea, Hotspot>>;
  checklist: readonly ChecklistItem[];
}

export const VEHICLE_TYPES = Object.keys(VEHICLE_TYPE_TABLE) as VehicleType[];

export function getVehicleTypeSpec(type: VehicleType): VehicleTypeSpec {
  return VEHICLE_TYPE_TABLE[type];
}
