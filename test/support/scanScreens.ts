import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressControl, pressTab} from './renderApp';

/** Shows a QR code to the scanner for two frames. */
export async function scanCode(text: string) {
  fireEvent(await screen.findByTestId('code-scanner'), 'scan', text);
  fireEvent(screen.getByTestId('code-scanner'), 'scan', text);
}

async function scanVehicle(code: string) {
  await pressTab('Scan');
  await scanCode(code);
}

export async function startSwap(code: string) {
  await scanVehicle(code);
  await pressButton('Start swap');
}

export async function scanBatch(codes: string[]) {
  await pressTab('Scan');
  await pressControl('radio', 'Several');
  for (const code of codes) {
    await scanCode(code);
  }
}
