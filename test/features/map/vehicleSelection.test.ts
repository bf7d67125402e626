import {act, renderHook} from '@testing-library/react-native';
import {MAX_BULK_VEHICLE_COUNT} from '../../../src/domain/limits';
import {useVehicleSelection} from '../../../src/features/map/hooks/useVehicleSelection';

const VEHICLE_IDS = Array.from({length: 250}, (_value, index) => `id-${index}`);

function renderFullSelection() {
  const hook = renderHook(useVehicleSelection, {initialProps: VEHICLE_IDS});
  act(() => hook.result.current.selectAll());
  return hook;
}

describe('useVehicleSelection', () => {
  it('selects no more than the bulk limit', () => {
    const {result} = renderFullSelection();

    act(() => result.current.toggleVehicle('id-249'));

    expect(result.current.selectedIds).toEqual(
      VEHICLE_IDS.slice(0, MAX_BULK_VEHICLE_COUNT),
    );
  });

  it('does not count a vehicle that left the list toward the limit', () => {
    const {result, rerender} = renderFullSelection();

    rerender(VEHICLE_IDS.slice(1));
    act(() => result.current.toggleVehicle('id-249'));

    expect(result.current.selectedIds).toEqual([
      ...VEHICLE_IDS.slice(1, MAX_BULK_VEHICLE_COUNT),
      'id-249',
    ]);
  });
});
