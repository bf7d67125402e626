import type {LockCharacteristic} from '../../domain/lock/gattProfile';
import type {Unsubscribe} from '../service.types';

export type RadioStatus = 'on' | 'off' | 'unauthorized' | 'unsupported';

/**
 * One attempt to reach a lock. Its operations reject with `BluetoothError` and
 * have no timeout: the caller ends a pending operation with `close`.
 */
export interface LockLink {
  /** Resolves when the lock's advertisement is received. */
  scan(): Promise<void>;
  connect(): Promise<void>;
  readFrame(characteristic: LockCharacteristic): Promise<Uint8Array>;
  writeFrame(
    characteristic: LockCharacteristic,
    frame: Uint8Array,
  ): Promise<void>;
  /** Stops the scan and disconnects. Never rejects. */
  close(): Promise<void>;
}

export interface BluetoothTransport {
  /**
   * Reports the current status as soon as it is known, then every change. On
   * iOS the first call can show the permission prompt.
   */
  watchRadioStatus(listener: (status: RadioStatus) => void): Unsubscribe;
  /** At most one link may be open, because the radio runs one scan at a time. */
  createLink(bleId: string): LockLink;
}
