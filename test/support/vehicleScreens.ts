import {screen, within} from '@testing-library/react-native';
import {enterText, pressButton, pressControl, pressTab} from './renderApp';

export async function openVehiclePreview(code: string) {
  await pressTab('Map');
  await enterText('Search vehicle code', code);
  await screen.findByRole('button', {name: 'Clear search'});
  await pressButton(new RegExp(`^${code}`));
  await screen.findByRole('button', {name: 'Open profile'});
}

export async function openVehicleProfile(code: string) {
  await openVehiclePreview(code);
  await pressButton('Open profile');
  await screen.findByRole('tab', {name: 'State'});
}

export const pressState = (label: string) => pressControl('radio', label);

/** Waits until the header of the preview or profile shows `text`. */
export async function findVehicleStatus(text: string) {
  return within(await screen.findByRole('status')).findByText(text);
}
