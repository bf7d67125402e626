import type {Phone} from './openPhone';
import {openVehiclePreview} from './vehicleScreens';

type Screen = Pick<Phone, 'page' | 't'>;

/** Presses the button labelled by `key` in the topmost sheet. */
export function pressSheetButton({page, t}: Screen, key: string) {
  return page
    .getByRole('button', {name: t(key), exact: true})
    .last()
    .click();
}

export async function openLockSheet(
  {page, t}: Screen,
  code: string,
  keyStatus = 'valid',
) {
  await openVehiclePreview({page, t}, code);
  await pressSheetButton({page, t}, 'lock.button');
  await page.getByText(t(`lock.keys.${keyStatus}`, {expiry: ''})).waitFor();
}
