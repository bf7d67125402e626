import {haveEqualClaims} from '../../domain/organization';
import {selectOnlineSession} from '../connection/connection.selectors';
import {handleListenerFailure} from '../connection/connection.thunks';
import type {StoreListener} from '../store.types';
import {watchState} from '../watchState';
import {refreshSession} from './session.thunks';

/** An ID token keeps its claims for an hour; `users/{id}` changes at once. */
export const startClaimsSync: StoreListener = (store, {backend}) =>
  watchState(store, selectOnlineSession, ({operator}) =>
    backend.directory.watchOperator(operator.id, {
      onData(serverOperator) {
        if (!serverOperator || !haveEqualClaims(operator, serverOperator)) {
          store.dispatch(refreshSession());
        }
      },
      onFailure: reason => store.dispatch(handleListenerFailure(reason)),
    }),
  );
