import {useCallback} from 'react';
import type {DamageReport} from '../../../domain/damageReport';
import {selectReportsById} from '../../../store/damage/damage.selectors';
import {useAppSelector} from '../../../store/hooks';
import {useRequest, type BackendRequest} from '../../../store/useRequest';

export type ReportLoadStatus = 'loading' | 'offline' | 'failed' | 'notFound';

/** Reads the mirror, or the server once the report is resolved. `status` explains a missing `report`. */
export function useDamageReport(reportId: string) {
  const mirroredReport = useAppSelector(
    state => selectReportsById(state)[reportId],
  );
  const isMirrored = mirroredReport !== undefined;
  const request = useRequest(
    useCallback<BackendRequest<DamageReport | undefined>>(
      async ({damage}) =>
        isMirrored
          ? {status: 'ok', value: undefined}
          : damage.fetchReport(reportId),
      [isMirrored, reportId],
    ),
  );

  function getStatus(): ReportLoadStatus {
    if (request.status === 'failed') {
      const isMissing = ['notFound', 'denied'].includes(request.reason);
      return isMissing ? 'notFound' : 'failed';
    }
    return request.status === 'offline' ? 'offline' : 'loading';
  }

  return {
    report:
      mirroredReport ?? (request.status === 'ok' ? request.value : undefined),
    status: getStatus(),
    retry: request.retry,
  };
}
