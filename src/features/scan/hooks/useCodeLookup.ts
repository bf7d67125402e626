import {useCallback, useMemo} from 'react';
import type {Depot} from '../../../domain/organization';
import type {Vehicle} from '../../../domain/vehicle';
import {listCodeSpellings} from '../../../domain/vehicleCode';
import {selectDepots} from '../../../store/directory/directory.selectors';
import {selectIsFleetLoaded} from '../../../store/fleet/fleet.selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectOperator} from '../../../store/session/session.slice';
import {useRequest, type BackendRequest} from '../../../store/useRequest';

export interface DepotMatch {
  vehicle: Vehicle;
  depot: Depot;
}

/** Why the lookup has no match. */
export type LookupStatus =
  'loading' | 'offline' | 'notLoaded' | 'failed' | 'unknown' | 'unreadable';

/** Looks for the code in `input` in every branch of the user. */
export function useCodeLookup(input: string) {
  const branchIds = useAppSelector(state => selectOperator(state)?.branchIds);
  const depots = useAppSelector(selectDepots);
  const isFleetLoaded = useAppSelector(selectIsFleetLoaded);
  const spellings = useMemo(() => listCodeSpellings(input), [input]);
  const request = useRequest(
    useCallback<BackendRequest<Vehicle[]>>(
      async backend =>
        branchIds && spellings.length > 0
          ? backend.vehicles.fetchVehiclesByCode(branchIds, spellings)
          : {status: 'ok', value: []},
      [branchIds, spellings],
    ),
  );
  const vehicles = request.status === 'ok' ? request.value : [];

  function getStatus(): LookupStatus {
    if (spellings.length === 0) {
      return 'unreadable';
    }
    if (request.status === 'offline' && !isFleetLoaded) {
      return 'notLoaded';
    }
    return request.status === 'ok' ? 'unknown' : request.status;
  }

  return {
    code: spellings[0]?.toUpperCase() ?? '',
    status: getStatus(),
    matches: vehicles.flatMap((vehicle): DepotMatch[] => {
      const depot = depots.find(({id}) => id === vehicle.depotId);
      return depot ? [{vehicle, depot}] : [];
    }),
    retry: request.retry,
  };
}
