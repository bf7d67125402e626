import {SHOWCASE_CODES} from '../../../dev/seed/showcaseVehicles';
import {DAY_MS} from '../../../src/domain/time';
import {getButton} from '../../browser/controls';
import {openLockSheet} from '../../browser/lockSheet';
import {scene, type ScenarioContext} from '../../browser/scenario';
import {
  findVehicleDocument,
  openVehiclePreview,
} from '../../browser/vehicleScreens';

const CODE = SHOWCASE_CODES.available;

/** Each fault ends the exchange at an earlier step than the one before it. */
const DEVICE_FAULTS = [
  [
    'lock-unsupported-action',
    'unsupportedAction',
    {unsupportedLockAction: 'open_battery'},
  ],
  ['lock-key-expired', 'keyExpired', {vehicleClockOffsetMs: 2 * DAY_MS}],
  ['lock-radio-unsupported', 'radioUnsupported', {radioStatus: 'unsupported'}],
  [
    'lock-location-off',
    'locationOff',
    {bluetoothScanFailureReason: 'locationOff'},
  ],
  [
    'lock-scan-throttled',
    'scanThrottled',
    {bluetoothScanFailureReason: 'scanThrottled'},
  ],
] as const;

const REGISTRATION_FAULTS = [
  ['lock-key-rejected', 'keyRejected', {bleKeyRef: 'key-of-another-lock'}],
  ['lock-not-fitted', 'noLock', {bleId: ''}],
] as const;

async function captureFailure(
  context: ScenarioContext,
  name: string,
  reason: string,
) {
  await getButton(context, 'lock.actions.open_battery.label').click();
  await context.page
    .getByText(context.t(`lock.failures.${reason}.hint`))
    .waitFor();
  await context.capture(name);
}

async function reopenLockSheet(context: ScenarioContext) {
  await getButton(context, 'common.close').click();
  await getButton(context, 'lock.button').click();
}

scene('device faults', {device: {areLocksJammed: true}}, async context => {
  await openLockSheet(context, CODE);
  await captureFailure(context, 'lock-jammed', 'jammed');

  for (const [name, reason, settings] of DEVICE_FAULTS) {
    await context.setDevice(settings);
    await reopenLockSheet(context);
    await captureFailure(context, name, reason);
  }
});

for (const [name, reason, fields] of REGISTRATION_FAULTS) {
  scene(name, {user: null}, async context => {
    const {ref} = await findVehicleDocument(context, CODE);
    await ref.update(fields);
    await context.signIn('technician');
    await openLockSheet(context, CODE);
    await captureFailure(context, name, reason);
  });
}

scene('busy', {device: {areVehiclesInRange: false}}, async context => {
  await openVehiclePreview(context, CODE);
  await getButton(context, 'lock.actions.ring.label').click();
  await getButton(context, 'lock.button').click();
  await captureFailure(context, 'lock-busy', 'busy');
});
