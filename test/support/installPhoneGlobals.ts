import {Agent} from 'node:http';
import {setLogLevel} from 'firebase/firestore';
import {setLogLevel as setLiteLogLevel} from 'firebase/firestore/lite';
import XMLHttpRequest from 'xhr2';
import {EMULATOR_HOST} from '../../dev/emulators/emulatorPorts';

/** Lets the phone's Firestore build, which uses WebChannel, run in Node. */
export function installPhoneGlobals() {
  XMLHttpRequest.nodejsSet({httpAgent: new Agent({keepAlive: false})});
  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    // xhr2 yields no partial response, so WebChannel must long-poll (CI=1). The
    // emulator loses messages when the SDK detects that and switches mid-stream.
    open(method, url, ...options) {
      super.open(method, url.replace('&CI=0&', '&CI=1&'), ...options);
    }

    // xhr2 logs a warning for the empty body that WebChannel passes with GET.
    send(body) {
      super.send(body || null);
    }
  };

  // The SDKs log each connection error that a test causes on purpose.
  setLogLevel('silent');
  setLiteLogLevel('silent');

  // After a transport error, WebChannel tests connectivity against a Google URL.
  const fetchAnyHost = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const {hostname} = new URL(input.url ?? input);
    if (hostname !== EMULATOR_HOST) {
      throw new TypeError(
        `fetch is restricted to ${EMULATOR_HOST}, received ${hostname}`,
      );
    }
    return fetchAnyHost(input, init);
  };
}
