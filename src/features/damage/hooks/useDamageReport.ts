import type {DamageReport} from '../../../domain/damageReport';
import {selectReportsById} from '../../../store/damage/damage.selectors';
import {useDocument, type DocumentSource} from '../../tasks/hooks/useDocument';

const REPORT_SOURCE: DocumentSource<DamageReport> = {
  selectMirrored: (state, reportId) => selectReportsById(state)[reportId],
  fetchDocument: ({damage}, reportId) => damage.fetchReport(reportId),
  isImmutable: report => report.isResolved,
};

/** A report that is resolved or in another branch is fetched. */
export function useDamageReport(reportId: string) {
  const {value: report, status, retry} = useDocument(REPORT_SOURCE, reportId);
  return {report, status, retry};
}
