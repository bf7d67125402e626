import {SHOWCASE_CODES} from '../../dev/seed/showcaseVehicles';
import {getButton} from '../browser/controls';
import {openLockSheet} from '../browser/lockSheet';
import {journey} from '../browser/scenario';
import {findVehicleDocument} from '../browser/vehicleScreens';
import {waitUntil} from '../support/waitUntil';

journey(
  'unlocks offline and syncs the event after a restart',
  {},
  async context => {
    const {page, t, admin, setDevice} = context;
    const code = SHOWCASE_CODES.available;
    const vehicle = await findVehicleDocument(context, code);
    const unlockEvents = admin.firestore
      .collection('lockEvents')
      .where('vehicleId', '==', vehicle.id)
      .where('action', '==', 'unlock')
      .where('channel', '==', 'bluetooth')
      .where('result', '==', 'ok');
    const expectedCount = (await unlockEvents.get()).size + 1;
    await openLockSheet(context, code);

    await setDevice({network: 'offline'});
    await getButton(context, 'lock.actions.unlock.label').click();
    await page.getByText(t('lock.actions.unlock.confirmed', {code})).waitFor();

    await page.reload();
    await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
    await page.getByRole('button', {name: t('outbox.title')}).click();
    const queuedEvent = page.getByText('Unlocked by Bluetooth');
    await queuedEvent.waitFor();

    await setDevice({network: 'online'});
    await queuedEvent.waitFor({state: 'detached'});
    await waitUntil(
      async () => (await unlockEvents.get()).size === expectedCount,
    );
  },
);
