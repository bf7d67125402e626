import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, pressTab} from './renderApp';
import type {TestPhone} from './testPhone';
import {addSourcePhoto} from './testPhotos';
import {openVehicleProfile} from './vehicleScreens';

export async function openDamageTab(code: string) {
  await openVehicleProfile(code);
  await pressTab(/^Damage/);
  await screen.findByRole('button', {name: 'Report damage'});
}

export async function openReportForm(code: string) {
  await openDamageTab(code);
  await pressButton('Report damage');
  await screen.findByText('Where is it?');
}

/** Adds the first photos of a report. */
export async function pickGalleryPhotos(phone: TestPhone, photoCount: number) {
  for (let index = 0; index < photoCount; index += 1) {
    await addSourcePhoto(phone.device);
  }
  await pressButton('Gallery');
  await screen.findByRole('button', {
    name: `Remove photo ${Math.min(photoCount, 10)}`,
    disabled: false,
  });
}

export async function startReview() {
  await pressButton(/^Damage review/);
  await pressButton('Start review');
}

export async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}
