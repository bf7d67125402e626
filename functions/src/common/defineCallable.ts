import {
  HttpsError,
  onCall,
  type CallableOptions,
} from 'firebase-functions/https';
import type {Schema} from 'joi';
import type {Callables} from '../../../src/domain/callables';
import {authenticateOperator, type Caller} from './access';

type CallableHandler<Name extends keyof Callables> = (
  request: Callables[Name]['request'],
  caller: Caller,
) => Promise<Callables[Name]['response']>;

/**
 * Defines a callable that runs `handleRequest` only for an operator whose
 * request matches `schema`. Every key of `schema` is required.
 */
export function defineCallable<Name extends keyof Callables>(
  schema: Schema<Callables[Name]['request']>,
  handleRequest: CallableHandler<Name>,
  options: CallableOptions = {},
) {
  return onCall(options, ({auth, data}) => {
    const caller = authenticateOperator(auth);
    const {error, value} = schema.validate(data, {
      convert: false,
      presence: 'required',
    });
    if (error) {
      throw new HttpsError('invalid-argument', error.message);
    }
    return handleRequest(value, caller);
  });
}
