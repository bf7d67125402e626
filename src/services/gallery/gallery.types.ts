export type GalleryResult =
  | {status: 'picked'; uris: string[]}
  | {status: 'cancelled'}
  | {status: 'failed'};

export interface Gallery {
  /** `uris` name purgeable files; pass each to `PhotoFiles.importPhoto`. */
  pickPhotos(maxPhotoCount: number): Promise<GalleryResult>;
}
