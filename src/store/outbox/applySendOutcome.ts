import type {SendOutcome} from '../../domain/command';
import {
  hasUserContent,
  MAX_ATTEMPT_COUNT,
  type Delivery,
} from '../../domain/outbox';
import {alertRaised, type CommandAlertCause} from '../alerts/alerts.slice';
import {deleteOutboxItems} from '../persistence/persistence.thunks';
import type {AppThunk} from '../store.types';
import {selectOutboxItem} from './outbox.selectors';
import {itemsUpdated} from './outbox.slice';

export function applySendOutcome(
  commandId: string,
  outcome: SendOutcome,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock}) => {
    const item = selectOutboxItem(getState(), commandId);
    if (item?.delivery.status !== 'pending') {
      return;
    }
    const setDelivery = (delivery: Delivery) =>
      dispatch(itemsUpdated({commandIds: [commandId], changes: {delivery}}));
    const raiseAlert = (cause: CommandAlertCause) =>
      dispatch(
        alertRaised({kind: 'commandNotApplied', command: item.command, cause}),
      );

    switch (outcome.status) {
      case 'applied':
        setDelivery({
          status: 'acknowledged',
          acknowledgedAt: clock.getTimeMs(),
        });
        break;
      case 'superseded':
        raiseAlert('superseded');
        await dispatch(deleteOutboxItems([item]));
        break;
      case 'conflict':
        raiseAlert('conflict');
        setDelivery(outcome);
        break;
      case 'refused':
        raiseAlert(outcome.reason);
        if (hasUserContent(item.command)) {
          setDelivery(outcome);
        } else {
          await dispatch(deleteOutboxItems([item]));
        }
        break;
      case 'retryable': {
        const attemptCount = item.delivery.attemptCount + 1;
        if (attemptCount < MAX_ATTEMPT_COUNT) {
          setDelivery({
            status: 'backoff',
            attemptCount,
            lastError: outcome.reason,
          });
        } else {
          raiseAlert('failed');
          setDelivery({status: 'failed', lastError: outcome.reason});
        }
      }
    }
  };
}
