/** Changing the shape of a stored slice requires a new version and a migration. */
const FORMAT_PREFIX = 'v1/';

export const DEVICE_PREFIX = `${FORMAT_PREFIX}device/`;
export const OPERATOR_ENTRY_NAME = 'operator';

export const DEVICE_SLICE_NAMES = ['preferences', 'serverClock'] as const;

export const USER_SLICE_NAMES = [
  'alerts',
  'damageDrafts',
  'directory',
  'mapFilters',
  'notifications',
  'taskDrafts',
  'taskFilters',
] as const;

/** The mirror also holds the `damage`, `fleet` and `tasks` slices, split into chunks. */
export const MIRROR_SLICE_NAMES = ['kpis', 'scanBatch'] as const;

export function getUserSlicesPrefix(userId: string): string {
  return `${FORMAT_PREFIX}users/${userId}/slices/`;
}

export function getOutboxPrefix(userId: string): string {
  return `${FORMAT_PREFIX}users/${userId}/outbox/`;
}

export function getAllMirrorsPrefix(userId: string): string {
  return `${FORMAT_PREFIX}users/${userId}/mirrors/`;
}

export function getMirrorPrefix(userId: string, depotId: string): string {
  return `${getAllMirrorsPrefix(userId)}${depotId}/`;
}
