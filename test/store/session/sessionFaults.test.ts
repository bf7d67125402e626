import {
  grantOperatorAccess,
  revokeOperatorAccess,
} from '../../../scripts/admin/operatorAccess';
import {REQUEST_TIMEOUT_MS} from '../../../src/services/firebase/request';
import {selectAlerts} from '../../../src/store/alerts/alerts.slice';
import {
  selectIsOffline,
  selectIsOnline,
} from '../../../src/store/connection/connection.slice';
import {selectActiveDepotId} from '../../../src/store/directory/directory.selectors';
import {selectVehicles} from '../../../src/store/fleet/fleet.selectors';
import {
  selectIsSupervisor,
  selectSessionStatus,
  selectSignOutReason,
} from '../../../src/store/session/session.slice';
import {refreshSession} from '../../../src/store/session/session.thunks';
import {getAdmin, readServerDocument} from '../../support/admin';
import {UNAUTHENTICATED, UNAVAILABLE} from '../../support/networkProxy';
import {enqueueStateChange} from '../../support/phoneActions';
import {expireStoredToken} from '../../support/storedToken';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';
import {waitUntil} from '../../support/waitUntil';

let depot, user, vehicle, phone;

const isAuthRequest = url => /identitytoolkit|securetoken/.test(url);
const disableUser = () => getAdmin().auth.updateUser(user.id, {disabled: true});
const deleteUser = () => getAdmin().auth.deleteUser(user.id);

beforeEach(async () => {
  depot = await createTestDepot();
  vehicle = await depot.addVehicle();
  user = await depot.addUser({role: 'supervisor'});
  phone = await startSignedInPhone(user);
  await phone.flushStorage();
});

describe('a token refresh', () => {
  it('keeps the session when the phone is offline', async () => {
    phone.disconnect();

    await phone.dispatch(refreshSession());

    expect(selectSessionStatus(phone.getState())).toBe('signedIn');
  });

  it.each([
    ['disabled', disableUser, 'disabled'],
    ['deleted', deleteUser, 'expired'],
  ])(
    'signs a %s user out',
    async (_description, changeAccount, expectedReason) => {
      await changeAccount();

      await phone.dispatch(refreshSession());

      expect(selectSignOutReason(phone.getState())).toBe(expectedReason);
    },
  );

  it.each([
    ['TOKEN_EXPIRED', 'signedOut', 400],
    ['UNAVAILABLE', 'signedIn', 503],
  ])(
    'answered with %s leaves the user %s',
    async (status, expectedStatus, statusCode) => {
      phone.network.setFaultRule(
        url => isAuthRequest(url) && {statusCode, status},
      );

      await phone.dispatch(refreshSession());

      expect(selectSessionStatus(phone.getState())).toBe(expectedStatus);
    },
  );

  it('follows a 401 silently, and the write is then applied', async () => {
    const hasRefreshed = () =>
      phone.network.requestUrls.some(url => url.includes('securetoken'));
    phone.network.setFaultRule(
      url => url.includes(':commit') && !hasRefreshed() && UNAUTHENTICATED,
    );

    await enqueueStateChange(phone, vehicle, 'in_transit');
    await phone.waitUntilSent();

    expect(await readServerDocument(`vehicles/${vehicle.id}`)).toMatchObject({
      stateId: 'in_transit',
    });
    expect(selectAlerts(phone.getState())).toEqual([]);
  });

  it('keeps the session when it fails on the network and a callable answers 401', async () => {
    phone.network.setFaultRule(url => isAuthRequest(url) && 'reset');

    await expireStoredToken(phone);
    await phone.waitForState(selectIsOffline);

    expect(selectSessionStatus(phone.getState())).toBe('signedIn');
  });
});

describe('a cold start', () => {
  it('opens on stored data while offline with an expired token', async () => {
    phone.disconnect();

    await expireStoredToken(phone);

    expect(selectVehicles(phone.getState())).toMatchObject([{id: vehicle.id}]);
  });

  it('opens on stored data without waiting for a stalled Auth request', async () => {
    phone.dropPackets();

    await phone.restart();

    expect(selectVehicles(phone.getState())).toMatchObject([{id: vehicle.id}]);
  });

  it('reconnects without waiting 60 s for a stalled Auth request', async () => {
    phone.dropPackets();
    phone.network.requestUrls.length = 0;
    await phone.restart();
    await waitUntil(() => phone.network.requestUrls.some(isAuthRequest));

    phone.reconnect();
    phone.device.services.clock.advanceTime(REQUEST_TIMEOUT_MS);

    expect(await phone.waitForState(selectIsOnline)).toBe(true);
  });

  it.each([UNAVAILABLE, {statusCode: 429, status: 'RESOURCE_EXHAUSTED'}])(
    'recovers the session after Auth answers $statusCode',
    async fault => {
      phone.network.setFaultRule(url => isAuthRequest(url) && fault);
      await phone.restart();
      await phone.waitForState(selectIsOffline);

      phone.reconnect();

      expect(await phone.waitForState(selectIsOnline)).toBe(true);
    },
  );

  it('keeps the credentials across a second restart after a 503', async () => {
    phone.network.setFaultRule(url => isAuthRequest(url) && UNAVAILABLE);
    await phone.restart();
    await phone.waitForState(selectIsOffline);

    phone.reconnect();
    await phone.restart();

    expect(await phone.waitForState(selectIsOnline)).toBe(true);
  });

  it.each([
    ['disabled', disableUser, 'disabled'],
    ['deleted', deleteUser, 'expired'],
  ])(
    'signs a %s user out',
    async (_description, changeAccount, expectedReason) => {
      await changeAccount();

      await expireStoredToken(phone);

      expect(await phone.waitForState(selectSignOutReason)).toBe(
        expectedReason,
      );
    },
  );
});

describe('a change of access while signed in', () => {
  it('signs the user out when the role is revoked', async () => {
    await revokeOperatorAccess(getAdmin(), user.email);

    expect(await phone.waitForState(selectSignOutReason)).toBe('notOperator');
  });

  it('removes the supervisor role', async () => {
    await grantOperatorAccess(getAdmin(), {
      email: user.email,
      displayName: user.displayName,
      role: 'technician',
      branchIds: user.branchIds,
    });

    await phone.waitForState(state => !selectIsSupervisor(state));

    expect(selectAlerts(phone.getState())).toEqual([{kind: 'roleChanged'}]);
  });

  it('leaves a removed branch for a remaining one', async () => {
    const otherDepot = await createTestDepot();

    await grantOperatorAccess(getAdmin(), {
      email: user.email,
      displayName: user.displayName,
      role: user.role,
      branchIds: [otherDepot.branchId],
    });
    await phone.waitForState(
      state => selectActiveDepotId(state) === otherDepot.depotId,
    );

    expect(selectVehicles(phone.getState())).toEqual([]);
  });
});
