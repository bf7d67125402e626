import {
  EMULATOR_HOST,
  EMULATOR_PROJECT_ID,
} from '../../dev/emulators/emulatorPorts';

const CHANNEL_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const DATABASE = `projects/${EMULATOR_PROJECT_ID}/databases/(default)`;

interface Session {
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

  function releaseSessions() {
    const sessions = [...sessionsById].filter(
      ([, session]) => session.targetIds.size > 0,
    );
    sessionsById.clear();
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
    releaseSessions,

    /** Records a forwarded request. The reply to a handshake names the new session. */
    recordExchange(requestUrl: string, requestBody: Buffer, replyBody: Buffer) {
      const {pathname, searchParams} = new URL(requestUrl, channelUrl);
      if (pathname !== CHANNEL_PATH || requestBody.length === 0) {
        return;
      }
      let sessionId = searchParams.get('SID');
      if (!sessionId) {
        [, sessionId] = String(replyBody).match(/"c","([^"]+)"/);
        releaseSessions();
        sessionsById.set(sessionId, {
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
