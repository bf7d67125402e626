import {useFormat} from '../../../shared/hooks/useFormat';
import {useAppSelector} from '../../../store/hooks';
import {selectKeySummary} from '../../../store/lock/lock.slice';
import {useServerTime} from '../../../store/useServerTime';

interface KeyStatus {
  status: 'loading' | 'missing' | 'valid' | 'expired';
  /** The formatted expiry, or an empty string when no keys are stored. */
  expiry: string;
  isRefreshRequired: boolean;
}

export function useKeyStatus(): KeyStatus {
  const {formatDateTime} = useFormat();
  const nowMs = useServerTime();
  const summary = useAppSelector(selectKeySummary);
  if (summary.status !== 'stored') {
    const {status} = summary;
    return {status, expiry: '', isRefreshRequired: status === 'missing'};
  }
  const isExpired = summary.expiresAt <= nowMs;
  return {
    status: isExpired ? 'expired' : 'valid',
    expiry: formatDateTime(summary.expiresAt, nowMs),
    isRefreshRequired: isExpired,
  };
}
