import {serverTimestamp} from 'firebase/firestore/lite';
import {
  getFailureOutcome,
  type Command,
  type SendOutcome,
} from '../../domain/command';
import {buildReportFromCommand} from '../../domain/damageTransitions';
import {serializeDamageReport} from '../../domain/documents/damageReportDocument';
import {serializeEvent} from '../../domain/documents/eventDocuments';
import type {DocumentFields} from '../../domain/documents/fields';
import {serializeTask} from '../../domain/documents/taskDocument';
import {
  buildTaskFromCommand,
  isSupervisorAction,
  type Actor,
} from '../../domain/taskTransitions';
import type {ApiResult} from './api.types';
import type {Backend, CallFunction} from './backend.types';
import {
  createDocumentOnce,
  writeStateChange,
  writeTaskUpdate,
} from './commandWrites';
import type {FirebaseClient} from './firebaseClient';
import {runRequest} from './request';

export function createCommandSender(
  client: FirebaseClient,
  callFunction: CallFunction,
): Backend['sendCommand'] {
  function requestWrite(
    command: Command,
    actor: Actor,
  ): Promise<ApiResult<SendOutcome>> {
    const createDocument = (collectionName: string, fields: DocumentFields) =>
      runRequest(client, ({liteDb}) =>
        createDocumentOnce(liteDb, collectionName, command.id, fields),
      );

    switch (command.kind) {
      case 'stateChange':
        return runRequest(client, ({liteDb}) =>
          writeStateChange(liteDb, command),
        );
      case 'taskCreate':
        return createDocument('tasks', {
          ...serializeTask(buildTaskFromCommand(command)),
          updatedAt: serverTimestamp(),
        });
      case 'taskUpdate':
        return isSupervisorAction(command.payload.action.type)
          ? callFunction('superviseTask', command)
          : runRequest(client, ({liteDb}) =>
              writeTaskUpdate(liteDb, command, actor),
            );
      case 'damageReport':
        return createDocument(
          'damageReports',
          serializeDamageReport(buildReportFromCommand(command)),
        );
      case 'damageReview':
        return callFunction('reviewDamageReport', command);
      case 'lockEvent':
        return createDocument('lockEvents', {
          ...serializeEvent(command),
          channel: 'bluetooth',
        });
    }
  }

  return async function sendCommand(command, actor) {
    const result = await requestWrite(command, actor);
    return result.status === 'ok'
      ? result.value
      : getFailureOutcome(result.reason);
  };
}
