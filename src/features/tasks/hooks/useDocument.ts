import {useCallback} from 'react';
import type {ApiResult} from '../../../services/firebase/api.types';
import type {Backend} from '../../../services/firebase/backend.types';
import {useAppSelector} from '../../../store/hooks';
import type {RootState} from '../../../store/store.types';
import {
  useRequest,
  type BackendRequest,
  type RequestState,
} from '../../../store/useRequest';
import {useRetainedValue} from './useRetainedValue';

export type DocumentStatus = 'loading' | 'offline' | 'failed' | 'notFound';

export interface DocumentSource<Value> {
  selectMirrored(state: RootState, id: string): Value | undefined;
  fetchDocument(backend: Backend, id: string): Promise<ApiResult<Value>>;
  isImmutable(value: Value): boolean;
}

function getStatus(request: RequestState<unknown>): DocumentStatus {
  if (request.status === 'failed') {
    const isMissing = ['notFound', 'denied'].includes(request.reason);
    return isMissing ? 'notFound' : 'failed';
  }
  return request.status === 'offline' ? 'offline' : 'loading';
}

/**
 * Reads a document from the mirror, or else from the server. The version that
 * left the mirror is returned during that request, and after a failed one if it
 * is immutable. `status` explains an undefined `value`.
 */
export function useDocument<Value extends {id: string}>(
  source: DocumentSource<Value>,
  id: string,
) {
  const mirroredValue = useAppSelector(state =>
    source.selectMirrored(state, id),
  );
  const retainedValue = useRetainedValue(mirroredValue);
  const isMirrored = mirroredValue !== undefined;
  const request = useRequest(
    useCallback<BackendRequest<Value | undefined>>(
      async backend =>
        isMirrored
          ? {status: 'ok', value: undefined}
          : source.fetchDocument(backend, id),
      [id, isMirrored, source],
    ),
  );

  function getUnmirroredValue(): Value | undefined {
    if (request.status === 'ok') {
      return request.value;
    }
    const isUsable =
      retainedValue?.id === id &&
      (request.status === 'loading' || source.isImmutable(retainedValue));
    return isUsable ? retainedValue : undefined;
  }

  return {
    value: mirroredValue ?? getUnmirroredValue(),
    status: getStatus(request),
    retry: request.retry,
  };
}
