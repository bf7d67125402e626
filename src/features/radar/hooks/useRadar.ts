import {useState} from 'react';
import {
  getNearbyOffsets,
  getPolarOffset,
  getRangeMeters,
  type PolarOffset,
} from '../../../domain/radar';
import type {Task} from '../../../domain/task';
import {useRootNavigation} from '../../../shared/hooks/useRootNavigation';
import {useRadarTargets, type RadarIdleStatus} from './useRadarTargets';

export interface RadarTracking {
  status: 'tracking';
  task: Task;
  targetIndex: number;
  targetCount: number;
  targetOffset: PolarOffset;
  nearbyOffsets: PolarOffset[];
  rangeMeters: number;
  accuracyMeters: number;
  showNextTarget(): void;
  openVehicle(): void;
  openTask(): void;
}

/** Tracks the nearest task, or the one chosen with Next for as long as it is listed. */
export function useRadar(): RadarTracking | {status: RadarIdleStatus} {
  const navigation = useRootNavigation();
  const radar = useRadarTargets();
  const [chosenTaskId, setChosenTaskId] = useState<string | null>(null);
  if (radar.status !== 'tracking') {
    return radar;
  }

  const {fix, nearestTarget, targets} = radar;
  const target =
    targets.find(({task}) => task.id === chosenTaskId) ?? nearestTarget;
  const {task} = target;
  const targetIndex = targets.indexOf(target);
  const targetOffset = getPolarOffset(fix.position, target.position);
  const rangeMeters = getRangeMeters(targetOffset.distanceMeters);
  const otherTargets = targets.filter(other => other !== target);

  return {
    status: 'tracking',
    task,
    targetIndex,
    targetCount: targets.length,
    targetOffset,
    nearbyOffsets: getNearbyOffsets(fix.position, otherTargets, rangeMeters),
    rangeMeters,
    accuracyMeters: fix.accuracyMeters,
    showNextTarget: () =>
      setChosenTaskId(targets[targetIndex + 1]?.task.id ?? null),
    openVehicle: () =>
      navigation.navigate('VehicleProfile', {
        vehicleId: task.vehicleId,
        tab: 'VehicleTasks',
      }),
    openTask: () => navigation.navigate('TaskDetail', {taskId: task.id}),
  };
}
