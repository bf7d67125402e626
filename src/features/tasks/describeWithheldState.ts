import type {TFunction} from 'i18next';
import type {StateBlocker, WithheldState} from '../../domain/nextState';

function describeBlocker(blocker: StateBlocker, t: TFunction): string {
  switch (blocker.reason) {
    case 'currentState':
      return t('tasks.blocker.currentState', {
        state: t(`domain.state.${blocker.stateId}`),
      });
    case 'openTask':
      return t('tasks.blocker.openTask', {
        category: t(`domain.taskCategory.${blocker.category}`),
      });
    default:
      return t(`tasks.blocker.${blocker.reason}`);
  }
}

/** Returns a sentence such as "Not set to Available: it has severe damage." */
export function describeWithheldState(
  {stateId, blocker}: WithheldState,
  t: TFunction,
): string {
  return t('tasks.toast.stateWithheld', {
    state: t(`domain.state.${stateId}`),
    reason: describeBlocker(blocker, t),
  });
}
