import {getButton, type Screen} from './controls';
import {openVehiclePreview} from './vehicleScreens';

export async function openLockSheet(
  {page, t}: Screen,
  code: string,
  keyStatus = 'valid',
) {
  await openVehiclePreview({page, t}, code);
  await getButton({page, t}, 'lock.button').click();
  await page.getByText(t(`lock.keys.${keyStatus}`, {expiry: ''})).waitFor();
}
