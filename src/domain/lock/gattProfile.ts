export const LOCK_SERVICE_UUID = '7f3a0001-5c1e-4b8d-9a26-d04f6e81c3b7';

export const LOCK_CHARACTERISTIC_UUIDS = {
  challenge: '7f3a0002-5c1e-4b8d-9a26-d04f6e81c3b7',
  credential: '7f3a0003-5c1e-4b8d-9a26-d04f6e81c3b7',
  command: '7f3a0004-5c1e-4b8d-9a26-d04f6e81c3b7',
  response: '7f3a0005-5c1e-4b8d-9a26-d04f6e81c3b7',
} as const;

export type LockCharacteristic = keyof typeof LOCK_CHARACTERISTIC_UUIDS;
