import {DAY_MS} from '../../../src/domain/time';
import {selectIsOnline} from '../../../src/store/connection/connection.slice';
import {selectVehicle} from '../../../src/store/fleet/fleet.selectors';
import {readVehicleDocuments} from '../../support/admin';
import {createLockScenario, sendLockCommand} from '../../support/lockScenario';
import {writeServerDocument} from '../../support/testDepot';
import {waitUntil} from '../../support/waitUntil';

const CONFIRMED = {status: 'confirmed'};
const getQueuedPayloads = phone =>
  phone.getState().outbox.map(item => item.command.payload);

describe('runLockCommand', () => {
  it('logs every action except ring', async () => {
    const {phone, vehicle} = await createLockScenario();
    phone.disconnect();

    for (const action of ['unlock', 'ring', 'open_battery', 'lock']) {
      await sendLockCommand(phone, vehicle, action);
    }

    expect(getQueuedPayloads(phone)).toEqual([
      {action: 'unlock', result: 'ok'},
      {action: 'open_battery', result: 'ok'},
      {action: 'lock', result: 'ok'},
    ]);
  });

  it('logs nothing when the radio is off', async () => {
    const {phone, vehicle, bluetooth} = await createLockScenario();
    bluetooth.radioStatus.set('off');

    await sendLockCommand(phone, vehicle, 'unlock');

    expect(getQueuedPayloads(phone)).toEqual([]);
  });

  it('unlocks on a network that passes nothing, before the app detects it', async () => {
    const {phone, vehicle} = await createLockScenario();
    phone.dropPackets();

    expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(CONFIRMED);
    expect(selectIsOnline(phone.getState())).toBe(true);
  });

  it.each([2, -2])(
    'unlocks offline with a clock skew of %i days',
    async dayCount => {
      const {phone, vehicle} = await createLockScenario();
      phone.disconnect();
      phone.device.services.clock.setSkew(dayCount * DAY_MS);

      expect(await sendLockCommand(phone, vehicle, 'unlock')).toEqual(
        CONFIRMED,
      );
    },
  );

  it('runs one command at a time', async () => {
    const {phone, vehicle, lock} = await createLockScenario();

    const outcomes = await Promise.all([
      sendLockCommand(phone, vehicle, 'unlock'),
      sendLockCommand(phone, vehicle, 'ring'),
    ]);

    expect(outcomes).toEqual([CONFIRMED, {status: 'failed', reason: 'busy'}]);
    expect(lock.executedActions).toEqual(['unlock']);
  });

  it('cancels a scan when the app enters the background', async () => {
    const {phone, vehicle, bluetooth} = await createLockScenario();
    const createLink = jest.spyOn(bluetooth, 'createLink');
    bluetooth.areVehiclesInRange.set(false);
    const outcome = sendLockCommand(phone, vehicle, 'lock');
    await waitUntil(() => createLink.mock.lastCall);

    phone.device.isForeground.set(false);

    expect(await outcome).toEqual({status: 'cancelled'});
  });

  it('field case 8: syncs only the event of a failed lock, never the command', async () => {
    const {phone, vehicle, bluetooth, lock} = await createLockScenario();
    phone.disconnect();
    bluetooth.droppedOperation.set('connect');
    await sendLockCommand(phone, vehicle, 'lock');
    bluetooth.droppedOperation.set(null);
    await writeServerDocument(`vehicles/${vehicle.id}`, {
      rentalStatus: 'rented',
    });

    phone.reconnect();
    await phone.waitUntilSent();
    await phone.waitForState(
      state => selectVehicle(state, vehicle.id).rentalStatus === 'rented',
    );

    expect(lock.executedActions).toEqual([]);
    expect(await readVehicleDocuments('lockEvents', vehicle.id)).toMatchObject([
      {action: 'lock', result: 'failed'},
    ]);
  });
});
