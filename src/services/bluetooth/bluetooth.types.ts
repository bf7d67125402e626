export type RadioStatus = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface BluetoothTransport {
  getRadioStatus(): Promise<RadioStatus>;
}
