import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
} from '../../dev/emulators/emulatorPorts';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const DATABASE = `projects/${EMULATOR_PROJECT_ID}/databases/(default)`;

interface Exchange {
  /** The position of the request among all that the phone sent. */
  requestIndex: number;
  requestUrl: string;
  requestBody: Buffer;
  replyBody: Buffer;
}

interface Session {
  handshakeIndex: number;
  targetIds: Set<number>;
  messageCount: number;
  requestId: number;
}

/**
 * Removes the listen targets of the WebChannel sessions that a phone abandons.
 * The emulator keeps them for good and runs their queries on every commit, so
 * after a few hundred its commits fail with lock timeouts.
 */
export function createSessionTracker(firestorePort: number) {
  const channelUrl = `http://${EMULATOR_HOST}:${firestorePort}${CHANNEL_PATH}`;
  const sessionsById = new Map<string, Session>();

  function removeTargets([sessionId, {targetIds, messageCount, requestId}]: [
    string,
    Session,
  ]) {
    const body = new URLSearchParams({
      count: targetIds.size,
      ofs: messageCount,
    });
    [...targetIds].forEach((removeTarget, index) =>
      body.set(
        `req${index}___data__`,
        JSON.stringify({database: DATABASE, removeTarget}),
      ),
    );
    const query = new URLSearchParams({
      VER: 8,
      SID: sessionId,
      RID: requestId + 1,
      AID: 0,
    });
    return fetch(`${channelUrl}?${query}`, {method: 'POST', body});
  }

  /** The SDK fails an internal assertion if a target of its current session is removed. */
  function releaseSessionsBefore(requestIndex: number) {
    const sessions = [...sessionsById].filter(
      ([, session]) =>
        session.handshakeIndex < requestIndex && session.targetIds.size > 0,
    );
    sessions.forEach(([sessionId]) => sessionsById.delete(sessionId));
    return Promise.allSettled(sessions.map(removeTargets));
  }

  function recordMessages(
    session: Session,
    requestId: string,
    requestBody: string,
  ) {
    const fields = new URLSearchParams(requestBody);
    const count = Number(fields.get('count'));
    for (let index = 0; index < count; index++) {
      const {addTarget, removeTarget} = JSON.parse(
        fields.get(`req${index}___data__`),
      );
      if (addTarget) {
        session.targetIds.add(addTarget.targetId);
      }
      session.targetIds.delete(removeTarget);
    }
    session.messageCount = Math.max(
      session.messageCount,
      Number(fields.get('ofs')) + count,
    );
    session.requestId = Number(requestId);
  }

  return {
    releaseSessions: () => releaseSessionsBefore(Infinity),

    /** Records a forwarded request. The reply to a handshake names the new session. */
    recordExchange({
      requestIndex,
      requestUrl,
      requestBody,
      replyBody,
    }: Exchange) {
      const {pathname, searchParams} = new URL(requestUrl, channelUrl);
      if (pathname !== CHANNEL_PATH || requestBody.length === 0) {
        return;
      }
      let sessionId = searchParams.get('SID');
      if (!sessionId) {
        [, sessionId] = String(replyBody).match(/"c","([^"]+)"/);
        releaseSessionsBefore(requestIndex);
        sessionsById.set(sessionId, {
          handshakeIndex: requestIndex,
          targetIds: new Set(),
          messageCount: 0,
          requestId: 0,
        });
      }
      const session = sessionsById.get(sessionId);
      if (session) {
        recordMessages(session, searchParams.get('RID'), String(requestBody));
      }
    },
  };
}
