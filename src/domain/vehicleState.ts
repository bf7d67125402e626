const STATE_IDS_BY_CATEGORY = {
  functional: ['available', 'reserved_ops', 'in_rental', 'low_battery_ok'],
  service: [
    'needs_cleaning',
    'needs_swap',
    'in_inspection',
    'in_maintenance',
    'in_workshop',
    'charging',
  ],
  location: [
    'out_of_zone',
    'needs_relocation',
    'in_transit',
    'in_storage',
    'missing_gps',
  ],
  problem: ['damaged', 'vandalised', 'stolen', 'lost', 'iot_fault'],
  other: ['retired', 'new_unregistered', 'on_hold', 'unknown'],
} as const;

export type StateCategory = keyof typeof STATE_IDS_BY_CATEGORY;
export type StateId = (typeof STATE_IDS_BY_CATEGORY)[StateCategory][number];
export type CategoryCounts = Record<StateCategory, number>;

/** A `stateDefs` document. The operator decides `countsAsAvailable`. */
export interface StateDef {
  id: StateId;
  category: StateCategory;
  label: string;
  countsAsAvailable: boolean;
}

export interface StateChange {
  id: string;
  vehicleId: string;
  fromStateId: StateId;
  toStateId: StateId;
  userId: string | null;
  at: number;
  source: 'online' | 'offline_sync';
}

export const STATE_CATEGORIES = Object.keys(
  STATE_IDS_BY_CATEGORY,
) as StateCategory[];

export const STATE_IDS = STATE_CATEGORIES.flatMap(getStateIds);

export const DEFAULT_AVAILABLE_STATE_IDS: readonly StateId[] = [
  'available',
  'in_rental',
  'low_battery_ok',
];

const CATEGORY_BY_STATE_ID = Object.fromEntries(
  STATE_CATEGORIES.flatMap(category =>
    getStateIds(category).map(stateId => [stateId, category]),
  ),
) as Record<StateId, StateCategory>;

export function getStateIds(category: StateCategory): readonly StateId[] {
  return STATE_IDS_BY_CATEGORY[category];
}

export function getStateCategory(stateId: StateId): StateCategory {
  return CATEGORY_BY_STATE_ID[stateId];
}

export function createCategoryCounts(): CategoryCounts {
  return {functional: 0, service: 0, location: 0, problem: 0, other: 0};
}
