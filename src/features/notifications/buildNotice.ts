import type {TFunction} from 'i18next';
import type {DamageReport} from '../../domain/damageReport';
import type {NoticeGroup} from '../../domain/notices';
import type {Task} from '../../domain/task';
import type {Notice} from '../../services/push/push.types';
import {selectVehicle} from '../../store/fleet/fleet.selectors';
import type {RootState} from '../../store/store.types';

type NoticeSubject = Pick<Notice, 'body' | 'target'>;

export function describeTask(
  {id, branchId, depotId, category, vehicleId}: Task,
  state: RootState,
  t: TFunction,
): NoticeSubject {
  const vehicleCode = selectVehicle(state, vehicleId)?.code;
  return {
    body: [t(`domain.taskCategory.${category}`), vehicleCode]
      .filter(Boolean)
      .join(' · '),
    target: {kind: 'task', id, branchId, depotId},
  };
}

function describeReport(
  {id, branchId, depotId, area, vehicleCode}: DamageReport,
  t: TFunction,
): NoticeSubject {
  return {
    body: `${vehicleCode} · ${t(`domain.bodyArea.${area}`)}`,
    target: {kind: 'damageReport', id, branchId, depotId},
  };
}

export function buildNotice(
  {firstEvent: event, eventCount}: NoticeGroup,
  state: RootState,
  t: TFunction,
): Notice {
  const {body, target} =
    event.kind === 'taskAssigned'
      ? describeTask(event.task, state, t)
      : describeReport(event.report, t);
  const reason = event.kind === 'reportRejected' && event.report.rejectReason;

  return {
    id: `${event.kind}/${target.id}`,
    title: t(`notifications.${event.kind}`, {count: eventCount}),
    body:
      eventCount > 1
        ? t('notifications.andMore', {item: body, count: eventCount - 1})
        : [body, reason].filter(Boolean).join(' · '),
    target,
  };
}
