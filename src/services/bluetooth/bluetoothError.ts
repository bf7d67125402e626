import type {RadioFailureReason} from '../../domain/lock/lockCommand';
import type {RadioStatus} from './bluetooth.types';

export class BluetoothError extends Error {
  readonly reason: RadioFailureReason | 'noResponse' | 'cancelled';

  constructor(reason: BluetoothError['reason']) {
    super(`Bluetooth operation ended with reason ${reason}`);
    this.name = 'BluetoothError';
    this.reason = reason;
  }
}

const REASONS_BY_RADIO_STATUS = {
  off: 'radioOff',
  unauthorized: 'permissionDenied',
  unsupported: 'radioUnsupported',
} as const;

export function assertRadioOn(status: RadioStatus): void {
  if (status !== 'on') {
    throw new BluetoothError(REASONS_BY_RADIO_STATUS[status]);
  }
}
