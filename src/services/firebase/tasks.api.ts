import {where as whereLive} from 'firebase/firestore';
import {where} from 'firebase/firestore/lite';
import {parseTask} from '../../domain/documents/taskDocument';
import {OPEN_TASK_STATUSES} from '../../domain/task';
import type {TasksApi} from './backend.types';
import type {FirebaseClient} from './firebaseClient';
import {
  buildVehicleConstraints,
  fetchDocument,
  fetchFirstPage,
} from './queries';
import {watchQuery} from './watchQuery';

const TASK_READER = {collectionName: 'tasks', parseDocument: parseTask};

const CLOSED_TASK_FILTER = where('status', 'in', ['completed', 'cancelled']);

export function createTasksApi(client: FirebaseClient): TasksApi {
  return {
    watchOpenTasks: ({branchId, depotId}, observer) =>
      watchQuery(
        client,
        TASK_READER,
        [
          whereLive('branchId', '==', branchId),
          whereLive('depotId', '==', depotId),
          whereLive('status', 'in', OPEN_TASK_STATUSES),
        ],
        observer,
      ),
    fetchTask: taskId => fetchDocument(client, TASK_READER, taskId),
    fetchClosedTasks: scope =>
      fetchFirstPage(client, TASK_READER, [
        CLOSED_TASK_FILTER,
        ...buildVehicleConstraints(scope, 'updatedAt'),
      ]),
  };
}
