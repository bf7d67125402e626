/** Private storage for JPEG files. */
export interface PhotoStore {
  saveFile(storagePath: string, bytes: Buffer): Promise<void>;
  /** Returns a URL that loads without credentials until `expiresAt`. */
  getSignedUrl(storagePath: string, expiresAt: number): Promise<string>;
}
