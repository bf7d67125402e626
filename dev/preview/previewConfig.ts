import type {LatLng} from '../../src/domain/geo';

export const PREVIEW_CONFIG_PATH = '/config.json';
export const CAMERA_PHOTO_PATH = '/camera-photo.jpg';
export const MAP_TILES_PATH = '/tiles';

/** What the preview server tells the page about the running environment. */
export interface PreviewConfig {
  basePort: number;
  /** Changes whenever the emulators start with new data. */
  environmentId: string;
  userPosition: LatLng;
}
