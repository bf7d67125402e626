import {useTranslation} from 'react-i18next';
import type {Vehicle} from '../../../domain/vehicle';
import {Button, ButtonRow, EmptyState} from '../../../shared/components';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useOperatorName} from '../../../store/directory/useOperatorName';
import {FILLED_ACTION_ICONS} from '../../lock/actionIcons';
import {LockStatusIcon} from '../../lock/components/LockStatusIcon';
import {useOpenTaskDetail} from '../../tasks/hooks/useOpenTaskDetail';
import {useSwapStart} from '../hooks/useSwapStart';
import {SwapLayout} from './SwapLayout';

interface SwapStartViewProps {
  vehicle: Vehicle;
  onStarted(taskId: string): void;
}

/** Starts the swap, or explains why it has not started. */
export function SwapStartView({vehicle, onStarted}: SwapStartViewProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const getOperatorName = useOperatorName();
  const openTaskDetail = useOpenTaskDetail();
  const {plan, isStarting, startSwap} = useSwapStart(vehicle, onStarted);
  const cancelButton = (
    <Button
      label={t('common.cancel')}
      variant="secondary"
      onPress={navigation.goBack}
    />
  );

  if (plan.type === 'assignedToOther') {
    const {id, assigneeId, status} = plan.task;
    return (
      <SwapLayout
        vehicle={vehicle}
        footer={
          <ButtonRow>
            {cancelButton}
            <Button
              label={t('swap.assigned.viewTask')}
              onPress={() => openTaskDetail(id)}
            />
          </ButtonRow>
        }
      >
        <EmptyState
          illustration={{icon: 'people'}}
          tone="location"
          title={t(
            status === 'in_progress'
              ? 'swap.assigned.startedTitle'
              : 'swap.assigned.title',
            {name: getOperatorName(assigneeId)},
          )}
          message={t('swap.assigned.message')}
        />
      </SwapLayout>
    );
  }
  if (isStarting) {
    return (
      <SwapLayout vehicle={vehicle} step="open">
        <LockStatusIcon
          icon={FILLED_ACTION_ICONS.open_battery}
          tone="primary"
          isAnimated
        />
      </SwapLayout>
    );
  }

  const isRented = vehicle.rentalStatus === 'rented';
  const cause = isRented ? 'rented' : 'notStarted';
  return (
    <SwapLayout
      vehicle={vehicle}
      footer={
        <ButtonRow>
          {cancelButton}
          <Button
            label={t(
              isRented ? 'swap.rented.confirm' : 'tasks.action.startSwap',
            )}
            variant={isRented ? 'danger' : 'primary'}
            onPress={startSwap}
          />
        </ButtonRow>
      }
    >
      <EmptyState
        illustration={isRented ? {icon: 'person'} : {vehicleType: vehicle.type}}
        tone={isRented ? 'service' : 'primary'}
        title={t(`swap.${cause}.title`)}
        message={t(`swap.${cause}.message`)}
      />
    </SwapLayout>
  );
}
