/** Storage encrypted by the Keychain or the Android Keystore. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Succeeds when `key` does not exist. */
  removeItem(key: string): Promise<void>;
}
