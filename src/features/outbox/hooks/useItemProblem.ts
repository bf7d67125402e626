import {useTranslation} from 'react-i18next';
import {MAX_ATTEMPT_COUNT, type OutboxItem} from '../../../domain/outbox';
import type {Task} from '../../../domain/task';
import {canApplyTaskAction} from '../../../domain/taskTransitions';
import {useFormat} from '../../../shared/hooks/useFormat';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {useAppSelector} from '../../../store/hooks';
import {selectOperator} from '../../../store/session/session.slice';

interface ItemProblem {
  status: 'conflict' | 'failed' | 'refused';
  cause: string;
  detail: string;
  canReapply?: boolean;
}

function getConflictDetailKey(
  {status, assigneeId}: Task,
  userId: string | undefined,
) {
  if (status === 'completed' || status === 'cancelled') {
    return status;
  }
  if (assigneeId === null) {
    return 'unassigned';
  }
  return assigneeId === userId ? 'assignedToYou' : 'assignedToOther';
}

/** Explains why `item` requires the user's action. */
export function useItemProblem(
  {command, delivery}: OutboxItem,
  nowMs: number,
): ItemProblem {
  const {t} = useTranslation();
  const {formatShortDateTime} = useFormat();
  const getOperatorName = useOperatorName();
  const operator = useAppSelector(selectOperator);

  if (delivery.status === 'conflict') {
    const {serverTask} = delivery;
    return {
      status: 'conflict',
      cause: t('outbox.cause.conflict'),
      detail: t(
        `outbox.detail.${getConflictDetailKey(serverTask, operator?.id)}`,
        {
          name: getOperatorName(serverTask.assigneeId),
          time: formatShortDateTime(serverTask.updatedAt, nowMs),
        },
      ),
      canReapply:
        operator !== null &&
        command.kind === 'taskUpdate' &&
        canApplyTaskAction(serverTask, command.payload.action.type, operator),
    };
  }
  if (delivery.status === 'refused') {
    return {
      status: 'refused',
      cause: t(`outbox.cause.${delivery.reason}`),
      detail: t('outbox.detail.refused'),
    };
  }
  return {
    status: 'failed',
    cause: t('outbox.cause.failed'),
    detail: t('outbox.detail.failed', {maxAttemptCount: MAX_ATTEMPT_COUNT}),
  };
}
