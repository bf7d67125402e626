import {useCallback, useEffect, useState} from 'react';
import type {ApiFailureReason, ApiResult} from '../services/firebase/api.types';
import type {Backend} from '../services/firebase/backend.types';
import {useDependencies} from '../shared/hooks/useDependencies';
import {selectIsOffline, selectIsOnline} from './connection/connection.slice';
import {useAppSelector} from './hooks';

export type BackendRequest<Value> = (
  backend: Backend,
) => Promise<ApiResult<Value>>;

export type RequestState<Value> =
  | {status: 'loading' | 'offline'}
  | {status: 'failed'; reason: ApiFailureReason}
  | {status: 'ok'; value: Value};

/**
 * Reads data that is not mirrored. Memoize `request`: a new function starts a
 * new request. One that has not succeeded runs again on reconnection.
 */
export function useRequest<Value>(
  request: BackendRequest<Value>,
): RequestState<Value> & {retry(): void} {
  const {backend} = useDependencies();
  const isOnline = useAppSelector(selectIsOnline);
  const isOffline = useAppSelector(selectIsOffline);
  const [response, setResponse] = useState<{
    request: BackendRequest<Value>;
    result: ApiResult<Value>;
  } | null>(null);
  const result = response?.request === request ? response.result : null;
  const retry = useCallback(() => setResponse(null), []);

  useEffect(() => {
    if (isOffline && result?.status === 'failed') {
      retry();
    }
    if (!isOnline || result) {
      return;
    }
    let isCurrent = true;
    request(backend).then(
      newResult => isCurrent && setResponse({request, result: newResult}),
    );
    return () => {
      isCurrent = false;
    };
  }, [backend, isOffline, isOnline, request, result, retry]);

  return {...(result ?? {status: isOffline ? 'offline' : 'loading'}), retry};
}
