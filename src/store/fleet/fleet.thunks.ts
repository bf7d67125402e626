import {getCommandTarget} from '../../domain/command';
import type {StateId} from '../../domain/vehicleState';
import {selectIsOffline} from '../connection/connection.slice';
import {getServerTimeMs} from '../connection/connection.thunks';
import {enqueueCommands} from '../outbox/outbox.thunks';
import type {AppThunk} from '../store.types';
import {selectVehicle} from './fleet.selectors';

export interface StateAssignment {
  vehicleId: string;
  stateId: StateId;
}

/**
 * Sets each vehicle's state, skipping those already in it. Resolves to the
 * previous state of each vehicle that changed; passing that back is the undo.
 */
export function setVehicleStates(
  assignments: StateAssignment[],
): AppThunk<Promise<StateAssignment[]>> {
  return async (dispatch, getState) => {
    const state = getState();
    const serverTimeMs = dispatch(getServerTimeMs());
    const changes = assignments.flatMap(({vehicleId, stateId}) => {
      const vehicle = selectVehicle(state, vehicleId);
      return vehicle && vehicle.stateId !== stateId ? {vehicle, stateId} : [];
    });

    const isSaved = await dispatch(
      enqueueCommands(
        changes.map(({vehicle, stateId}) => ({
          kind: 'stateChange',
          target: getCommandTarget(vehicle),
          payload: {
            fromStateId: vehicle.stateId,
            toStateId: stateId,
            source: selectIsOffline(state) ? 'offline_sync' : 'online',
          },
          // The latest time wins, so a change must be later than the one it replaces.
          createdAt: Math.max(serverTimeMs, vehicle.stateChangedAt + 1),
        })),
      ),
    );
    return isSaved
      ? changes.map(({vehicle}) => ({
          vehicleId: vehicle.id,
          stateId: vehicle.stateId,
        }))
      : [];
  };
}
