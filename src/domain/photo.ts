export type PhotoOwnerType = 'damage' | 'task' | 'rental';

/** A JPEG in the phone's durable storage. `id` becomes the server photo ID. */
export interface LocalPhoto {
  id: string;
  takenAt: number;
}

export interface PhotoUrls {
  photoId: string;
  url: string;
  thumbnailUrl: string;
  expiresAt: number;
}
