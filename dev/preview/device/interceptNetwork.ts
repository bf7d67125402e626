import type {Unsubscribe} from '../../../src/services/service.types';
import type {ObservableValue} from '../../fakes/observableValue';
import type {NetworkMode} from './deviceSettings';

/** Requesting a revoked object URL is a network error that opens no socket. */
const UNREACHABLE_URL = URL.createObjectURL(new Blob());
URL.revokeObjectURL(UNREACHABLE_URL);

/** The preview's own origin serves what a phone has on board. */
function isRemoteUrl(url: string | URL): boolean {
  const {origin, protocol} = new URL(url, location.href);
  return protocol.startsWith('http') && origin !== location.origin;
}

function interceptFetch(network: ObservableValue<NetworkMode>): void {
  const browserFetch = window.fetch.bind(window);

  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    if (!isRemoteUrl(input instanceof Request ? input.url : input)) {
      return browserFetch(input, init);
    }
    const connection = new AbortController();
    let unsubscribe: Unsubscribe;

    return new Promise<Response>((resolve, reject) => {
      function dropConnection(mode: NetworkMode) {
        if (mode !== 'online') {
          connection.abort();
        }
        if (connection.signal.aborted && mode !== 'stalled') {
          reject(new TypeError('Network request failed'));
        }
      }
      unsubscribe = network.subscribe(dropConnection);
      dropConnection(network.get());
      init?.signal?.addEventListener('abort', () => {
        connection.abort();
        reject(init.signal?.reason);
      });
      browserFetch(input, {...init, signal: connection.signal}).then(
        resolve,
        error => connection.signal.aborted || reject(error),
      );
    }).finally(() => unsubscribe());
  };
}

function interceptXhr(network: ObservableValue<NetworkMode>): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    private isRemote = false;
    private isDropped = false;
    private unsubscribe: Unsubscribe | null = null;

    open(method: string, url: string | URL) {
      this.isRemote = isRemoteUrl(url);
      super.open(method, url);
    }

    send(body?: XMLHttpRequestBodyInit | null) {
      if (this.isRemote) {
        this.unsubscribe = network.subscribe(mode => this.dropConnection(mode));
        this.addEventListener('loadend', this.unsubscribe);
        this.dropConnection(network.get());
      }
      if (!this.isDropped) {
        super.send(body);
      }
    }

    abort() {
      this.unsubscribe?.();
      super.abort();
    }

    private dropConnection(mode: NetworkMode) {
      if (mode !== 'online') {
        this.isDropped = true;
        // Reopening terminates the transfer without an error event.
        super.open('GET', UNREACHABLE_URL);
      }
      if (this.isDropped && mode !== 'stalled') {
        this.unsubscribe?.();
        super.send();
      }
    }
  };
}

/** react-native-web loads each picture through `new Image()`. */
function interceptImages(network: ObservableValue<NetworkMode>): void {
  window.Image = class extends Image {
    constructor() {
      super();
      Object.defineProperty(this, 'src', {
        get: () => this.getAttribute('src'),
        set: (url: string) => {
          const isReachable = network.get() === 'online' || !isRemoteUrl(url);
          this.setAttribute('src', isReachable ? url : UNREACHABLE_URL);
        },
      });
    }
  };
}

/**
 * Applies `network` to this window's new and in-flight requests. They fail
 * when it is `offline`. When it is `stalled` they stay pending, and fail once
 * the mode changes.
 */
export function interceptNetwork(network: ObservableValue<NetworkMode>): void {
  interceptFetch(network);
  interceptXhr(network);
  interceptImages(network);
}
