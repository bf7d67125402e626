import {where as whereLive} from 'firebase/firestore';
import {where} from 'firebase/firestore/lite';
import {parseDamageReport} from '../../domain/documents/damageReportDocument';
import type {DamageApi} from './backend.types';
import type {FirebaseClient} from './firebaseClient';
import {
  buildVehicleConstraints,
  fetchDocument,
  fetchFirstPage,
} from './queries';
import {watchQuery} from './watchQuery';

const REPORT_READER = {
  collectionName: 'damageReports',
  parseDocument: parseDamageReport,
};

export function createDamageApi(client: FirebaseClient): DamageApi {
  return {
    watchUnresolvedReports: (branchId, observer) =>
      watchQuery(
        client,
        REPORT_READER,
        [
          whereLive('branchId', '==', branchId),
          whereLive('isResolved', '==', false),
        ],
        observer,
      ),
    fetchReport: reportId => fetchDocument(client, REPORT_READER, reportId),
    fetchResolvedReports: scope =>
      fetchFirstPage(client, REPORT_READER, [
        where('isResolved', '==', true),
        ...buildVehicleConstraints(scope, 'createdAt'),
      ]),
  };
}
