import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {Callout, Section} from '../../../shared/components';
import {useServerTime} from '../../../store/useServerTime';
import {TaskRow} from '../../tasks/components/TaskRow';
import {useOpenTaskDetail} from '../../tasks/hooks/useOpenTaskDetail';
import {NavigateButton} from '../../vehicles/components/NavigateButton';
import {useNextSwap} from '../hooks/useNextSwap';

interface NextSwapProps {
  currentVehicle: Vehicle;
}

export function NextSwap({currentVehicle}: NextSwapProps) {
  const {t} = useTranslation();
  const nowMs = useServerTime();
  const openTaskDetail = useOpenTaskDetail();
  const {task, origin} = useNextSwap(currentVehicle);

  if (!task) {
    return (
      <Callout tone="other" icon="flag-outline" message={t('swap.next.none')} />
    );
  }
  return (
    <Section variant="group" title={t('swap.next.title')}>
      <TaskRow
        taskId={task.id}
        nowMs={nowMs}
        origin={origin}
        onPress={openTaskDetail}
      />
      <NavigateButton vehicleId={task.vehicleId} size="compact" />
    </Section>
  );
}
