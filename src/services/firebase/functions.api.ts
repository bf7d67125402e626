import {httpsCallable} from 'firebase/functions';
import type {Callables} from '../../domain/callables';
import {SECOND_MS} from '../../domain/time';
import type {CallFunction} from './backend.types';
import type {FirebaseClient} from './firebaseClient';
import {REQUEST_TIMEOUT_MS, runRequest} from './request';

const TIMEOUT_MS_BY_NAME: Partial<Record<keyof Callables, number>> = {
  issueBleKeys: 60 * SECOND_MS,
  uploadPhoto: 120 * SECOND_MS,
};

export function createFunctionCaller(client: FirebaseClient): CallFunction {
  return function callFunction<Name extends keyof Callables>(
    name: Name,
    request: Callables[Name]['request'],
  ) {
    const timeoutMs = TIMEOUT_MS_BY_NAME[name] ?? REQUEST_TIMEOUT_MS;
    return runRequest(
      client,
      async ({functions}) => {
        const callable = httpsCallable<
          typeof request,
          Callables[Name]['response']
        >(functions, name, {timeout: timeoutMs});
        return (await callable(request)).data;
      },
      timeoutMs,
    );
  };
}
