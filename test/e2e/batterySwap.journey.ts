import {SHOWCASE_CODES} from '../../dev/seed/showcaseVehicles';
import {createScanSteps} from '../browser/scanScreens';
import {journey} from '../browser/scenario';
import {findVehicleDocument} from '../browser/vehicleScreens';
import {waitUntil} from '../support/waitUntil';

journey('scans and swaps a battery offline, then syncs', {}, async phone => {
  const code = SHOWCASE_CODES.scooter;
  const {
    clickButton,
    clickControl,
    openScanner,
    scanVehicle,
    startSwap,
    waitForText,
  } = createScanSteps(phone);
  // The fleet and the keys must both be on the phone before it goes offline.
  await openScanner();
  await scanVehicle(SHOWCASE_CODES.car);
  await clickControl('tab', 'common.tabs.settings');
  await waitForText('lock.settings.keys.valid', {expiry: ''});
  await phone.setDevice({network: 'offline'});

  await startSwap(code);
  await clickButton('common.done');
  await waitForText('swap.summary.title');
  await waitForText('lock.steps.confirming.complete');
  await waitForText('common.waitingToSync');
  await phone.setDevice({network: 'online'});

  await waitUntil(
    async () =>
      (await findVehicleDocument(phone, code)).get('stateId') === 'available',
  );
});
