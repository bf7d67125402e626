import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../../src/domain/time';
import {STEP_TIMEOUT_MS} from '../../../src/services/bluetooth/lockExchange';
import {getButton} from '../../browser/controls';
import {openLockSheet} from '../../browser/lockSheet';
import {scene, type ScenarioContext} from '../../browser/scenario';
import {openVehiclePreview} from '../../browser/vehicleScreens';

async function captureText(
  {page, t, capture}: ScenarioContext,
  name: string,
  key: string,
  values = {},
) {
  await page.getByText(t(key, values)).last().scrollIntoViewIfNeeded();
  await capture(name);
}

scene('unlock', {}, async context => {
  const {page, t, setDevice, capture, advanceTime} = context;
  const code = SHOWCASE_CODES.scooter;
  await openLockSheet(context, code);
  await capture('lock-actions');

  await setDevice({network: 'offline', bluetoothLatencyMs: 1000});
  await getButton(context, 'lock.actions.unlock.label').click();
  await page.getByText(t('lock.steps.confirming.active')).waitFor();
  await setDevice({areVehiclesInRange: false});
  await capture('lock-confirming');

  await advanceTime(STEP_TIMEOUT_MS);
  await captureText(
    context,
    'lock-unconfirmed',
    'lock.failures.unconfirmed.hint',
  );

  await setDevice({areVehiclesInRange: true, bluetoothLatencyMs: 0});
  await getButton(context, 'common.retry').click();
  await captureText(context, 'lock-unlocked', 'lock.actions.unlock.confirmed', {
    code,
  });
});

scene('rented', {device: {areVehiclesMoving: true}}, async context => {
  await openLockSheet(context, SHOWCASE_CODES.rented);
  await getButton(context, 'lock.actions.lock.label').click();
  await captureText(context, 'lock-rented', 'lock.rented.message');

  await getButton(context, 'lock.actions.lock.confirm').click();
  await captureText(context, 'lock-moving', 'lock.failures.moving.message');
});

scene(
  'unreachable',
  {device: {bluetoothPermission: 'blocked'}},
  async context => {
    const {setDevice, advanceTime} = context;
    await openLockSheet(context, SHOWCASE_CODES.car);
    await getButton(context, 'lock.actions.unlock.label').click();
    await captureText(
      context,
      'lock-denied',
      'lock.failures.permissionDenied.message',
    );

    await setDevice({bluetoothPermission: 'granted', radioStatus: 'off'});
    await getButton(context, 'common.retry').click();
    await captureText(
      context,
      'lock-radio-off',
      'lock.failures.radioOff.message',
    );

    // Keeps the next Retry outside the double-tap interval.
    await advanceTime(SECOND_MS);
    await setDevice({radioStatus: 'on', areVehiclesInRange: false});
    await getButton(context, 'common.retry').click();
    await captureText(context, 'lock-scanning', 'lock.steps.scanning.active');

    await advanceTime(STEP_TIMEOUT_MS);
    await captureText(
      context,
      'lock-no-response',
      'lock.failures.noResponse.hint',
    );
  },
);

scene('no key', {user: null}, async context => {
  await context.failRequests('issueBleKeys');
  await context.signIn('technician');
  await openLockSheet(context, SHOWCASE_CODES.car, 'missing');
  await context.setDevice({network: 'offline'});
  await getButton(context, 'lock.actions.unlock.label').click();
  await captureText(context, 'lock-no-key', 'lock.failures.noKey.message');
});

scene('ring', {}, async context => {
  const code = SHOWCASE_CODES.available;
  await openVehiclePreview(context, code);
  await getButton(context, 'lock.actions.ring.label').click();
  await captureText(context, 'lock-ringing', 'lock.actions.ring.confirmed', {
    code,
  });
});

scene(
  'settings',
  {device: {notificationsPermission: 'blocked'}},
  async context => {
    const {page, t, setDevice, advanceTime} = context;
    await page.getByRole('tab', {name: t('common.tabs.settings')}).click();
    await captureText(context, 'lock-settings', 'lock.settings.keys.valid', {
      expiry: '',
    });

    await setDevice({network: 'offline', radioStatus: 'off'});
    await advanceTime(DAY_MS + HOUR_MS);
    await captureText(
      context,
      'lock-settings-expired',
      'lock.settings.keys.expired',
      {expiry: ''},
    );
  },
);
