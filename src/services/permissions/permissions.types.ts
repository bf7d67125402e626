export const PERMISSION_NAMES = [
  'bluetooth',
  'location',
  'camera',
  'notifications',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** `requestable` can show the system prompt; `blocked` needs system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** iOS only allows the app's own page, whatever `page` is. */
  openSettings(page: SettingsPage): Promise<void>;
}
