import {REQUEST_TIMEOUT_MS} from '../../src/services/firebase/request';
import {ONLINE_PROBE_INTERVAL_MS} from '../../src/store/connection/connection.listener';
import {selectIsOffline} from '../../src/store/connection/connection.slice';
import type {TestPhone} from './testPhone';
import {waitUntil} from './waitUntil';

/** Skips to the next probe of a phone whose packets are dropped, and waits until it is offline. */
export async function advanceToProbeTimeout(phone: TestPhone) {
  const {requestUrls} = phone.network;
  const startIndex = requestUrls.length;
  phone.device.services.clock.advanceTime(ONLINE_PROBE_INTERVAL_MS);
  await waitUntil(() =>
    requestUrls.slice(startIndex).some(url => url.includes('getServerTime')),
  );
  phone.device.services.clock.advanceTime(REQUEST_TIMEOUT_MS);
  await phone.waitForState(selectIsOffline);
}
