import {getFirestore} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {
  parseDamageReport,
  serializeDamageReport,
} from '../../../src/domain/documents/damageReportDocument';
import {parseTask} from '../../../src/domain/documents/taskDocument';
import {isTaskOpen} from '../../../src/domain/task';
import {getReference, parseSnapshot} from '../common/documents';
import {getRepairChanges} from './repairChanges';

/** Updates the linked damage report when its repair task is closed. */
export const syncRepairStatus = onDocumentUpdated(
  {document: 'tasks/{taskId}', retry: true},
  async ({data}) => {
    const task = data && parseSnapshot(data.after, parseTask);
    if (!task?.damageReportId || isTaskOpen(task)) {
      return;
    }
    const reportReference = getReference('damageReports', task.damageReportId);
    await getFirestore().runTransaction(async transaction => {
      const report = parseSnapshot(
        await transaction.get(reportReference),
        parseDamageReport,
      );
      const changes = report && getRepairChanges(report, task);
      if (changes) {
        transaction.update(reportReference, serializeDamageReport(changes));
      }
    });
  },
);
