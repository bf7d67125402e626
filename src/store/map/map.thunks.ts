import type {AppThunk} from '../store.types';
import {selectMatches} from './map.selectors';
import {mapFilterReset} from './mapFilters.slice';

/** Resets the map filter if it hides the vehicle. */
export function revealVehicle(vehicleId: string): AppThunk {
  return (dispatch, getState) => {
    const {vehicles} = selectMatches(getState());
    if (!vehicles.some(({id}) => id === vehicleId)) {
      dispatch(mapFilterReset());
    }
  };
}
