import {getSimulatedKeyRef} from '../../dev/bluetooth/simulatedKeyRef';
import {DEV_BLE_MASTER_SECRET} from '../../dev/devSecrets';
import {encodeGrant} from '../../src/domain/lock/grant';
import {
  deriveSessionKey,
  deriveVehicleSecret,
} from '../../src/domain/lock/keyDerivation';
import {DAY_MS} from '../../src/domain/time';

/** Builds a credential for the simulated lock that advertises `bleId`. */
export function buildLockCredential(bleId, expiresAt = Date.now() + DAY_MS) {
  const keyRef = getSimulatedKeyRef(bleId);
  const vehicleSecret = deriveVehicleSecret(DEV_BLE_MASTER_SECRET, keyRef);
  const grant = encodeGrant('user-1', expiresAt);
  return {grant, sessionKey: deriveSessionKey(vehicleSecret, grant)};
}
