/** Input limits shared by forms and functions. firestore.rules repeats them. */
export const MAX_NOTE_LENGTH = 1000;
export const MAX_REPORT_PHOTO_COUNT = 10;
export const MAX_BULK_VEHICLE_COUNT = 200;
export const PHOTO_LONG_SIDE_PX = 1600;
export const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 100_000_000;
