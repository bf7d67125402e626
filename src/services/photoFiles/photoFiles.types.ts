export type PhotoImportResult = 'imported' | 'unreadable' | 'storageFull';

/** Durable storage for photos that are in a draft or in the outbox. */
export interface PhotoFiles {
  /** Stores `sourceUri` as an upright JPEG of at most `PHOTO_LONG_SIDE_PX`. */
  importPhoto(
    userId: string,
    photoId: string,
    sourceUri: string,
  ): Promise<PhotoImportResult>;
  /** Returns a URI that `Image` can display. */
  getPhotoUri(userId: string, photoId: string): string;
  /** Resolves to null when the file does not exist. */
  readPhotoBase64(userId: string, photoId: string): Promise<string | null>;
  /** Succeeds when the file does not exist. */
  deletePhoto(userId: string, photoId: string): Promise<void>;
  listPhotoIds(userId: string): Promise<string[]>;
}
