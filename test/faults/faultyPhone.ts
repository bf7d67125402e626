import type {SimpleFaker} from '@faker-js/faker';
import {createFakeDevice} from '../../dev/fakes/createFakeDevice';
import {canApplyTaskAction} from '../../src/domain/taskTransitions';
import {HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {alertsPresented} from '../../src/store/alerts/alerts.slice';
import {
  discardOutboxItem,
  reapplyOutboxItem,
} from '../../src/store/outbox/outbox.thunks';
import {UNAUTHENTICATED, UNAVAILABLE} from '../support/networkProxy';
import {expireStoredToken} from '../support/storedToken';
import type {TestUser} from '../support/testDepot';
import {launchStore, startSignedInPhone} from '../support/testPhone';
import {waitUntil} from '../support/waitUntil';
import {incrementCount, type Journal} from './journal';

/** Timeouts, probes and backoff run this much faster while faults are injected. */
const TIMER_SPEED_FACTOR = 8;
const REQUEST_FAULT_PROBABILITY = 0.15;
const DRAIN_TIMEOUT_MS = 3 * MINUTE_MS;
const REQUEST_FAULTS = {
  resets: 'reset',
  drops: 'drop',
  'lost replies': 'lostReply',
  '503s': UNAVAILABLE,
  '401s': UNAUTHENTICATED,
};

export type FaultyPhone = Awaited<ReturnType<typeof startFaultyPhone>>;

export async function startFaultyPhone(
  user: TestUser,
  journal: Journal,
  networkRandom: SimpleFaker,
) {
  const device = createFakeDevice();
  const {clock} = device.services;
  const {startTimer} = clock;
  let timerSpeedFactor = 1;
  clock.startTimer = (delayMs, callback) =>
    startTimer(delayMs / timerSpeedFactor, callback);

  const phone = await startSignedInPhone(user, {
    device,
    launchApp(services) {
      const app = launchStore(services, device);
      app.store.subscribe(() =>
        app.store
          .getState()
          .outbox.forEach(({command}) =>
            journal.commandsById.set(command.id, command),
          ),
      );
      return app;
    },
  });
  timerSpeedFactor = TIMER_SPEED_FACTOR;

  function pickRequestFault() {
    if (networkRandom.datatype.boolean(REQUEST_FAULT_PROBABILITY)) {
      const [name, fault] = networkRandom.helpers.objectEntry(REQUEST_FAULTS);
      incrementCount(journal.faultCounts, name);
      return fault;
    }
  }

  function connectUnreliably() {
    phone.reconnect();
    phone.network.setFaultRule(pickRequestFault);
  }
  connectUnreliably();

  /** Stands in for the user, who reads the toasts and then reapplies or discards. */
  async function handleAlerts() {
    const {alerts, outbox} = phone.getState();
    if (alerts.length > 0) {
      phone.dispatch(alertsPresented(alerts.length));
    }
    for (const {command, cause} of alerts.filter(
      alert => alert.command && alert.cause !== 'failed',
    )) {
      journal.shownCauseByCommandId.set(command.id, cause);
    }
    for (const {command, delivery} of outbox) {
      if (
        delivery.status === 'conflict' &&
        canApplyTaskAction(
          delivery.serverTask,
          command.payload.action.type,
          user,
        )
      ) {
        journal.shownCauseByCommandId.delete(command.id);
        phone.dispatch(reapplyOutboxItem(command.id));
      } else if (
        delivery.status === 'conflict' ||
        delivery.status === 'refused'
      ) {
        journal.shownCauseByCommandId.set(
          command.id,
          delivery.reason ?? 'conflict',
        );
        await phone.dispatch(discardOutboxItem(command.id));
      }
    }
  }

  return {
    ...phone,
    user,
    handleAlerts,

    async injectFault(random: SimpleFaker) {
      const [name, applyFault] = random.helpers.weightedArrayElement([
        {weight: 8, value: ['reconnections', connectUnreliably]},
        {weight: 2, value: ['disconnections', phone.disconnect]},
        {weight: 1, value: ['stalled networks', phone.dropPackets]},
        {weight: 2, value: ['restarts', phone.restart]},
        {
          weight: 2,
          value: [
            'clock changes',
            () =>
              clock.setSkew(random.number.int({min: -HOUR_MS, max: HOUR_MS})),
          ],
        },
        {weight: 1, value: ['expired tokens', () => expireStoredToken(phone)]},
      ]);
      incrementCount(journal.faultCounts, name);
      await applyFault();
    },

    /** Ends the faults and waits, without any retry tap, for an empty outbox. */
    async drainOutbox() {
      timerSpeedFactor = 1;
      phone.reconnect();
      phone.network.resetConnections();
      await waitUntil(async () => {
        await handleAlerts();
        return (
          phone.getState().outbox.length === 0 &&
          phone.getState().alerts.length === 0
        );
      }, DRAIN_TIMEOUT_MS).catch(() => {
        const {connection, outbox} = phone.getState();
        const remainingItems = outbox.map(
          ({command, delivery}) => `${command.kind} ${delivery.status}`,
        );
        throw new Error(
          `The outbox did not drain while ${connection.status}: ${remainingItems.join(', ')}`,
        );
      });
    },
  };
}
