import {once} from 'node:events';
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
  type EmulatorPorts,
} from '../../dev/emulators/emulatorPorts';
import {createSessionTracker} from './listenerSessions';

export type NetworkFault =
  /** The connection closes before the request reaches the server. */
  | 'reset'
  /** Packets are dropped: no response and no error. */
  | 'drop'
  /** The server handles the request, and the connection closes before its response. */
  | 'lostReply'
  | {statusCode: number; status: string};

export const UNAVAILABLE: NetworkFault = {
  statusCode: 503,
  status: 'UNAVAILABLE',
};
export const UNAUTHENTICATED: NetworkFault = {
  statusCode: 401,
  status: 'UNAUTHENTICATED',
};

/** Returns the fault for the request to `url`, or nothing to forward it. */
export type FaultRule = (url: string) => NetworkFault | false | undefined;

function getTargetPort(ports: EmulatorPorts, url: string): number {
  if (/^\/(identitytoolkit|securetoken)\./.test(url)) {
    return ports.auth;
  }
  return url.startsWith(`/${EMULATOR_PROJECT_ID}/`)
    ? ports.functions
    : ports.firestore;
}

/** One phone's network: a loopback HTTP proxy in front of the three emulators. */
export async function startNetworkProxy(ports: EmulatorPorts) {
  let faultRule: FaultRule | null = null;
  let forwardedRequestCount = 0;
  const requestUrls: string[] = [];
  const listenerSessions = createSessionTracker(ports.firestore);
  const awaitedResponses = new Set<ServerResponse>();

  /** A request that reached the proxy whole completes upstream, even if the phone has gone. */
  async function forwardRequest(
    request: IncomingMessage,
    response: ServerResponse,
    isReplyLost: boolean,
  ) {
    const {url: path, method, headers} = request;
    const requestIndex = forwardedRequestCount++;
    awaitedResponses.add(response);
    const requestBody = await buffer(request);
    const upstream = sendRequest({
      host: EMULATOR_HOST,
      port: getTargetPort(ports, path),
      path,
      method,
      headers,
      agent: false,
    }).end(requestBody);
    if (method === 'GET') {
      response.once('close', () => upstream.destroy());
    }
    const [reply] = await once(upstream, 'response');
    const replyBody = await buffer(reply);
    listenerSessions.recordExchange({
      requestIndex,
      requestUrl: path,
      requestBody,
      replyBody,
    });

    if (isReplyLost) {
      response.destroy();
    } else if (awaitedResponses.has(response)) {
      response
        .writeHead(reply.statusCode, {...reply.headers, connection: 'close'})
        .end(replyBody);
    }
  }

  const server = createServer((request, response) => {
    requestUrls.push(request.url);

    // A reused socket would carry one request's fault over to the next.
    response.setHeader('Connection', 'close');
    const fault = faultRule?.(request.url);
    if (request.url.includes('TYPE=terminate')) {
      // The targets of a terminated session could no longer be removed.
      response.end();
    } else if (fault === 'reset') {
      response.destroy();
    } else if (typeof fault === 'object') {
      response.writeHead(fault.statusCode, {
        'Content-Type': 'application/json',
      });
      response.end(
        JSON.stringify({
          error: {
            code: fault.statusCode,
            status: fault.status,
            message: fault.status,
          },
        }),
      );
    } else if (fault !== 'drop') {
      forwardRequest(request, response, fault === 'lostReply')
        .catch(() => response.destroy())
        .finally(() => awaitedResponses.delete(response));
    }
  });

  await once(server.listen(0, EMULATOR_HOST), 'listening');

  return {
    port: server.address().port,
    requestUrls,
    /** Applies `rule` to new requests; null forwards all of them. */
    setFaultRule(rule: FaultRule | null) {
      faultRule = rule;
    },
    resetConnections: () => server.closeAllConnections(),
    /** Stops the responses in progress, such as listener streams, without closing them. */
    stallConnections: () => awaitedResponses.clear(),
    close() {
      server.close();
      server.closeAllConnections();
      return listenerSessions.releaseSessions();
    },
  };
}
