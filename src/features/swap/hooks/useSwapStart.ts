import {useEffect, useEffectEvent, useState} from 'react';
import type {Vehicle} from '../../../domain/vehicle';
import {selectIsOffline} from '../../../store/connection/connection.slice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {startSwapTask} from '../../../store/swap/swap.thunks';
import {selectAreTasksLoaded} from '../../../store/tasks/tasks.selectors';
import {useSwapPlan} from './useSwapPlan';

/** Starts the swap task on mount. A rented vehicle or a failed start waits for `startSwap`. */
export function useSwapStart(
  vehicle: Vehicle,
  onStarted: (taskId: string) => void,
) {
  const dispatch = useAppDispatch();
  const plan = useSwapPlan(vehicle);
  // Starting before the depot's tasks arrive could duplicate an existing task.
  const isReady = useAppSelector(
    state => selectAreTasksLoaded(state) || selectIsOffline(state),
  );
  const [status, setStatus] = useState<'loading' | 'starting' | 'idle'>(
    'loading',
  );

  async function startSwap() {
    setStatus('starting');
    const taskId = await dispatch(startSwapTask(vehicle));
    if (taskId) {
      onStarted(taskId);
    } else {
      setStatus('idle');
    }
  }

  const handleReady = useEffectEvent(() =>
    vehicle.rentalStatus === 'rented' ? setStatus('idle') : startSwap(),
  );
  useEffect(() => {
    if (isReady && status === 'loading') {
      handleReady();
    }
  }, [isReady, status]);

  return {plan, isStarting: status !== 'idle', startSwap};
}
